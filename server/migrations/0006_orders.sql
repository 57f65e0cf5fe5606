CREATE TYPE order_status AS ENUM ('Pending', 'Confirmed', 'Dispatched', 'Delivered', 'Cancelled');
CREATE TYPE payment_state AS ENUM ('Unpaid', 'Partial', 'Paid');
CREATE TYPE record_source AS ENUM ('storefront', 'manual');

-- The storefront inserts into this table directly, so its input rules are constraints.
CREATE TABLE orders (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    order_no bigint NOT NULL,
    source record_source NOT NULL DEFAULT 'storefront',
    customer_name text NOT NULL CHECK (char_length(customer_name) BETWEEN 1 AND 100),
    customer_phone text NOT NULL CHECK (char_length(customer_phone) BETWEEN 1 AND 30),
    delivery_address text NOT NULL CHECK (char_length(delivery_address) BETWEEN 1 AND 500),
    note text CHECK (char_length(note) <= 1000),
    status order_status NOT NULL DEFAULT 'Pending',
    items jsonb NOT NULL,
    subtotal_minor bigint NOT NULL,
    delivery_fee_minor bigint NOT NULL DEFAULT 0 CHECK (delivery_fee_minor >= 0),
    total_minor bigint NOT NULL GENERATED ALWAYS AS (subtotal_minor + delivery_fee_minor) STORED,
    paid_minor bigint NOT NULL DEFAULT 0,
    payment_state payment_state NOT NULL GENERATED ALWAYS AS (
        CASE paid_minor
            WHEN 0 THEN 'Unpaid'::payment_state
            WHEN subtotal_minor + delivery_fee_minor THEN 'Paid'::payment_state
            ELSE 'Partial'::payment_state
        END
    ) STORED,
    courier text,
    tracking_ref text,
    cancel_reason text,
    history jsonb NOT NULL,
    delivered_at timestamptz,
    idempotency_key text CHECK (char_length(idempotency_key) BETWEEN 1 AND 100),
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
        CHECK (created_at BETWEEN '2000-01-01Z' AND '2200-01-01Z'),
    UNIQUE (shop_id, order_no),
    -- Target of the foreign keys that tie a record to an order of its own shop.
    UNIQUE (id, shop_id),
    CONSTRAINT orders_paid_within_total CHECK (paid_minor BETWEEN 0 AND total_minor),
    CONSTRAINT orders_delivered_has_time CHECK ((status = 'Delivered') = (delivered_at IS NOT NULL))
);

CREATE INDEX orders_by_status ON orders (shop_id, status, order_no);

CREATE INDEX orders_by_delivery_time ON orders (shop_id, delivered_at) INCLUDE (total_minor)
WHERE delivered_at IS NOT NULL;

CREATE UNIQUE INDEX orders_by_idempotency_key ON orders (shop_id, idempotency_key);

-- Expands one {productId, qty} line into an item with the product's present name and price.
CREATE FUNCTION build_order_item(new_order orders, line jsonb) RETURNS jsonb
LANGUAGE plpgsql AS $$
DECLARE
    product_id uuid := line ->> 'productId';
    qty integer := line ->> 'qty';
    product products;
BEGIN
    IF qty IS NULL OR qty NOT BETWEEN 1 AND 1000000 THEN
        RAISE check_violation USING
            CONSTRAINT = 'orders_item_qty',
            MESSAGE = format('invalid qty in item %s: expected 1 to 1000000', line);
    END IF;

    -- The lock keeps the product from being deleted before this order commits.
    SELECT * INTO product
    FROM products
    WHERE id = product_id
        AND shop_id = new_order.shop_id
        AND NOT archived
        AND (visible OR new_order.source = 'manual')
    FOR KEY SHARE;

    IF NOT FOUND THEN
        RAISE check_violation USING
            CONSTRAINT = 'orders_item_available',
            MESSAGE = format('invalid productId in item %s: not on sale in this shop', line);
    END IF;

    RETURN jsonb_build_object(
        'productId', product.id,
        'nameSnapshot', product.name,
        'packSize', product.pack_size,
        'unit', product.unit,
        'priceMinor', product.price_minor,
        'qty', qty,
        'lineMinor', product.price_minor * qty
    );
END;
$$;

CREATE FUNCTION prepare_order() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    subtotal numeric;
BEGIN
    -- Serializes the shop's inserts, so that a retry sees the order that it repeats.
    PERFORM FROM shops WHERE id = NEW.shop_id FOR NO KEY UPDATE;

    IF EXISTS (
        SELECT FROM orders
        WHERE shop_id = NEW.shop_id AND idempotency_key = NEW.idempotency_key
    ) THEN
        RETURN NULL;
    END IF;

    IF coalesce(jsonb_array_length(NEW.items), 0) NOT BETWEEN 1 AND 200 THEN
        RAISE check_violation USING
            CONSTRAINT = 'orders_item_count',
            MESSAGE = 'invalid items: expected an array of 1 to 200 lines';
    END IF;

    SELECT jsonb_agg(item ORDER BY line.ordinality), sum((item ->> 'lineMinor')::bigint)
    INTO NEW.items, subtotal
    FROM jsonb_array_elements(NEW.items) WITH ORDINALITY AS line,
        build_order_item(NEW, line.value) AS item;

    IF subtotal + NEW.delivery_fee_minor > 1e12 THEN
        RAISE check_violation USING
            CONSTRAINT = 'orders_total_limit',
            MESSAGE = 'invalid total_minor: expected at most 10^12';
    END IF;

    UPDATE shops
    SET next_order_no = next_order_no + 1
    WHERE id = NEW.shop_id
    RETURNING next_order_no - 1 INTO NEW.order_no;

    NEW.subtotal_minor := subtotal;
    NEW.customer_name := trim(NEW.customer_name);
    NEW.customer_phone := trim(NEW.customer_phone);
    NEW.delivery_address := trim(NEW.delivery_address);
    NEW.note := nullif(trim(NEW.note), '');
    NEW.history := jsonb_build_array(
        jsonb_build_object('status', NEW.status, 'at', NEW.created_at)
    );
    RETURN NEW;
END;
$$;

CREATE TRIGGER prepare_order BEFORE INSERT ON orders
FOR EACH ROW EXECUTE FUNCTION prepare_order();

CREATE FUNCTION create_order_notice() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO notices (shop_id, type, ref_id, text, detail, amount_minor, created_at)
    VALUES (
        NEW.shop_id,
        'newOrder',
        NEW.id,
        'New order #' || NEW.order_no,
        NEW.customer_name,
        NEW.total_minor,
        NEW.created_at
    );
    RETURN NULL;
END;
$$;

CREATE TRIGGER create_notice AFTER INSERT ON orders
FOR EACH ROW WHEN (NEW.source = 'storefront')
EXECUTE FUNCTION create_order_notice();

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE ON orders
FOR EACH ROW EXECUTE FUNCTION publish_row_change('order');

CREATE TYPE payment_method AS ENUM ('cashOnDelivery', 'bankTransfer', 'card', 'wallet');

-- The server decodes whole rows into its Payment struct, whose fields are in this order.
CREATE TABLE payments (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    shop_id uuid NOT NULL,
    order_id uuid NOT NULL,
    amount_minor bigint NOT NULL CHECK (amount_minor > 0),
    method payment_method NOT NULL,
    reference text CHECK (char_length(reference) <= 200),
    source record_source NOT NULL DEFAULT 'storefront',
    received_at timestamptz NOT NULL DEFAULT clock_timestamp()
        CHECK (received_at BETWEEN '2000-01-01Z' AND '2200-01-01Z'),
    voided_at timestamptz,
    void_reason text,
    refunded_at timestamptz,
    idempotency_key text CHECK (char_length(idempotency_key) BETWEEN 1 AND 100),
    UNIQUE (order_id, idempotency_key),
    CONSTRAINT payments_order_in_shop FOREIGN KEY (order_id, shop_id)
        REFERENCES orders (id, shop_id) ON DELETE CASCADE,
    CONSTRAINT payments_reversed_once CHECK (voided_at IS NULL OR refunded_at IS NULL)
);

CREATE INDEX payments_by_receipt_time ON payments (shop_id, received_at, id)
INCLUDE (amount_minor, voided_at, method);

CREATE INDEX payments_by_refund_time ON payments (shop_id, refunded_at)
WHERE refunded_at IS NOT NULL;

-- Positive when the customer owes the shop, negative when the shop owes a refund.
ALTER TABLE orders ADD balance_minor bigint NOT NULL GENERATED ALWAYS AS (
    CASE status WHEN 'Cancelled' THEN 0 ELSE subtotal_minor + delivery_fee_minor END - paid_minor
) STORED;

CREATE INDEX orders_with_balance ON orders (shop_id, order_no) INCLUDE (balance_minor, id, status)
WHERE balance_minor <> 0;

CREATE FUNCTION prepare_payment() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM FROM shops WHERE id = NEW.shop_id FOR KEY SHARE;
    -- Serializes the order's payments, so that a retry sees the payment that it repeats.
    PERFORM FROM orders WHERE id = NEW.order_id AND shop_id = NEW.shop_id FOR NO KEY UPDATE;

    IF EXISTS (
        SELECT FROM payments
        WHERE order_id = NEW.order_id AND idempotency_key = NEW.idempotency_key
    ) THEN
        RETURN NULL;
    END IF;

    NEW.reference := nullif(trim(NEW.reference), '');
    RETURN NEW;
END;
$$;

CREATE TRIGGER prepare_payment BEFORE INSERT ON payments
FOR EACH ROW EXECUTE FUNCTION prepare_payment();

CREATE FUNCTION apply_payment() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    paid_order orders;
BEGIN
    SELECT * INTO paid_order FROM orders WHERE id = NEW.order_id;

    IF paid_order.status = 'Cancelled' THEN
        RAISE check_violation USING
            CONSTRAINT = 'payments_order_not_cancelled',
            MESSAGE = format('invalid order_id %s: the order is cancelled', NEW.order_id);
    END IF;

    IF NEW.amount_minor > paid_order.balance_minor THEN
        RAISE check_violation USING
            CONSTRAINT = 'payments_within_balance',
            MESSAGE = format(
                'invalid amount_minor %s: %s is due', NEW.amount_minor, paid_order.balance_minor
            );
    END IF;

    UPDATE orders
    SET paid_minor = paid_minor + NEW.amount_minor
    WHERE id = NEW.order_id;
    RETURN NULL;
END;
$$;

CREATE TRIGGER apply_payment AFTER INSERT ON payments
FOR EACH ROW EXECUTE FUNCTION apply_payment();

CREATE FUNCTION reverse_payment() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE orders
    SET paid_minor = paid_minor - NEW.amount_minor
    WHERE id = NEW.order_id;
    RETURN NULL;
END;
$$;

CREATE TRIGGER reverse_payment AFTER UPDATE ON payments
FOR EACH ROW WHEN (
    coalesce(OLD.voided_at, OLD.refunded_at) IS NULL
    AND coalesce(NEW.voided_at, NEW.refunded_at) IS NOT NULL
)
EXECUTE FUNCTION reverse_payment();

CREATE FUNCTION get_method_label(method payment_method) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE method
    WHEN 'cashOnDelivery' THEN 'Cash on delivery'
    WHEN 'bankTransfer' THEN 'Bank transfer'
    WHEN 'card' THEN 'Card'
    WHEN 'wallet' THEN 'Wallet'
END;

CREATE FUNCTION create_payment_notice() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO notices (shop_id, type, ref_id, text, detail, amount_minor, created_at)
    SELECT shop_id, 'payment', id, 'Payment received',
        format('Order #%s · %s', order_no, get_method_label(NEW.method)),
        NEW.amount_minor, NEW.received_at
    FROM orders
    WHERE id = NEW.order_id;
    RETURN NULL;
END;
$$;

CREATE TRIGGER create_notice AFTER INSERT ON payments
FOR EACH ROW WHEN (NEW.source = 'storefront')
EXECUTE FUNCTION create_payment_notice();

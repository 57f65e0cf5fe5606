CREATE TYPE product_category AS ENUM ('nuts', 'driedFruit', 'seeds', 'mixes', 'other');
CREATE TYPE pack_unit AS ENUM ('g', 'kg', 'piece');

CREATE TABLE products (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    name text NOT NULL,
    description text NOT NULL DEFAULT '',
    category product_category NOT NULL,
    unit pack_unit NOT NULL,
    pack_size double precision NOT NULL CHECK (pack_size > 0),
    price_minor bigint NOT NULL CHECK (price_minor > 0),
    stock_packs integer NOT NULL DEFAULT 0 CHECK (stock_packs >= 0),
    low_stock_threshold integer NOT NULL CHECK (low_stock_threshold >= 0),
    -- Whether stock was low at the last commit. Starts true so that a product
    -- created with low stock does not count as crossing the threshold.
    was_low boolean NOT NULL DEFAULT true,
    visible boolean NOT NULL DEFAULT true,
    archived boolean NOT NULL DEFAULT false,
    idempotency_key text,
    updated_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (shop_id, idempotency_key),
    CONSTRAINT products_archived_is_hidden CHECK (NOT (archived AND visible))
);

-- The ICU collation makes lower() handle non-ASCII letters under any database locale.
CREATE FUNCTION normalize_name(name text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(regexp_replace(normalize(name, NFC), '\s+', ' ', 'g') COLLATE "und-x-icu");

CREATE UNIQUE INDEX products_by_name ON products (shop_id, normalize_name(name));

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE OR DELETE ON products
FOR EACH ROW EXECUTE FUNCTION publish_row_change('product');

CREATE FUNCTION record_threshold_crossing() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    product products;
BEGIN
    UPDATE products
    SET was_low = NOT was_low
    WHERE id = NEW.id AND was_low <> (stock_packs <= low_stock_threshold)
    RETURNING * INTO product;

    IF FOUND AND product.was_low AND NOT product.archived THEN
        INSERT INTO notices (shop_id, type, ref_id, text, detail)
        VALUES (
            product.shop_id,
            'lowStock',
            product.id,
            product.name || ' is '
                || CASE product.stock_packs WHEN 0 THEN 'out of stock' ELSE 'running low' END,
            CASE product.stock_packs
                WHEN 0 THEN 'Restock it to keep selling'
                WHEN 1 THEN '1 pack left'
                ELSE product.stock_packs || ' packs left'
            END
        );
    END IF;
    RETURN NULL;
END;
$$;

-- Deferred so that a transaction that changes both stock and threshold is judged
-- by its final state, not by the state between its statements.
CREATE CONSTRAINT TRIGGER record_threshold_crossing AFTER INSERT OR UPDATE ON products
DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW WHEN (NEW.was_low <> (NEW.stock_packs <= NEW.low_stock_threshold))
EXECUTE FUNCTION record_threshold_crossing();

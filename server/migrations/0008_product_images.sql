CREATE TABLE product_images (
    id uuid PRIMARY KEY,
    product_id uuid NOT NULL REFERENCES products ON DELETE CASCADE,
    -- The image with the lowest position is the cover.
    position integer NOT NULL,
    -- Relative to the server's address.
    url text NOT NULL,
    thumbnail_url text NOT NULL,
    idempotency_key text,
    UNIQUE (product_id, idempotency_key)
);

CREATE INDEX product_images_by_position ON product_images (product_id, position)
INCLUDE (thumbnail_url);

-- Images are part of their product, and this update also publishes the product event.
CREATE FUNCTION mark_product_updated() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE products
    SET updated_at = now()
    WHERE id = coalesce(NEW.product_id, OLD.product_id);
    RETURN NULL;
END;
$$;

CREATE TRIGGER mark_product_updated AFTER INSERT OR UPDATE OR DELETE ON product_images
FOR EACH ROW EXECUTE FUNCTION mark_product_updated();

-- Images whose files may exist without a product_images row: uploads in progress, and removed
-- images. Cleanup deletes only these, so it never touches a file that this database does not know.
CREATE TABLE orphaned_images (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE FUNCTION track_orphaned_image() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF TG_OP = 'DELETE' THEN
        INSERT INTO orphaned_images (id) VALUES (OLD.id);
    ELSE
        DELETE FROM orphaned_images WHERE id = NEW.id;
    END IF;
    RETURN NULL;
END;
$$;

CREATE TRIGGER track_orphaned_image AFTER INSERT OR DELETE ON product_images
FOR EACH ROW EXECUTE FUNCTION track_orphaned_image();

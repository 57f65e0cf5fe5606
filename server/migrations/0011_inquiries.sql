CREATE TYPE thread_status AS ENUM ('Open', 'Resolved');
CREATE TYPE message_sender AS ENUM ('customer', 'vendor');

CREATE TABLE inquiry_threads (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    customer_name text NOT NULL CHECK (char_length(customer_name) BETWEEN 1 AND 100),
    order_id uuid,
    status thread_status NOT NULL DEFAULT 'Open',
    unread_for_vendor integer NOT NULL DEFAULT 0,
    last_message_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    CONSTRAINT inquiry_threads_order_in_shop FOREIGN KEY (order_id, shop_id)
        REFERENCES orders (id, shop_id) ON DELETE CASCADE
);

CREATE INDEX inquiry_threads_unread_first
ON inquiry_threads (shop_id, (unread_for_vendor > 0), last_message_at, id);

CREATE INDEX inquiry_threads_by_order ON inquiry_threads (order_id);

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE ON inquiry_threads
FOR EACH ROW EXECUTE FUNCTION publish_row_change('thread');

CREATE TABLE inquiry_messages (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    thread_id uuid NOT NULL REFERENCES inquiry_threads ON DELETE CASCADE,
    -- Position in the thread. Unlike sent_at, it follows the commit order.
    message_no bigint NOT NULL,
    sender message_sender NOT NULL DEFAULT 'customer',
    text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 2000),
    idempotency_key text CHECK (char_length(idempotency_key) BETWEEN 1 AND 100),
    sent_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (thread_id, message_no),
    UNIQUE (thread_id, idempotency_key)
);

CREATE FUNCTION prepare_message() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM FROM shops
    WHERE id = (SELECT shop_id FROM inquiry_threads WHERE id = NEW.thread_id)
    FOR KEY SHARE;
    PERFORM FROM inquiry_threads WHERE id = NEW.thread_id FOR NO KEY UPDATE;

    IF EXISTS (
        SELECT FROM inquiry_messages
        WHERE thread_id = NEW.thread_id AND idempotency_key = NEW.idempotency_key
    ) THEN
        RETURN NULL;
    END IF;

    SELECT coalesce(max(message_no), 0) + 1 INTO NEW.message_no
    FROM inquiry_messages
    WHERE thread_id = NEW.thread_id;

    NEW.text := btrim(NEW.text, E' \t\r\n');
    RETURN NEW;
END;
$$;

CREATE TRIGGER prepare_message BEFORE INSERT ON inquiry_messages
FOR EACH ROW EXECUTE FUNCTION prepare_message();

CREATE FUNCTION apply_message() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE inquiry_threads
    SET last_message_at = NEW.sent_at,
        unread_for_vendor = unread_for_vendor + (NEW.sender = 'customer')::integer,
        status = CASE NEW.sender WHEN 'customer' THEN 'Open' ELSE status END
    WHERE id = NEW.thread_id;
    RETURN NULL;
END;
$$;

CREATE TRIGGER apply_message AFTER INSERT ON inquiry_messages
FOR EACH ROW EXECUTE FUNCTION apply_message();

CREATE FUNCTION create_inquiry_notice() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    single_line text := regexp_replace(NEW.text, '\s+', ' ', 'g');
BEGIN
    INSERT INTO notices (shop_id, type, ref_id, text, detail, created_at)
    SELECT shop_id, 'inquiry', id, 'Question from ' || customer_name,
        regexp_replace(single_line, '^(.{120}).+', '\1…'), NEW.sent_at
    FROM inquiry_threads
    WHERE id = NEW.thread_id;
    RETURN NULL;
END;
$$;

CREATE TRIGGER create_notice AFTER INSERT ON inquiry_messages
FOR EACH ROW WHEN (NEW.sender = 'customer')
EXECUTE FUNCTION create_inquiry_notice();

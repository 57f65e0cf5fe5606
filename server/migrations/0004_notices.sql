CREATE TYPE notice_type AS ENUM ('newOrder', 'payment', 'lowStock', 'inquiry');

CREATE TABLE notices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    type notice_type NOT NULL,
    -- Not a foreign key: the table depends on type, and a notice outlives its record.
    ref_id uuid NOT NULL,
    text text NOT NULL,
    detail text NOT NULL,
    amount_minor bigint,
    read boolean NOT NULL DEFAULT false,
    -- When the notice was included in an order summary mail.
    mailed_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);

CREATE INDEX notices_by_time ON notices (shop_id, created_at, id);
CREATE INDEX notices_unread ON notices (shop_id) WHERE NOT read;
CREATE INDEX notices_by_mail_time ON notices (shop_id, mailed_at) WHERE mailed_at IS NOT NULL;

CREATE INDEX notices_awaiting_mail ON notices (created_at)
WHERE type = 'newOrder' AND NOT read AND mailed_at IS NULL;

-- The event carries the notice because an app in the background cannot fetch it.
CREATE FUNCTION publish_new_notice() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    notice jsonb := jsonb_build_object(
        'id', NEW.id,
        'type', NEW.type,
        'refId', NEW.ref_id,
        'text', NEW.text,
        'detail', NEW.detail,
        'amountMinor', NEW.amount_minor,
        'read', NEW.read,
        'createdAt', NEW.created_at
    );
BEGIN
    PERFORM publish_event(NEW.shop_id, 'notice', NEW.id, notice);
    RETURN NULL;
END;
$$;

CREATE TRIGGER publish_new AFTER INSERT ON notices
FOR EACH ROW EXECUTE FUNCTION publish_new_notice();

-- One event for each shop, however many of its notices the statement marks as read.
CREATE FUNCTION publish_read_notices() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM publish_event(shop_id, 'notice', id)
    FROM (SELECT DISTINCT ON (shop_id) shop_id, id FROM updated_notices WHERE read) AS notice;
    RETURN NULL;
END;
$$;

CREATE TRIGGER publish_read AFTER UPDATE ON notices
REFERENCING NEW TABLE AS updated_notices
FOR EACH STATEMENT EXECUTE FUNCTION publish_read_notices();

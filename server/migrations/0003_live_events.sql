CREATE FUNCTION publish_event(
    shop_id uuid, event_type text, record_id uuid, notice jsonb DEFAULT NULL
) RETURNS void
LANGUAGE sql AS $$
    SELECT pg_notify('live_events', json_build_object(
        'shopId', shop_id, 'type', event_type, 'id', record_id, 'notice', notice
    )::text);
$$;

-- For tables with id and shop_id columns. The trigger argument is the event type.
CREATE FUNCTION publish_row_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM publish_event(coalesce(NEW.shop_id, OLD.shop_id), TG_ARGV[0], coalesce(NEW.id, OLD.id));
    RETURN NULL;
END;
$$;

CREATE FUNCTION publish_shop_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM publish_event(NEW.id, 'shop', NEW.id);
    RETURN NULL;
END;
$$;

-- Allocating an order number updates the row but changes nothing that clients read.
CREATE TRIGGER publish_change AFTER UPDATE ON shops
FOR EACH ROW WHEN (NEW.next_order_no = OLD.next_order_no)
EXECUTE FUNCTION publish_shop_change();

-- Sockets authenticate again on resync, which closes those of the deleted session.
CREATE FUNCTION publish_session_end() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM publish_event(id, 'resync', NULL)
    FROM shops
    WHERE vendor_id = OLD.vendor_id;
    RETURN NULL;
END;
$$;

CREATE TRIGGER publish_end AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION publish_session_end();

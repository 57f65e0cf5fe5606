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
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);

CREATE INDEX notices_by_time ON notices (shop_id, created_at, id);

CREATE TRIGGER publish_change AFTER INSERT ON notices
FOR EACH ROW EXECUTE FUNCTION publish_row_change('notice');

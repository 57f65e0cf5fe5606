-- A row is deleted once the SMTP server accepts it, or when it expires.
CREATE TABLE mail_queue (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    vendor_id uuid NOT NULL REFERENCES vendors ON DELETE CASCADE,
    subject text NOT NULL,
    body text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);

CREATE INDEX mail_queue_by_attempt_time ON mail_queue (next_attempt_at);

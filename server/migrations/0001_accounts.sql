CREATE TABLE vendors (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    display_name text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    token_hash bytea PRIMARY KEY,
    vendor_id uuid NOT NULL REFERENCES vendors ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX sessions_by_vendor ON sessions (vendor_id);

-- Stored in the database so that every server instance enforces the same limit.
CREATE TABLE throttle_counters (
    key_hash bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE password_reset_codes (
    vendor_id uuid PRIMARY KEY REFERENCES vendors ON DELETE CASCADE,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TYPE device_platform AS ENUM ('android', 'ios');

CREATE TABLE device_tokens (
    token text PRIMARY KEY,
    vendor_id uuid NOT NULL REFERENCES vendors ON DELETE CASCADE,
    platform device_platform NOT NULL,
    updated_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX device_tokens_by_vendor ON device_tokens (vendor_id);

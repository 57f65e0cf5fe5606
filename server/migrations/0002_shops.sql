CREATE TABLE shops (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    vendor_id uuid NOT NULL UNIQUE REFERENCES vendors ON DELETE CASCADE,
    name text NOT NULL,
    phone text NOT NULL,
    email text NOT NULL,
    address_text text NOT NULL,
    lat double precision,
    lng double precision,
    currency text NOT NULL,
    -- Stored so that the storefront scales amounts exactly as the server does.
    currency_exponent integer NOT NULL,
    time_zone text NOT NULL,
    default_low_stock integer NOT NULL CHECK (default_low_stock >= 0),
    next_order_no bigint NOT NULL DEFAULT 1001,
    notification_prefs jsonb NOT NULL
        DEFAULT '{"newOrder": true, "payment": true, "lowStock": true, "inquiry": true}',
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT shops_coordinates_paired CHECK ((lat IS NULL) = (lng IS NULL))
);

CREATE TYPE stock_reason AS ENUM (
    'openingBalance', 'orderConfirmed', 'orderCancelled', 'restock', 'stockCount', 'spoilage'
);

CREATE TABLE stock_changes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- The order in which changes were applied. created_at differs for queued transitions.
    sequence_no bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    product_id uuid NOT NULL REFERENCES products ON DELETE CASCADE,
    order_id uuid REFERENCES orders ON DELETE CASCADE,
    reason stock_reason NOT NULL,
    delta_packs integer NOT NULL,
    balance_packs integer NOT NULL,
    note text,
    idempotency_key text,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX stock_changes_by_product ON stock_changes (product_id, sequence_no);
CREATE INDEX stock_changes_by_order ON stock_changes (order_id);

CREATE INDEX stock_changes_by_sale_time ON stock_changes (product_id, created_at)
INCLUDE (delta_packs) WHERE order_id IS NOT NULL;

CREATE UNIQUE INDEX stock_changes_by_idempotency_key ON stock_changes (product_id, idempotency_key)
WHERE idempotency_key IS NOT NULL;

-- Returns one row for each violated invariant. Assumes that no threshold has been edited.
WITH ledger AS (
    SELECT stock_changes.*,
        sum(delta_packs) OVER history AS running_total,
        lag(balance_packs) OVER history AS previous_balance
    FROM stock_changes
    WINDOW history AS (PARTITION BY product_id ORDER BY sequence_no)
)
SELECT 'stock differs from its ledger: ' || name
FROM products
WHERE stock_packs <> (SELECT sum(delta_packs) FROM ledger WHERE product_id = products.id)

UNION ALL
SELECT 'ledger balance is negative or wrong: ' || id
FROM ledger
WHERE balance_packs < 0 OR balance_packs <> running_total

UNION ALL
SELECT 'stock taken differs from the status: #' || order_no
FROM orders
WHERE (SELECT coalesce(-sum(delta_packs), 0) FROM ledger WHERE order_id = orders.id) <> CASE
    WHEN status IN ('Pending', 'Cancelled') THEN 0
    ELSE (SELECT sum((item ->> 'qty')::integer) FROM jsonb_array_elements(items) AS item)
END

UNION ALL
SELECT 'paid differs from the payments or exceeds the total: #' || order_no
FROM orders
WHERE paid_minor > total_minor OR paid_minor <> (
    SELECT coalesce(sum(amount_minor), 0)
    FROM payments
    WHERE order_id = orders.id AND voided_at IS NULL AND refunded_at IS NULL
)

UNION ALL
SELECT 'order number is repeated: #' || order_no
FROM orders
GROUP BY shop_id, order_no
HAVING count(*) > 1

UNION ALL
SELECT 'lowStock notices differ from the threshold crossings: ' || name
FROM products
WHERE (SELECT count(*) FROM notices WHERE type = 'lowStock' AND ref_id = products.id) <> (
    SELECT count(*)
    FROM ledger
    WHERE product_id = products.id
        AND previous_balance > low_stock_threshold
        AND balance_packs <= low_stock_threshold
);

-- Gives an existing role the storefront's rights and no others. Run it again after each upgrade:
--   psql "$DATABASE_URL" -v storefront_role=anjeer_storefront -1 -f server/storefront_grants.sql

REVOKE ALL ON ALL TABLES IN SCHEMA public FROM :"storefront_role";

GRANT USAGE ON SCHEMA public TO :"storefront_role";

GRANT SELECT (
    id, name, phone, email, address_text, lat, lng, currency, currency_exponent, time_zone
) ON shops TO :"storefront_role";

GRANT SELECT (
    id, shop_id, name, description, category, unit, pack_size, price_minor, stock_packs, visible,
    updated_at
) ON products TO :"storefront_role";

GRANT SELECT (product_id, position, url, thumbnail_url) ON product_images TO :"storefront_role";

GRANT INSERT (
    shop_id, customer_name, customer_phone, delivery_address, note, delivery_fee_minor, items,
    idempotency_key
), SELECT (
    id, shop_id, order_no, status, items, subtotal_minor, delivery_fee_minor, total_minor,
    paid_minor, payment_state, courier, tracking_ref, history, idempotency_key, created_at
) ON orders TO :"storefront_role";

GRANT INSERT (
    shop_id, order_id, amount_minor, method, reference, idempotency_key
) ON payments TO :"storefront_role";

GRANT INSERT (
    shop_id, customer_name, order_id
), SELECT (
    id, shop_id, order_id, status, last_message_at
) ON inquiry_threads TO :"storefront_role";

GRANT INSERT (
    thread_id, text, idempotency_key
), SELECT (
    id, thread_id, message_no, sender, text, sent_at
) ON inquiry_messages TO :"storefront_role";

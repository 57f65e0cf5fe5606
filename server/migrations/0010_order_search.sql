-- Removes the differences that people ignore when they search: case, accents, Arabic vowel
-- marks, letter variants, and the script of digits.
CREATE FUNCTION fold_text(source text) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
    folded text := lower(normalize(source, NFKD) COLLATE "und-x-icu");
BEGIN
    folded := regexp_replace(
        folded, '[\u0300-\u036f\u0640\u064b-\u065f\u0670\u093c\u200b-\u200f\u202a-\u202e]', '', 'g'
    );
    folded := replace(translate(folded, 'ıøłđς', 'ioldσ'), 'ß', 'ss');
    -- Arabic yeh, alef maksura and kaf become their Persian and Urdu forms.
    folded := translate(folded, U&'\064a\0649\0643', U&'\06cc\06cc\06a9');
    RETURN translate(folded, '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯', repeat('0123456789', 4));
END;
$$;

CREATE FUNCTION extract_digits(source text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(fold_text(source), '[^0-9]', '', 'g');

-- The digits that the national (0300…) and international (+92300…) forms of a number share.
CREATE FUNCTION extract_phone_suffix(phone text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN right(regexp_replace(extract_digits(phone), '^0', ''), 9);

-- Returns NULL unless search is a number with an optional "#".
CREATE FUNCTION parse_order_no(search text) RETURNS bigint
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN substring(fold_text(search) FROM '^#?\s*([0-9]{1,18})$')::bigint;

-- LIKE patterns that must all match: one for a phone number, otherwise one for each word.
CREATE FUNCTION build_search_patterns(search text) RETURNS SETOF text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
    IF fold_text(search) ~ '^[+(\s]*[0-9][-0-9().\s]*$' THEN
        RETURN NEXT '%' || extract_phone_suffix(search) || '%';
    ELSE
        RETURN QUERY
        SELECT '%' || regexp_replace(word, '[%_\\]', '\\\&', 'g') || '%'
        FROM regexp_split_to_table(fold_text(search), '\s+') AS word;
    END IF;
END;
$$;

ALTER TABLE orders ADD search_text text NOT NULL GENERATED ALWAYS AS (
    fold_text(customer_name) || ' ' || extract_digits(customer_phone)
) STORED;

-- A search scans only this index, newest first. Unlike a trigram index, it also serves terms of
-- one or two characters and stops as soon as the page is full.
CREATE INDEX orders_for_search ON orders (shop_id, order_no)
INCLUDE (balance_minor, id, status, search_text);

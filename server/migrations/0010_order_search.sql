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

-- LIKE patterns, longest first: one for a phone number, otherwise one for each word.
CREATE FUNCTION build_search_patterns(search text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
    IF fold_text(search) ~ '^[+(\s]*[0-9][-0-9().\s]*$' THEN
        RETURN ARRAY['%' || extract_phone_suffix(search) || '%'];
    END IF;

    RETURN ARRAY(
        SELECT '%' || regexp_replace(word, '[%_\\]', '\\\&', 'g') || '%'
        FROM regexp_split_to_table(fold_text(search), '\s+') AS word
        ORDER BY length(word) DESC
    );
END;
$$;

-- The second condition does not change the result. It repeats the longest pattern in a form that
-- the trigram index supports, unless the pattern is too short to contain a trigram.
CREATE FUNCTION matches_search(search_text text, search text) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN search_text LIKE ALL (build_search_patterns(search)) AND (
    (build_search_patterns(search))[1] !~ '[[:alnum:]]{3}'
    OR search_text LIKE (build_search_patterns(search))[1]
);

ALTER TABLE orders ADD search_text text NOT NULL GENERATED ALWAYS AS (
    fold_text(customer_name) || ' ' || extract_digits(customer_phone)
) STORED;

CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Serves rare terms.
CREATE INDEX orders_by_trigram ON orders USING gin (search_text gin_trgm_ops);

-- Serves common and short terms: an index-only scan that stops as soon as the page is full.
CREATE INDEX orders_for_search ON orders (shop_id, order_no)
INCLUDE (balance_minor, id, status, search_text);

//! Normalization and validation rules for fields that several requests share.

use std::ops::RangeInclusive;

use chrono::NaiveDate;
use serde::{Deserialize, Deserializer, de::Error};
use validator::{ValidateEmail, ValidationError};

const MAX_AMOUNT_MINOR: i64 = 1_000_000_000_000;
pub const MAX_PACK_COUNT: i32 = 1_000_000;
pub const MIN_DATE: NaiveDate = NaiveDate::from_ymd_opt(2000, 1, 1).unwrap();
pub const MAX_DATE: NaiveDate = NaiveDate::from_ymd_opt(2199, 12, 31).unwrap();

pub type ValidationResult = Result<(), ValidationError>;

/// Deserializes a string without its surrounding whitespace.
pub fn trim_text<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    normalize_text(String::deserialize(deserializer)?)
}

pub fn trim_optional_text<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<String>, D::Error> {
    Option::deserialize(deserializer)?
        .map(normalize_text)
        .transpose()
}

pub fn normalize_email<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    Ok(trim_text(deserializer)?.to_lowercase())
}

fn normalize_text<E: Error>(text: String) -> Result<String, E> {
    // PostgreSQL cannot store U+0000 in text or jsonb.
    if text.contains('\0') {
        return Err(E::custom("text must not contain a NUL character"));
    }
    Ok(text.trim().to_owned())
}

/// Fails with `message`, which the vendor sees, unless `is_valid`.
pub fn check_rule(is_valid: bool, message: &'static str) -> ValidationResult {
    if is_valid {
        Ok(())
    } else {
        Err(ValidationError::new("invalid").with_message(message.into()))
    }
}

/// Counts characters, as PostgreSQL's `char_length` does.
pub fn check_length(
    text: &str,
    lengths: RangeInclusive<usize>,
    message: &'static str,
) -> ValidationResult {
    check_rule(lengths.contains(&text.chars().count()), message)
}

pub fn validate_email(email: &str) -> ValidationResult {
    check_rule(email.validate_email(), "Enter a valid email address")
}

pub fn validate_phone(phone: &str) -> ValidationResult {
    let digit_count = phone
        .chars()
        .filter(|character| character.is_numeric())
        .count();
    let has_letters = phone.chars().any(char::is_alphabetic);
    check_rule(
        (5..=15).contains(&digit_count) && !has_letters && phone.chars().count() <= 30,
        "Enter a valid phone number",
    )
}

pub fn validate_address(address: &str) -> ValidationResult {
    check_length(address, 1..=500, "Enter an address of up to 500 characters")
}

pub fn validate_customer_name(name: &str) -> ValidationResult {
    check_length(name, 1..=100, "Enter a name of up to 100 characters")
}

pub fn validate_search(search: &str) -> ValidationResult {
    check_length(search, 0..=100, "Search for up to 100 characters")
}

pub fn validate_date(date: &NaiveDate) -> ValidationResult {
    check_rule(
        (MIN_DATE..=MAX_DATE).contains(date),
        "Choose a date in the years 2000 to 2199",
    )
}

pub fn validate_amount_limit(amount_minor: i64) -> ValidationResult {
    check_rule(
        amount_minor <= MAX_AMOUNT_MINOR,
        "Enter an amount of up to 12 digits, decimals included",
    )
}

pub fn validate_pack_count(pack_count: i32) -> ValidationResult {
    check_rule(
        (0..=MAX_PACK_COUNT).contains(&pack_count),
        "Enter a number of packs from 0 to 1,000,000",
    )
}

pub fn validate_idempotency_key(key: &str) -> ValidationResult {
    check_rule(
        (1..=100).contains(&key.len()) && key.bytes().all(|byte| byte.is_ascii_graphic()),
        "idempotencyKey must have 1 to 100 visible ASCII characters",
    )
}

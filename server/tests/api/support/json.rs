use serde_json::Value;
use uuid::Uuid;

pub fn parse_id(record: &Value) -> Uuid {
    record["id"].as_str().unwrap().parse().unwrap()
}

/// Returns the array of each record's `field`.
pub fn collect_field(records: &Value, field: &str) -> Value {
    let records = records.as_array().unwrap();
    records.iter().map(|record| record[field].clone()).collect()
}

pub fn sum_field(records: &Value, field: &str) -> i64 {
    let records = records.as_array().unwrap().iter();
    records.map(|record| record[field].as_i64().unwrap()).sum()
}

pub fn merge_json(mut object: Value, overrides: Value) -> Value {
    for (field, value) in overrides.as_object().unwrap() {
        object[field] = value.clone();
    }
    object
}

/// Asserts the fields that `expected` has, and ignores the others.
#[track_caller]
pub fn assert_fields(actual: &Value, expected: Value) {
    for (field, value) in expected.as_object().unwrap() {
        assert_eq!(actual.get(field), Some(value), "{field} of {actual}");
    }
}

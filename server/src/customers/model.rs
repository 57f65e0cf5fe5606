use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use validator::Validate;

use crate::http::input::{trim_optional_text, validate_search};

/// The details on a customer's latest order.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Customer {
    pub name: String,
    pub phone: String,
    pub delivery_address: String,
}

#[derive(Serialize, ToSchema)]
pub struct CustomerList {
    pub items: Vec<Customer>,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct CustomerFilter {
    /// Part of a name or phone number, or the number of one of the customer's orders.
    #[serde(default, deserialize_with = "trim_optional_text")]
    #[validate(custom(function = validate_search))]
    pub search: Option<String>,
}

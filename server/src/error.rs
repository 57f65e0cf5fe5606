use std::{collections::BTreeMap, io};

use uuid::Uuid;

use crate::{money::Money, orders::OrderStatus};

pub type ApiResult<T> = Result<T, ApiError>;

/// Error messages by camelCase field name.
pub type FieldErrors = BTreeMap<String, String>;

/// Every failure of a request. The app shows the `Display` text to the vendor.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("Sign in to continue")]
    Unauthorized,
    #[error("Email or password is incorrect")]
    InvalidCredentials,
    #[error("Too many attempts. Try again in {window_minutes} minutes")]
    TooManyAttempts { window_minutes: i32 },
    #[error("This {0} could not be found")]
    NotFound(&'static str),
    #[error("Set up your shop first")]
    ShopNotFound,
    #[error("This path does not accept the request's method")]
    MethodNotAllowed,
    #[error("The request is larger than {limit_kib} KiB")]
    PayloadTooLarge { limit_kib: usize },
    /// The body or query string cannot be parsed, so no single field is at fault.
    #[error("{0}")]
    MalformedRequest(String),
    #[error("{}", join_messages(.0))]
    InvalidFields(FieldErrors),

    #[error("An account with this email already exists")]
    EmailTaken,
    #[error("The currency cannot change once the shop has a product or an order")]
    CurrencyLocked,
    #[error("You already have a product with this name")]
    DuplicateName,
    #[error("An archived product has this name. Restore it or choose another name")]
    ArchivedName { product_id: Uuid },
    #[error("A shop can have up to {limit} products. Delete one to add another")]
    ProductLimitReached { limit: i64 },
    #[error("Stock changed to {stock_packs} while you were editing. Check it and save again")]
    StockChanged { stock_packs: i32 },
    #[error("Not enough stock for {product_name}")]
    InsufficientStock {
        product_id: Uuid,
        product_name: String,
    },
    #[error("This order was already marked {0:?}")]
    StatusAlreadyReached(OrderStatus),
    #[error("A {from:?} order cannot be marked {to:?}")]
    InvalidTransition { from: OrderStatus, to: OrderStatus },
    #[error("This photo is larger than {limit_mib} MiB. Choose a smaller one")]
    ImageTooLarge { limit_mib: usize },
    #[error("A product can have up to {limit} photos. Remove one to add another")]
    ImageLimitReached { limit: usize },
    #[error("The photos changed while you were editing. Check them and save again")]
    ImagesChanged,
    #[error("A product in this order was deleted or archived. Remove it and try again")]
    ProductUnavailable,
    #[error("This payment is more than the {due} due on the order")]
    Overpayment { due: Money },
    #[error("A cancelled order cannot take payments")]
    OrderCancelled,
    #[error("Only a payment that you recorded and have not refunded can be voided")]
    PaymentNotVoidable,
    #[error("Only money held for a cancelled order can be marked refunded")]
    PaymentNotRefundable,
    #[error("Password reset is unavailable because this server cannot send email")]
    MailUnavailable,
    #[error(
        "Your earlier change was already saved, and stock is now {stock_packs}. \
         Check the figures and save again if you need to"
    )]
    AlreadySaved { stock_packs: i32 },

    #[error("Anjeer is unavailable right now. Try again in a moment")]
    DatabaseUnavailable(#[source] sqlx::Error),
    #[error("Photos are unavailable right now. Try again in a moment")]
    ImageStorageUnavailable(#[from] io::Error),
    #[error("Something went wrong on our side. Try again")]
    Internal(#[from] anyhow::Error),
}

impl ApiError {
    pub fn from_field(field: &str, message: impl Into<String>) -> Self {
        Self::InvalidFields(FieldErrors::from([(field.to_owned(), message.into())]))
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if is_transient(&error) {
            Self::DatabaseUnavailable(error)
        } else {
            Self::Internal(error.into())
        }
    }
}

/// Returns the name of the violated constraint. The triggers' own checks report one too.
pub fn get_constraint_name(error: &sqlx::Error) -> Option<&str> {
    error.as_database_error()?.constraint()
}

const TRANSIENT_SQLSTATE_CLASSES: [&str; 7] = [
    "08", // connection_exception
    "28", // invalid_authorization_specification
    "3D", // invalid_catalog_name
    "40", // transaction_rollback
    "53", // insufficient_resources
    "55", // object_not_in_prerequisite_state
    "57", // operator_intervention
];

fn is_transient(error: &sqlx::Error) -> bool {
    match error {
        sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => error
            .code()
            .is_some_and(|sqlstate| TRANSIENT_SQLSTATE_CLASSES.contains(&&sqlstate[..2])),
        _ => false,
    }
}

fn join_messages(field_errors: &FieldErrors) -> String {
    let messages: Vec<&str> = field_errors.values().map(String::as_str).collect();
    messages.join(". ")
}

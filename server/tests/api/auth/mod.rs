mod account_deletion;
mod password_change;
mod password_reset;
mod sessions;
mod throttling;

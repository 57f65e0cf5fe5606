//! Mail to vendors: requests and jobs add to `queue`, and a job sends it over SMTP.

mod mailer;
mod queue;

pub use mailer::Mailer;
pub use queue::{NewMail, enqueue_mail};

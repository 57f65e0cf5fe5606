use std::time::Duration;

use anyhow::Context;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, SinglePart},
};
use sqlx::PgPool;
use tokio::time::timeout;

use super::queue::{QueuedMail, claim_mail, delete_mail};
use crate::config::Config;

/// Must stay below the queue's first retry delay, or two servers could send one mail.
const SEND_TIMEOUT: Duration = Duration::from_secs(30);

type Transport = AsyncSmtpTransport<Tokio1Executor>;

pub struct Mailer {
    transport: Transport,
    sender: Mailbox,
}

impl Mailer {
    pub fn from_config(config: &Config) -> anyhow::Result<Option<Self>> {
        let Some(smtp_url) = &config.smtp_url else {
            tracing::warn!("SMTP_URL is not set: password resets and order summaries are disabled");
            return Ok(None);
        };
        let builder = Transport::from_url(smtp_url).context("invalid SMTP_URL")?;
        Ok(Some(Self {
            transport: builder.build(),
            sender: config.mail_from.clone(),
        }))
    }

    pub async fn send_due_mail(&self, pool: &PgPool) -> sqlx::Result<()> {
        while let Some(mail) = claim_mail(pool).await? {
            let mail_id = mail.id;
            match self.send_mail(mail).await {
                Ok(()) => delete_mail(pool, mail_id).await?,
                Err(error) => tracing::warn!(%mail_id, %error, "cannot send mail"),
            }
        }
        Ok(())
    }

    async fn send_mail(&self, mail: QueuedMail) -> anyhow::Result<()> {
        // A stable id lets the recipient's server discard a duplicate sent after a crash.
        let message_id = format!("<{}@{}>", mail.id, self.sender.email.domain());
        let message = Message::builder()
            .message_id(Some(message_id))
            .from(self.sender.clone())
            .to(mail.recipient.parse()?)
            .subject(mail.subject)
            .singlepart(SinglePart::plain(mail.body))?;
        timeout(SEND_TIMEOUT, self.transport.send(message)).await??;
        Ok(())
    }
}

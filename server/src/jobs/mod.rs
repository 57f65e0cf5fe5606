//! Scheduled work. Every server runs every job, so each is safe to run concurrently.

mod cleanup;
mod order_summary;

use tokio_cron_scheduler::JobScheduler;

use crate::{images::delete_stale_orphans, state::AppState};

/// The first field of a cron expression is the second.
const SCHEDULES: [(Job, &str); 4] = [
    (Job::SendMail, "*/2 * * * * *"),
    (Job::QueueOrderSummaries, "0 * * * * *"),
    (Job::DeleteExpiredRows, "0 10 * * * *"),
    (Job::DeleteOrphanedImages, "0 40 * * * *"),
];

#[derive(Clone, Copy, Debug)]
pub enum Job {
    SendMail,
    QueueOrderSummaries,
    DeleteExpiredRows,
    DeleteOrphanedImages,
}

impl Job {
    pub async fn run(self, state: &AppState) -> anyhow::Result<()> {
        let pool = &state.pool;
        match (self, &state.mailer) {
            (Self::SendMail, Some(mailer)) => mailer.send_due_mail(pool).await?,
            (Self::QueueOrderSummaries, Some(_)) => order_summary::queue_summaries(pool).await?,
            (Self::SendMail | Self::QueueOrderSummaries, None) => {}
            (Self::DeleteExpiredRows, _) => cleanup::delete_expired_rows(pool).await?,
            (Self::DeleteOrphanedImages, _) => delete_stale_orphans(state).await?,
        }
        Ok(())
    }
}

pub async fn start_scheduler(state: &AppState) -> anyhow::Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    for (job, schedule) in SCHEDULES {
        let state = state.clone();
        let cron_job = tokio_cron_scheduler::Job::new_async(schedule, move |_, _| {
            Box::pin(run_scheduled_job(job, state.clone()))
        })?;
        scheduler.add(cron_job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}

async fn run_scheduled_job(job: Job, state: AppState) {
    if let Err(error) = job.run(&state).await {
        tracing::error!(?job, %error, "job failed");
    }
}

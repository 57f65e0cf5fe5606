use tokio::{sync::Semaphore, task::spawn_blocking};

/// Runs CPU-heavy `task` outside the async runtime, once one of `permits` is free.
pub async fn run_blocking_task<T: Send + 'static>(
    permits: &'static Semaphore,
    task: impl FnOnce() -> T + Send + 'static,
) -> anyhow::Result<T> {
    let permit = permits.acquire().await?;
    let task_handle = spawn_blocking(move || {
        // The task owns the permit because it keeps running when the request is cancelled.
        let _permit = permit;
        task()
    });
    Ok(task_handle.await?)
}

use std::time::Duration;

use tokio::time::{sleep, timeout};

/// Turns an event that never occurs into a failure instead of a hang.
pub const WAIT_TIMEOUT: Duration = Duration::from_secs(25);
const POLL_INTERVAL: Duration = Duration::from_millis(10);

pub async fn wait_until(condition: impl AsyncFn() -> bool) {
    let poll_condition = async {
        while !condition().await {
            sleep(POLL_INTERVAL).await;
        }
    };
    timeout(WAIT_TIMEOUT, poll_condition)
        .await
        .expect("condition stayed false");
}

/// Moves the clock of the test's runtime, on which the server also runs, forward at once.
pub async fn advance_clock(duration: Duration) {
    tokio::time::pause();
    tokio::time::advance(duration).await;
    tokio::time::resume();
    // Lets the timers that are now due fire before the clock moves again.
    sleep(POLL_INTERVAL).await;
}

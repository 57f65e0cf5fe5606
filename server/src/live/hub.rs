use std::{
    collections::HashMap,
    sync::{Arc, Mutex, MutexGuard},
};

use tokio::sync::broadcast::{Receiver, Sender};
use uuid::Uuid;

use super::model::LiveEvent;

const CHANNEL_CAPACITY: usize = 256;

type Channels = HashMap<Uuid, Sender<LiveEvent>>;

/// One broadcast channel for each shop that has a socket open on this server.
#[derive(Clone, Default)]
pub struct EventHub {
    channels: Arc<Mutex<Channels>>,
}

impl EventHub {
    pub fn subscribe(&self, shop_id: Uuid) -> Subscription {
        let receiver = self
            .lock_channels()
            .entry(shop_id)
            .or_insert_with(|| Sender::new(CHANNEL_CAPACITY))
            .subscribe();
        Subscription { receiver }
    }

    pub fn publish_event(&self, shop_id: Uuid, event: LiveEvent) {
        let mut channels = self.lock_channels();
        // Sending fails once the shop's last socket has closed.
        if channels
            .get(&shop_id)
            .is_some_and(|sender| sender.send(event).is_err())
        {
            channels.remove(&shop_id);
        }
    }

    pub fn broadcast_resync(&self) {
        self.lock_channels()
            .retain(|_, sender| sender.send(LiveEvent::Resync).is_ok());
    }

    fn lock_channels(&self) -> MutexGuard<'_, Channels> {
        self.channels.lock().expect("channels mutex is poisoned")
    }
}

pub struct Subscription {
    receiver: Receiver<LiveEvent>,
}

impl Subscription {
    /// Returns the shop's next event, or `Resync` if the subscriber lagged and events were dropped.
    pub async fn receive_event(&mut self) -> LiveEvent {
        self.receiver.recv().await.unwrap_or(LiveEvent::Resync)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn lagging_subscriber_receives_resync() {
        let hub = EventHub::default();
        let shop_id = Uuid::new_v4();
        let mut subscription = hub.subscribe(shop_id);

        for _ in 0..=CHANNEL_CAPACITY {
            hub.publish_event(shop_id, LiveEvent::Shop { id: shop_id });
        }

        assert_eq!(subscription.receive_event().await, LiveEvent::Resync);
    }
}

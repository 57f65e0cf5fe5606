use std::net::SocketAddr;

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::{net::TcpStream, time::timeout};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async, tungstenite::Message};

use super::{polling::WAIT_TIMEOUT, shop::TestShop};

pub struct TestSocket {
    stream: WebSocketStream<MaybeTlsStream<TcpStream>>,
}

impl TestSocket {
    pub async fn connect(address: SocketAddr, token: Option<&str>) -> Self {
        let mut socket = Self::connect_without_token(address).await;
        socket.send_json(json!({"token": token})).await;
        socket
    }

    pub async fn connect_without_token(address: SocketAddr) -> Self {
        let (stream, _) = connect_async(format!("ws://{address}/live")).await.unwrap();
        Self { stream }
    }

    /// Sends the pong that the client library queues for a received ping.
    pub async fn flush_pong(&mut self) {
        self.stream.flush().await.unwrap();
    }

    /// Discards messages until the connection ends.
    pub async fn assert_disconnected(&mut self) {
        let discard_messages = async { while let Some(Ok(_)) = self.stream.next().await {} };
        let result = timeout(WAIT_TIMEOUT, discard_messages).await;
        assert!(result.is_ok(), "socket stayed open");
    }

    pub async fn send_json(&mut self, message: Value) {
        let message = Message::text(message.to_string());
        self.stream.send(message).await.unwrap();
    }

    pub async fn receive_event(&mut self) -> Value {
        match self.receive_message().await {
            Message::Text(text) => serde_json::from_str(&text).unwrap(),
            message => panic!("expected an event, received {message:?}"),
        }
    }

    /// Skips events until one has `event_type`.
    pub async fn wait_for_event(&mut self, event_type: &str) -> Value {
        loop {
            let event = self.receive_event().await;
            if event["type"] == event_type {
                return event;
            }
        }
    }

    pub async fn receive_close_code(&mut self) -> u16 {
        match self.receive_message().await {
            Message::Close(Some(frame)) => frame.code.into(),
            message => panic!("expected a close frame, received {message:?}"),
        }
    }

    pub async fn receive_message(&mut self) -> Message {
        let message = timeout(WAIT_TIMEOUT, self.stream.next()).await;
        message.expect("no message received").unwrap().unwrap()
    }
}

impl TestShop {
    /// Opens a socket and consumes its initial `resync`.
    pub async fn open_socket(&self) -> TestSocket {
        let mut socket = TestSocket::connect(self.app.address, self.api.token.as_deref()).await;
        assert_eq!(socket.receive_event().await, json!({"type": "resync"}));
        socket
    }

    /// Returns all events published so far. Saving the shop adds a last event that marks the end.
    pub async fn drain_events(&self, socket: &mut TestSocket) -> Value {
        self.put_shop(json!({})).await.expect_success();
        let mut events = Vec::new();
        loop {
            match socket.receive_event().await {
                event if event["type"] == "shop" => return events.into(),
                event => events.push(event),
            }
        }
    }
}

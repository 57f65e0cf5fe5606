use std::sync::{
    Arc, Mutex,
    atomic::{AtomicBool, Ordering},
};

use tokio::{
    io::{self, AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
};

use super::polling::wait_until;

/// An SMTP server on a free loopback port that keeps the messages it accepts.
#[derive(Default)]
pub struct FakeSmtpServer {
    pub url: String,
    messages: Mutex<Vec<String>>,
    is_unavailable: AtomicBool,
}

impl FakeSmtpServer {
    pub async fn spawn() -> Arc<Self> {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let server = Arc::new(Self {
            url,
            ..Self::default()
        });
        tokio::spawn(server.clone().accept_connections(listener));
        server
    }

    pub fn get_messages(&self) -> Vec<String> {
        self.messages.lock().unwrap().clone()
    }

    /// Waits for a message and removes it.
    pub async fn receive_message(&self) -> String {
        wait_until(async || !self.get_messages().is_empty()).await;
        self.messages.lock().unwrap().remove(0)
    }

    /// Runs `action` and waits for the next connection, which is closed without a greeting.
    pub async fn reject_connection(&self, action: impl Future<Output = ()>) {
        self.is_unavailable.store(true, Ordering::SeqCst);
        action.await;
        wait_until(async || !self.is_unavailable.load(Ordering::SeqCst)).await;
    }

    async fn accept_connections(self: Arc<Self>, listener: TcpListener) {
        while let Ok((stream, _)) = listener.accept().await {
            if !self.is_unavailable.swap(false, Ordering::SeqCst) {
                tokio::spawn(self.clone().serve_connection(stream));
            }
        }
    }

    async fn serve_connection(self: Arc<Self>, stream: TcpStream) -> io::Result<()> {
        let (reader, mut writer) = stream.into_split();
        let mut lines = BufReader::new(reader).lines();
        writer.write_all(b"220 Ready\r\n").await?;
        while let Some(command) = lines.next_line().await? {
            if command == "DATA" {
                writer.write_all(b"354 Continue\r\n").await?;
                let mut message = Vec::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    message.push(line);
                }
                self.messages.lock().unwrap().push(message.join("\n"));
            }
            writer.write_all(b"250 OK\r\n").await?;
        }
        Ok(())
    }
}

import { expect, type Page, type WebSocketRoute } from '@playwright/test';

/** Sits between the app and the server's /live socket. Attach it before the app loads. */
export class SocketProxy {
  private readonly forwardedSockets = new Set<WebSocketRoute>();
  private isBlocked = false;
  private messageCount = 0;

  static async attach(page: Page): Promise<SocketProxy> {
    const proxy = new SocketProxy();
    await page.routeWebSocket('**/live', (socket) => proxy.handleSocket(socket));
    return proxy;
  }

  async waitForServerMessages(count: number): Promise<void> {
    await expect.poll(() => this.messageCount).toBeGreaterThanOrEqual(count);
  }

  /** Leaves the open sockets half-open: they carry nothing, and never report a close. */
  stallSockets(): void {
    this.forwardedSockets.clear();
  }

  refuseNewSockets(): void {
    this.isBlocked = true;
  }

  private async handleSocket(socket: WebSocketRoute): Promise<void> {
    if (this.isBlocked) {
      await socket.close();
      return;
    }
    this.forwardedSockets.add(socket);
    socket.connectToServer().onMessage((message) => {
      this.messageCount += 1;
      if (this.forwardedSockets.has(socket)) {
        socket.send(message);
      }
    });
  }
}

import type { ClientFrame, ServerFrame } from '../../src/api';
import type { OpenSocket, SocketListeners } from '../../src/services/socket/types';

/** The server's end of the socket. It does nothing until a test calls one of its methods. */
export class FakeSocketServer {
  /** The frames from the app, over all connections. */
  readonly frames: ClientFrame[] = [];
  connectionCount = 0;
  private listeners: SocketListeners | null = null;

  get hasConnection(): boolean {
    return this.listeners !== null;
  }

  readonly openSocket: OpenSocket = (_url, listeners) => {
    this.connectionCount += 1;
    this.listeners = listeners;
    return {
      send: (data) => this.frames.push(JSON.parse(data)),
      close: () => (this.listeners = null),
    };
  };

  acceptConnection(): void {
    this.listeners?.onOpen();
    this.sendFrame({ type: 'auth.accepted' });
  }

  sendFrame(frame: ServerFrame): void {
    this.listeners?.onMessage(JSON.stringify(frame));
  }

  closeConnection(code = 1006): void {
    this.listeners?.onClose(code);
  }

  getFrames<Type extends ClientFrame['type']>(type: Type) {
    return this.frames.filter(
      (frame): frame is Extract<ClientFrame, { type: Type }> => frame.type === type,
    );
  }
}

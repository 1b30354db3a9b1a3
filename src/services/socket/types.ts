export interface SocketListeners {
  onOpen: () => void;
  onMessage: (data: string) => void;
  /** Also follows a failure to connect. */
  onClose: (code: number | undefined) => void;
}

export interface SocketConnection {
  send: (data: string) => void;
  /** No listener is called afterwards. */
  close: () => void;
}

export type OpenSocket = (url: string, listeners: SocketListeners) => SocketConnection;

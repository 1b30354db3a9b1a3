import type { OpenSocket } from './types';

export const openWebSocket: OpenSocket = (url, { onOpen, onMessage, onClose }) => {
  const webSocket = new WebSocket(url);
  webSocket.onopen = onOpen;
  webSocket.onmessage = (event) => onMessage(event.data);
  webSocket.onclose = (event) => onClose(event.code);

  return {
    send: (data) => webSocket.send(data),
    close() {
      webSocket.onopen = null;
      webSocket.onmessage = null;
      webSocket.onclose = null;
      webSocket.close();
    },
  };
};

import type { SocketConnection, SocketListener } from '../../shared/platform/transport';

const CLOSE_CODE_ABNORMAL = 1006;

export function openSocket(url: string, listener: SocketListener): SocketConnection {
  const socket = new WebSocket(url);
  socket.onopen = () => listener.onOpen();
  socket.onmessage = ({ data }) => {
    if (typeof data === 'string') {
      listener.onMessage(data);
    }
  };
  // React Native follows every error event with a close event.
  socket.onclose = ({ code }) => listener.onClose(code ?? CLOSE_CODE_ABNORMAL);

  return {
    send(text) {
      if (socket.readyState === WebSocket.OPEN) {
        socket.send(text);
      }
    },
    close() {
      // Android ignores `close` during the handshake, and then opens the socket.
      socket.onopen = () => socket.close();
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}

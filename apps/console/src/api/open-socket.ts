import { createSocketClient, type SocketClientOptions } from '@longbed/shared';

/** Keeps a socket connected, and returns the function that closes it. */
export function openSocket(options: SocketClientOptions): () => void {
  const socket = createSocketClient(options);
  // StrictMode runs an effect's cleanup at once, and browsers warn of a socket that is closed while connecting.
  const connectTimer = setTimeout(socket.connect);
  addEventListener('online', socket.resume);
  addEventListener('offline', socket.resume);

  return () => {
    clearTimeout(connectTimer);
    removeEventListener('online', socket.resume);
    removeEventListener('offline', socket.resume);
    socket.close();
  };
}

import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';

export interface SocketClient {
  socket: Socket;
  events: { name: string; payload: unknown }[];
}

/** Rejects with the handshake's error. The socket closes when the calling test ends. */
export function connectSocket({ url }: { url: string }, token: unknown): Promise<SocketClient> {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => {
    socket.close();
  });

  const events: SocketClient['events'] = [];
  socket.onAny((name: string, payload: unknown) => events.push({ name, payload }));
  return new Promise((resolve, reject) => {
    socket.once('connect_error', reject);
    socket.once('connect', () => {
      resolve({ socket, events });
    });
  });
}

import { io, type Socket } from 'socket.io-client';

import type { CheckConfirmation, ProblemCode, ShiftTotals } from '@/types/api';

const RECONNECT_DELAY_MS = 2000;
const UNAUTHENTICATED: ProblemCode = 'UNAUTHENTICATED';

interface ServerEvents {
  'shift:totals': (totals: ShiftTotals) => void;
  'check:confirmed': (confirmation: CheckConfirmation) => void;
}

interface RealtimeListeners {
  onConnectionChange(isConnected: boolean): void;
  onTotals(totals: ShiftTotals): void;
  onCheckConfirmed(confirmation: CheckConfirmation): void;
  onUnauthenticated(): void;
}

/** Stays connected until the returned function is called. */
export function connectRealtime(
  apiUrl: string,
  sessionToken: string,
  listeners: RealtimeListeners,
): () => void {
  const { origin, pathname } = new URL(apiUrl);
  const socket: Socket<ServerEvents> = io(origin, {
    // Socket.IO reads the path of its first argument as a namespace.
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    auth: { token: sessionToken },
    transports: ['websocket'],
    forceNew: true,
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  /** Socket.IO reconnects after a network error, but not after the server closed or refused it. */
  function reconnectIfInactive(): void {
    if (!socket.active) reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
  }

  socket.on('shift:totals', listeners.onTotals);
  socket.on('check:confirmed', listeners.onCheckConfirmed);
  socket.on('connect', () => listeners.onConnectionChange(true));
  socket.on('disconnect', () => {
    listeners.onConnectionChange(false);
    reconnectIfInactive();
  });
  socket.on('connect_error', (error) => {
    if (error.message === UNAUTHENTICATED) listeners.onUnauthenticated();
    else reconnectIfInactive();
  });

  return () => {
    socket.disconnect();
    clearTimeout(reconnectTimer);
  };
}

import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';

import type { CheckConfirmation, ProblemCode, ShiftTotals, VerdictResponse } from '@/types/api';

import type { Guard } from '../builders';
import { findSessionGuard, type ApiState } from './state';

interface ServerEvents {
  'shift:totals': (totals: ShiftTotals) => void;
  'check:confirmed': (confirmation: CheckConfirmation) => void;
}

export function createRealtime(httpServer: HttpServer, state: ApiState) {
  const io = new Server<object, ServerEvents>(httpServer, { serveClient: false });
  let isEnabled = true;

  io.use((socket, next) => {
    const refuse = (code: ProblemCode) => next(new Error(code));
    const guard = findSessionGuard(state, socket.handshake.auth.token);
    if (!isEnabled) return refuse('SERVICE_UNAVAILABLE');
    if (!guard) return refuse('UNAUTHENTICATED');
    void socket.join(guard.user.id);
    next();
  });

  function publishTotals(guard: Guard, totals: ShiftTotals) {
    io.to(guard.user.id).emit('shift:totals', totals);
  }

  return {
    publishTotals,
    publishCheck(guard: Guard, { checkId, totals }: VerdictResponse) {
      io.to(guard.user.id).emit('check:confirmed', { checkId });
      publishTotals(guard, totals);
    },
    getIsEnabled: () => isEnabled,
    setEnabled(value: boolean) {
      isEnabled = value;
      if (!isEnabled) io.disconnectSockets(true);
    },
    getSocketCount: () => io.sockets.sockets.size,
    disconnectSockets: () => io.disconnectSockets(true),
  };
}

import type { Server as HttpServer } from 'node:http';
import type { Logger } from 'pino';
import { type DefaultEventsMap, Server, type Socket } from 'socket.io';
import type { Config } from '../../config.js';
import type { Database } from '../../db/database.js';
import { toApiError } from '../../http/error-handler.js';
import { type Session, verifySessionToken } from '../auth/session-token.js';
import { assertSessionExists } from '../auth/session.service.js';
import type { CheckConfirmation } from '../checks/checks.schemas.js';
import type { ShiftTotals } from '../shifts/shifts.schemas.js';
import { createPostgresAdapter } from './postgres-adapter.js';

/** Clients send nothing but the handshake. */
const MAX_CLIENT_MESSAGE_BYTES = 4096;

interface ServerEvents {
  'shift:totals': (totals: ShiftTotals) => void;
  'check:confirmed': (confirmation: CheckConfirmation) => void;
}

interface SocketData {
  session: Session;
}

type GuardSocket = Socket<DefaultEventsMap, ServerEvents, DefaultEventsMap, SocketData>;

export interface Realtime {
  attach: (httpServer: HttpServer) => void;
  publishCheck: (userId: string, confirmation: CheckConfirmation, totals: ShiftTotals) => void;
  disconnectSession: (sessionId: string) => void;
  disconnectUser: (userId: string) => void;
  close: () => Promise<void>;
}

export function createRealtime(config: Config, database: Database, logger: Logger): Realtime {
  const io = new Server<DefaultEventsMap, ServerEvents, DefaultEventsMap, SocketData>({
    serveClient: false,
    // Long polling would need sticky sessions behind a load balancer.
    transports: ['websocket'],
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
  });
  if (config.realtimeAdapter === 'postgres') {
    io.adapter(createPostgresAdapter(database.$client, logger));
  }

  async function authenticateSocket(socket: GuardSocket): Promise<void> {
    const token: unknown = socket.handshake.auth.token;
    const session = verifySessionToken(
      config.keys.sessionToken,
      typeof token === 'string' ? token : '',
    );
    await assertSessionExists(database, session);
    socket.data.session = session;
  }

  io.use((socket, next) => {
    authenticateSocket(socket).then(
      () => {
        next();
      },
      (error: unknown) => {
        next(new Error(toApiError(error).code));
      },
    );
  });

  io.on('connection', (socket) => {
    const { session } = socket.data;
    void socket.join([getUserRoom(session.userId), getSessionRoom(session.id)]);
    const expiryTimer = setTimeout(
      () => socket.disconnect(true),
      session.expiresAt.getTime() - Date.now(),
    );
    socket.on('disconnect', () => {
      clearTimeout(expiryTimer);
    });
    // A session that ended between the handshake and the join missed its disconnect.
    assertSessionExists(database, session).catch(() => socket.disconnect(true));
  });

  return {
    attach(httpServer) {
      io.attach(httpServer);
    },
    publishCheck(userId, confirmation, totals) {
      // Deferred until the response is written: the verdict never waits for a socket.
      setImmediate(() => {
        const guard = io.to(getUserRoom(userId));
        guard.emit('check:confirmed', confirmation);
        guard.emit('shift:totals', totals);
      });
    },
    disconnectSession(sessionId) {
      io.in(getSessionRoom(sessionId)).disconnectSockets(true);
    },
    disconnectUser(userId) {
      io.in(getUserRoom(userId)).disconnectSockets(true);
    },
    close: () => io.close(),
  };
}

function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Logger } from 'pino';
import { type HttpLogger, pinoHttp } from 'pino-http';
import { serializeError } from '../logger.js';

export const REQUEST_ID_HEADER = 'X-Request-Id';
const REQUEST_ID_PATTERN = /^[\w-]{1,64}$/;

/** Logs no header, query string or body: they hold tokens, photo signatures and names. */
export function createRequestLogger(logger: Logger): HttpLogger {
  return pinoHttp({
    logger,
    genReqId: assignRequestId,
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    wrapSerializers: false,
    serializers: {
      req: ({ id, method, url }: IncomingMessage) => ({ id, method, path: url?.split('?')[0] }),
      res: ({ statusCode }: ServerResponse) => ({ statusCode }),
      err: serializeError,
    },
  });
}

/** Keeps a proxy's id, so that its log and ours can be joined. */
function assignRequestId(request: IncomingMessage, response: ServerResponse): string {
  const received = request.headers['x-request-id'];
  const requestId =
    typeof received === 'string' && REQUEST_ID_PATTERN.test(received) ? received : randomUUID();
  response.setHeader(REQUEST_ID_HEADER, requestId);
  return requestId;
}

import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { handleError } from './http/error-handler.js';
import { ApiError } from './http/problem.js';
import { createRequestLogger, REQUEST_ID_HEADER } from './http/request-logger.js';
import { routes } from './routes.js';

/** Chromium's upper limit. */
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(createRequestLogger(logger));
  // A web client on another origin loads photos with <img>; the signed URL is their protection.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  if (config.corsOrigins.length > 0) {
    app.use(
      cors({
        origin: config.corsOrigins,
        exposedHeaders: ['Retry-After', REQUEST_ID_HEADER],
        maxAge: PREFLIGHT_MAX_AGE_SECONDS,
      }),
    );
  }

  for (const { operation, respond } of routes) {
    const expressPath = operation.path.replaceAll(/\{(\w+)\}/g, ':$1');
    app[operation.method](expressPath, (request, response) =>
      respond(request, response, dependencies),
    );
  }
  app.use(() => {
    throw new ApiError('NOT_FOUND', 'No route has this method and path');
  });
  app.use(handleError);
  return app;
}

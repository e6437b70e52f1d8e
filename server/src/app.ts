import express, { type Express } from 'express';
import helmet from 'helmet';
import { isTlsRequired } from './config.js';
import type { AppContext } from './context.js';
import { routes } from './features/index.js';
import { createErrorHandler } from './http/errorHandler.js';
import { ApiError } from './http/errors.js';
import { createRequestLimiter, createRequestLogger, requireTls } from './http/middleware.js';
import { mountRoutes } from './http/mountRoutes.js';

export function createApp(context: AppContext): Express {
  const { config } = context;
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', config.TRUST_PROXY ?? false);
  app.use(createRequestLogger(context), helmet(), createRequestLimiter(config));
  if (isTlsRequired(config)) app.use(requireTls);
  mountRoutes(app, context, routes);
  app.use((request) => {
    throw new ApiError(404, 'route_not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context));
  return app;
}

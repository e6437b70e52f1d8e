import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.js';
import { routes } from './features/index.js';
import { createErrorHandler } from './http/errorHandler.js';
import { ApiError } from './http/errors.js';
import { mountRoutes } from './http/mountRoutes.js';

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('etag', false);
  app.use(helmet());
  mountRoutes(app, context, routes);
  app.use((request) => {
    throw new ApiError(404, 'route_not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context));
  return app;
}

import express, { type Express, type RequestHandler } from 'express';
import type { AppContext } from '../context.js';
import { findSession } from '../features/accounts/sessions.js';
import { assertAccess } from './access.js';
import { parseInput } from './parseInput.js';
import type { Route } from './route.js';

const parseJson = express.json({ limit: '100kb' });

function createHandler(context: AppContext, route: Route): RequestHandler {
  return async (request, response) => {
    response.set('Cache-Control', 'no-store');
    const result = await route.handle({
      context,
      session: response.locals.session ?? null,
      params: route.params ? parseInput(route.params, request.params, 'params') : {},
      query: route.query ? parseInput(route.query, request.query, 'query') : {},
      body: route.body && parseInput(route.body, request.body ?? {}, 'body'),
      request,
      response,
    });
    if (route.response) response.json(route.response.parse(result));
    else if (!route.produces) response.status(204).end();
  };
}

export function mountRoutes(app: Express, context: AppContext, routes: Route[]): void {
  for (const route of routes) {
    const authorize: RequestHandler = async (request, response, next) => {
      const session = await findSession(
        context.db,
        request.get('Authorization')?.replace(/^Bearer /, '') ?? '',
      );
      assertAccess(session, route.access, request.get('Family-Id'));
      response.locals.session = session;
      next();
    };
    app[route.method](
      route.path,
      ...(route.access === 'public' ? [] : [authorize]),
      ...(route.body ? [route.consumes?.parser ?? parseJson] : []),
      createHandler(context, route),
    );
  }
}

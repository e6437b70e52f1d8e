import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { errorBodySchema } from './errors.js';
import type { Route } from './route.js';

function describeSuccess({ response, produces }: Route): RouteConfig['responses'] {
  if (response)
    return { 200: { description: 'Success', content: { 'application/json': { schema: response } } } };
  if (produces)
    return { 200: { description: 'Success', content: { [produces]: { schema: { type: 'string' } } } } };
  return { 204: { description: 'Success' } };
}

function describeRoute(route: Route): RouteConfig {
  const mediaType = route.consumes?.mediaType ?? 'application/json';
  return {
    operationId: route.operationId,
    summary: route.summary,
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    'x-access': route.access,
    security: route.access === 'public' ? [] : [{ sessionToken: [] }],
    request: {
      params: route.params,
      query: route.query,
      headers: route.headers,
      body: route.body && { required: true, content: { [mediaType]: { schema: route.body } } },
    },
    responses: {
      ...describeSuccess(route),
      default: { description: 'Error', content: { 'application/json': { schema: errorBodySchema } } },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeRoute(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Twinporch API', version: '1.0.0' },
  });
}

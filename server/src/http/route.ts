import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';
import type { AppContext } from '../context.js';
import type { Access, MemberSession, SessionFor } from './access.js';

export interface RouteDeclaration<TAccess, TParams, TBody> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax: `/children/:id`. */
  path: string;
  access: TAccess;
  params?: TParams;
  body?: TBody;
}

export interface RouteInput<TAccess extends Access, TParams, TQuery, TBody> {
  context: AppContext;
  session: SessionFor[TAccess];
  params: z.output<TParams>;
  query: z.output<TQuery>;
  body: z.output<TBody>;
  request: Request;
  response: Response;
}

export interface SocketCommand {
  type: string;
  execute(
    context: AppContext,
    session: MemberSession,
    body: unknown,
    idempotencyKey: string,
  ): Promise<unknown>;
}

/** One declaration drives access control, validation, handler types and the OpenAPI document. */
export interface Route<
  TAccess extends Access = Access,
  TParams extends z.ZodObject = z.ZodObject,
  TQuery extends z.ZodObject = z.ZodObject,
  TBody extends z.ZodType = z.ZodType,
  TResponse extends z.ZodType = z.ZodType,
> extends RouteDeclaration<TAccess, TParams, TBody> {
  query?: TQuery;
  headers?: z.ZodObject;
  /** The JSON response. Fields outside it are stripped. With neither this nor `produces`, the status is 204. */
  response?: TResponse;
  /** The media type of a response that the handler sends itself. */
  produces?: string;
  /** Replaces the JSON body parser. It runs after the access check. */
  consumes?: { mediaType: string; parser: RequestHandler };
  socketCommand?: SocketCommand;
  handle(input: RouteInput<TAccess, TParams, TQuery, TBody>): Promise<z.input<TResponse>>;
}

export function defineRoute<
  TAccess extends Access,
  TParams extends z.ZodObject,
  TQuery extends z.ZodObject,
  TBody extends z.ZodType,
  TResponse extends z.ZodType,
>(route: Route<TAccess, TParams, TQuery, TBody, TResponse>): Route {
  return route as Route;
}

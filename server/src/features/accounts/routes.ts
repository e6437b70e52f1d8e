import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { limitAttempts } from '../../http/limitAttempts.js';
import { defineRoute } from '../../http/route.js';
import {
  deviceNameSchema,
  emailSchema,
  identitySchema,
  newPasswordSchema,
  passwordAttemptSchema,
  signInResponseSchema,
  tokenSchema,
} from './schemas.js';
import { assertPassword, requestSignInLink, setPassword, signIn, signInWithLink, signUp } from './service.js';
import { endSessions, getIdentity } from './sessions.js';
import { sessions } from './tables.js';

export const accountRoutes = [
  defineRoute({
    operationId: 'signUp',
    summary: 'Create an account and sign in',
    method: 'post',
    path: '/auth/signup',
    access: 'public',
    body: z.object({ email: emailSchema, password: newPasswordSchema, deviceName: deviceNameSchema }),
    response: signInResponseSchema,
    async handle({ context, request, body }) {
      await limitAttempts(context, request, 'sign_up', body.email);
      return signUp(context, body);
    },
  }),
  defineRoute({
    operationId: 'signIn',
    summary: 'Sign in with a password',
    method: 'post',
    path: '/auth/login',
    access: 'public',
    body: z.object({ email: emailSchema, password: passwordAttemptSchema, deviceName: deviceNameSchema }),
    response: signInResponseSchema,
    async handle({ context, request, body }) {
      await limitAttempts(context, request, 'sign_in', body.email);
      return signIn(context, body);
    },
  }),
  defineRoute({
    operationId: 'requestSignInLink',
    summary: 'Mail a sign-in link; the response is the same for an unknown address',
    method: 'post',
    path: '/auth/magic',
    access: 'public',
    body: z.object({ email: emailSchema }),
    async handle({ context, request, body }) {
      await limitAttempts(context, request, 'request_link', body.email);
      await requestSignInLink(context, body.email);
    },
  }),
  defineRoute({
    operationId: 'signInWithLink',
    summary: 'Consume the token of a sign-in link',
    method: 'post',
    path: '/auth/magic/consume',
    access: 'public',
    body: z.object({ token: tokenSchema, deviceName: deviceNameSchema }),
    response: signInResponseSchema,
    async handle({ context, request, body }) {
      await limitAttempts(context, request, 'consume_link');
      return signInWithLink(context, body.token, body.deviceName);
    },
  }),
  defineRoute({
    operationId: 'signOut',
    summary: 'End this session',
    method: 'post',
    path: '/auth/logout',
    access: 'session',
    handle: ({ context, session }) => endSessions(context, eq(sessions.id, session.id)),
  }),
  defineRoute({
    operationId: 'getIdentity',
    summary: "Get the session's account and family membership",
    method: 'get',
    path: '/auth/identity',
    access: 'session',
    response: identitySchema,
    handle: ({ context, session }) => getIdentity(context, session.id),
  }),
  defineRoute({
    operationId: 'setPassword',
    summary: 'Set a new password and end the other sessions',
    method: 'put',
    path: '/auth/password',
    access: 'account',
    body: z.object({ currentPassword: passwordAttemptSchema.optional(), newPassword: newPasswordSchema }),
    response: identitySchema,
    async handle({ context, request, session, body }) {
      await limitAttempts(context, request, 'check_password', session.accountId);
      await setPassword(context, session, body);
      return getIdentity(context, session.id);
    },
  }),
  defineRoute({
    operationId: 'verifyPassword',
    summary: "Check the account's password",
    method: 'post',
    path: '/auth/password/verify',
    access: 'account',
    body: z.object({ password: passwordAttemptSchema }),
    async handle({ context, request, session, body }) {
      await limitAttempts(context, request, 'check_password', session.accountId);
      await assertPassword(context, session.accountId, body.password, 'password');
    },
  }),
];

import express from 'express';
import { z } from 'zod';
import { html } from '../../http/html.js';
import { renderPage } from '../../http/renderPage.js';
import { defineRoute } from '../../http/route.js';
import { tokenSchema } from './schemas.js';
import { confirmEmail } from './service.js';

const tokenInputSchema = z.object({ token: tokenSchema });

/** Mail scanners follow links, so no GET here consumes its token. */
export const accountPages = [
  defineRoute({
    operationId: 'showSignInLinkPage',
    summary: 'The page behind a sign-in link, which opens the app',
    method: 'get',
    path: '/auth/link',
    access: 'public',
    query: tokenInputSchema,
    produces: 'text/html',
    async handle({ context, query, response }) {
      const appLink = `${context.config.APP_LINK_URL}sign-in?token=${encodeURIComponent(query.token)}`;
      const content = html`<p>
          Tap the button on the phone where Twinporch is installed. The link works once, for 15 minutes.
        </p>
        <a class="button" href="${appLink}">Open Twinporch</a>`;
      response.send(renderPage('Sign in', content));
    },
  }),
  defineRoute({
    operationId: 'showConfirmEmailPage',
    summary: 'The page behind a confirmation link',
    method: 'get',
    path: '/auth/confirm',
    access: 'public',
    query: tokenInputSchema,
    produces: 'text/html',
    async handle({ query, response }) {
      const content = html`<p>Only confirm if you created a Twinporch account with this address yourself.</p>
        <form method="post" action="/auth/confirm">
          <input type="hidden" name="token" value="${query.token}" />
          <button class="button">Confirm my address</button>
        </form>`;
      response.send(renderPage('Confirm your e-mail address', content));
    },
  }),
  defineRoute({
    operationId: 'confirmEmail',
    summary: 'Consume the token of a confirmation link',
    method: 'post',
    path: '/auth/confirm',
    access: 'public',
    consumes: {
      mediaType: 'application/x-www-form-urlencoded',
      parser: express.urlencoded({ limit: '1kb' }),
    },
    body: tokenInputSchema,
    produces: 'text/html',
    async handle({ context, body, response }) {
      if (await confirmEmail(context, body.token)) {
        response.send(renderPage('Address confirmed', html`<p>Thank you. You can go back to the app.</p>`));
      } else {
        response
          .status(410)
          .send(renderPage('Link not valid', html`<p>This link has expired or was already used.</p>`));
      }
    },
  }),
];

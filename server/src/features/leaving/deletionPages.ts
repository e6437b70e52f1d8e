import express from 'express';
import { z } from 'zod';
import { ApiError } from '../../http/errors.js';
import { html } from '../../http/html.js';
import { limitAttempts } from '../../http/limitAttempts.js';
import { renderPage } from '../../http/renderPage.js';
import { defineRoute, type Route } from '../../http/route.js';
import type { Job } from '../../jobs/job.js';
import { emailSchema } from '../accounts/schemas.js';
import { authenticateAccount } from '../accounts/service.js';
import { PURGE_DELAY_DAYS, requestDeletion } from './requestDeletion.js';

const errorTexts: Record<string, string> = {
  wrong_credentials: 'That e-mail and password don’t match.',
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
};

function renderForm(contactEmail: string, email = '', errorText = ''): string {
  return renderPage(
    'Delete your account and data',
    html`<p>
        Your access ends at once. After ${PURGE_DELAY_DAYS} days we erase your account, profile, messages,
        photos, receipts and personal reminders. Your co-parent keeps the schedule and the expenses, which
        then show “Former co-parent”. If you are the only parent, the whole family is erased straight away.
      </p>
      <p><strong>This can’t be undone.</strong></p>
      <form method="post" action="/delete-account">
        <label for="email">E-mail</label>
        <input id="email" name="email" type="email" autocomplete="username" value="${email}" required />
        <label for="password">Password</label>
        <input id="password" name="password" type="password" autocomplete="current-password" required />
        ${errorText && html`<p role="alert"><strong>${errorText}</strong></p>`}
        <button class="button">Delete my data</button>
      </form>
      <p>
        Forgotten your password? Ask for a sign-in link in the app, or write to
        <a href="mailto:${contactEmail}">${contactEmail}</a>.
      </p>`,
  );
}

export function defineDeletionPages(purgeJob: Job<unknown>): Route[] {
  const page = { path: '/delete-account', access: 'public', produces: 'text/html' } as const;
  return [
    defineRoute({
      ...page,
      operationId: 'showDeletionPage',
      summary: 'The page for requesting deletion without the app',
      method: 'get',
      handle: async ({ context, response }) => void response.send(renderForm(context.config.CONTACT_EMAIL)),
    }),
    defineRoute({
      ...page,
      operationId: 'submitDeletionPage',
      summary: 'Request deletion with an e-mail address and password',
      method: 'post',
      consumes: {
        mediaType: 'application/x-www-form-urlencoded',
        parser: express.urlencoded({ limit: '4kb' }),
      },
      body: z.object({ email: z.string(), password: z.string() }),
      async handle({ context, request, response, body }) {
        try {
          const email = emailSchema.safeParse(body.email).data ?? '';
          await limitAttempts(context, request, 'sign_in', email);
          await requestDeletion(
            context,
            purgeJob,
            (await authenticateAccount(context, email, body.password)).id,
          );
          response.send(
            renderPage(
              'Request received',
              html`<p>
                Your account is closed. Your data will be erased within ${PURGE_DELAY_DAYS + 1} days.
              </p>`,
            ),
          );
        } catch (error) {
          const errorText = error instanceof ApiError && errorTexts[error.body.code];
          if (!errorText) throw error;
          response.status(error.status).send(renderForm(context.config.CONTACT_EMAIL, body.email, errorText));
        }
      },
    }),
  ];
}

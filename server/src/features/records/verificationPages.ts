import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../../http/errors.js';
import { html } from '../../http/html.js';
import { limitAttempts } from '../../http/limitAttempts.js';
import { renderPage } from '../../http/renderPage.js';
import { defineRoute } from '../../http/route.js';
import { formatDateRange, formatInstant } from './formats.js';
import { readUploadDigest } from './readUploadDigest.js';
import { exportDigests } from './tables.js';

const errorTexts: Record<string, string> = {
  required: 'Choose one file to check.',
  file_too_large: 'That file is larger than any Twinporch record.',
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
};

function renderForm(errorText = ''): string {
  return renderPage(
    'Check a family record',
    html`<p>Find out whether a record exported from Twinporch is unaltered, and when it was created.</p>
      <form method="post" action="/verify" enctype="multipart/form-data">
        <label for="file">The original file, ending in “.html”</label>
        <input id="file" name="file" type="file" required />
        ${errorText && html`<p role="alert"><strong>${errorText}</strong></p>`}
        <button class="button">Check this file</button>
      </form>
      <p>We work out the file's SHA-256 digest and discard the file. Nothing in it is stored or shown.</p>`,
  );
}

const anotherFileLink = html`<a class="button" href="/verify">Check another file</a>`;

function renderMatch({ createdAt, from, to }: typeof exportDigests.$inferSelect): string {
  return renderPage(
    '✓ This file is unaltered',
    html`<p>It is identical, byte for byte, to a record exported from Twinporch.</p>
      <p><strong>Created</strong><br />${formatInstant(createdAt, 'UTC')}</p>
      <p><strong>Period covered</strong><br />${formatDateRange({ from, to })}</p>
      <p>
        This shows only that the file has not changed since then. It is not a certification of what the file
        says.
      </p>
      ${anotherFileLink}`,
  );
}

const mismatchPage = renderPage(
  '✕ This file does not match',
  html`<p>It has been changed, or it was not exported from Twinporch.</p>
    <p>
      A PDF copy never matches, and nor does a file that a browser or a word processor has saved again. Ask
      for the original file, whose name ends in “.html”.
    </p>
    ${anotherFileLink}`,
);

const page = { path: '/verify', access: 'public', produces: 'text/html' } as const;

export const verificationPages = [
  defineRoute({
    ...page,
    operationId: 'showVerificationPage',
    summary: 'The page for checking an exported record',
    method: 'get',
    handle: async ({ response }) => void response.send(renderForm()),
  }),
  defineRoute({
    ...page,
    operationId: 'submitVerificationPage',
    summary: 'Say whether a file is an unaltered export',
    method: 'post',
    // The handler reads the upload, so that the rate limit applies first and every refusal is a page.
    consumes: { mediaType: 'multipart/form-data', parser: (_request, _response, next) => next() },
    body: z.object({ file: z.string().meta({ format: 'binary' }).optional() }),
    async handle({ context, request, response }) {
      try {
        await limitAttempts(context, request, 'verify_export');
        const digest = await readUploadDigest(request, response);
        const [match] = await context.db.select().from(exportDigests).where(eq(exportDigests.digest, digest));
        response.send(match ? renderMatch(match) : mismatchPage);
      } catch (error) {
        const errorText = error instanceof ApiError && errorTexts[error.body.code];
        if (!errorText) throw error;
        response.status(error.status).send(renderForm(errorText));
      }
    },
  }),
];

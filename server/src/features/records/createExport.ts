import { createHash } from 'node:crypto';
import type { AppContext } from '../../context.js';
import { createFieldError } from '../../http/errors.js';
import type { Reader } from '../../sync/audience.js';
import type { DateRange } from './document/part.js';
import { renderDocument, type Section } from './document/renderDocument.js';
import { readSnapshot } from './exportScope.js';
import { exportDigests } from './tables.js';

/** The verification page has the same limit, so it accepts every export. */
export const MAX_EXPORT_BYTES = 20 * 1024 * 1024;

/** The digest is stored before the file is returned, so no parent ever holds an export that fails verification. */
export async function createExport(
  context: AppContext,
  reader: Reader,
  range: DateRange,
  sections: Section[],
): Promise<Buffer> {
  const createdAt = context.clock.now().toISOString();
  const verificationUrl = `${context.config.PUBLIC_URL.replace(/\/$/, '')}/verify`;
  const hash = createHash('sha256');
  const chunks: Buffer[] = [];
  let byteCount = 0;

  await readSnapshot(context, reader, async (scope) => {
    for await (const { markup } of renderDocument(scope, sections, { range, createdAt, verificationUrl })) {
      const chunk = Buffer.from(markup);
      byteCount += chunk.length;
      if (byteCount > MAX_EXPORT_BYTES)
        throw createFieldError(
          'to',
          'export_too_large',
          `gives a file of more than ${MAX_EXPORT_BYTES} bytes`,
        );
      hash.update(chunk);
      chunks.push(chunk);
    }
  });
  await context.db
    .insert(exportDigests)
    .values({ digest: hash.digest('hex'), createdAt, ...range })
    .onConflictDoNothing();
  return Buffer.concat(chunks);
}

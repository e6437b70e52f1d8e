import { pipeline } from 'node:stream/promises';
import { Readable } from 'node:stream';
import { eq } from 'drizzle-orm';
import { ZipFile } from 'yazl';
import type { AppContext } from '../../context.js';
import { limitAttempts } from '../../http/limitAttempts.js';
import { defineRoute, type Route } from '../../http/route.js';
import type { Reader } from '../../sync/audience.js';
import { findRecords } from '../../sync/records.js';
import { serializeRecord, type RecordTable, type RecordType, type Row } from '../../sync/recordType.js';
import { activity } from '../../sync/tables.js';
import { accounts, sessions } from '../accounts/tables.js';
import { photoType } from '../photos/recordType.js';
import { readBatches } from '../records/readBatches.js';

/** One JSON array of the rows of every batch. */
async function* streamJson<TRow>(
  batches: AsyncIterable<TRow[]>,
  serialize: (row: TRow) => unknown,
): AsyncGenerator<Buffer> {
  let separator = '';
  yield Buffer.from('[');
  for await (const rows of batches) {
    yield Buffer.from(separator + rows.map((row) => `\n${JSON.stringify(serialize(row))}`).join(','));
    separator = ',';
  }
  yield Buffer.from('\n]\n');
}

async function addFamilyFiles(
  zip: ZipFile,
  context: AppContext,
  reader: Reader,
  recordTypes: RecordType[],
): Promise<void> {
  const scope = { db: context.db, reader };
  const addRows = (name: string, rows: AsyncGenerator<Buffer>): void =>
    zip.addReadStream(
      Readable.from(rows, { objectMode: false }).on('error', (error) => zip.emit('error', error)),
      `${name}.json`,
    );

  for (const type of recordTypes)
    addRows(
      type.name,
      streamJson(readBatches(scope, type, 'id'), (row) =>
        serializeRecord(type, row as Row<RecordTable>, reader),
      ),
    );
  addRows(
    'activity',
    streamJson(readBatches(scope, { table: activity }, 'id'), (row) => ({ ...row, audience: undefined })),
  );
  for (const { id, kind, storageKey } of await findRecords(scope, photoType)) {
    zip.addFile(
      context.fileStore.getPath(storageKey),
      `${kind === 'album' ? 'photos' : 'receipts'}/${id}.jpg`,
      { compress: false },
    );
  }
}

export function defineArchiveRoute(recordTypes: RecordType[]): Route {
  return defineRoute({
    operationId: 'downloadArchive',
    summary: 'Download everything that the account can read, as a ZIP of JSON and photos',
    method: 'get',
    path: '/archive',
    access: 'account',
    produces: 'application/zip',
    async handle({ context, request, response, session: { accountId, reader } }) {
      await limitAttempts(context, request, 'download_archive', accountId);
      const [account] = await context.db
        .select({
          email: accounts.email,
          emailConfirmedAt: accounts.emailConfirmedAt,
          createdAt: accounts.createdAt,
        })
        .from(accounts)
        .where(eq(accounts.id, accountId));
      const devices = await context.db
        .select({
          deviceName: sessions.deviceName,
          createdAt: sessions.createdAt,
          lastSeenAt: sessions.lastSeenAt,
        })
        .from(sessions)
        .where(eq(sessions.accountId, accountId));

      // Ending the connection tells the client that the archive is incomplete.
      const zip = new ZipFile().on('error', (error) => response.destroy(error));
      zip.addBuffer(Buffer.from(JSON.stringify({ ...account, devices }, null, 2)), 'account.json');
      if (reader) await addFamilyFiles(zip, context, reader, recordTypes);
      zip.end();
      await pipeline(zip.outputStream, response.attachment('twinporch-data.zip'));
    },
  });
}

import { pipeline } from 'node:stream/promises';
import { Readable } from 'node:stream';
import { and, asc, eq, gt } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { ZipFile } from 'yazl';
import type { AppContext } from '../../context.js';
import { limitAttempts } from '../../http/limitAttempts.js';
import { defineRoute, type Route } from '../../http/route.js';
import type { Reader } from '../../sync/audience.js';
import { findRecords } from '../../sync/records.js';
import { isReadableBy, serializeRecord, type RecordType } from '../../sync/recordType.js';
import { activity } from '../../sync/tables.js';
import { accounts, sessions } from '../accounts/tables.js';
import { photoType } from '../photos/recordType.js';

const BATCH_SIZE = 1000;

type ReadableTable = PgTable & Record<'id' | 'familyId' | 'audience', PgColumn>;

/** A JSON array of every row that the reader may see, read in batches so that a large family stalls no other request. */
async function* streamRows(
  { db }: AppContext,
  table: ReadableTable,
  reader: Reader,
  serialize: (row: never) => unknown,
): AsyncGenerator<Buffer> {
  let lastId: unknown;
  yield Buffer.from('[');
  for (;;) {
    const isNext = and(isReadableBy(table, reader), lastId === undefined ? undefined : gt(table.id, lastId));
    const rows = await db
      .select()
      .from(table as PgTable)
      .where(isNext)
      .orderBy(asc(table.id))
      .limit(BATCH_SIZE);
    if (rows.length === 0) break;
    yield Buffer.from(
      `${lastId === undefined ? '' : ','}${rows.map((row) => `\n${JSON.stringify(serialize(row as never))}`).join(',')}`,
    );
    lastId = rows.at(-1)?.id;
  }
  yield Buffer.from('\n]\n');
}

async function addFamilyFiles(
  zip: ZipFile,
  context: AppContext,
  reader: Reader,
  recordTypes: RecordType[],
): Promise<void> {
  const addRows = (name: string, rows: AsyncGenerator<Buffer>): void =>
    zip.addReadStream(
      Readable.from(rows, { objectMode: false }).on('error', (error) => zip.emit('error', error)),
      `${name}.json`,
    );

  for (const type of recordTypes)
    addRows(
      type.name,
      streamRows(context, type.table, reader, (row) => serializeRecord(type, row, reader)),
    );
  addRows(
    'activity',
    streamRows(context, activity, reader, (row: object) => ({ ...row, audience: undefined })),
  );
  for (const { id, kind, storageKey } of await findRecords({ db: context.db, reader }, photoType)) {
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

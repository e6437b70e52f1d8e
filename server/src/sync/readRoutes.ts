import { and, desc, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { dateSchema, idParamsSchema, idSchema, instantSchema } from '../http/fields.js';
import { parseInput } from '../http/parseInput.js';
import { defineRoute, type Route } from '../http/route.js';
import { getRecord } from './records.js';
import { isReadableBy, serializeRecord, type RecordTable, type RecordType, type Row } from './recordType.js';

const sortValueSchema = z.union([dateSchema, instantSchema]);
const cursorSchema = z.object({ cursor: z.tuple([sortValueSchema, idSchema]) });

const pageQuerySchema = z.object({
  from: sortValueSchema.optional().describe('Inclusive lower bound of the sort field.'),
  before: sortValueSchema.optional().describe('Exclusive upper bound of the sort field.'),
  cursor: z
    .string()
    .optional()
    .describe('nextCursor of the previous page: the sort value and the id, joined by "_".'),
  limit: z.coerce.number().int().min(1).max(500).default(100),
});

interface ReadRoutesDeclaration<TTable extends RecordTable, TQuery extends z.ZodObject> {
  path: string;
  /** The record's name in operation ids: `HolidayRule` gives `getHolidayRule`. */
  singularName: string;
  access: 'parent' | 'member';
  /** A date or instant column; `createdAt` by default. Pages run from its latest value to its earliest. */
  sortField?: keyof Row<TTable> & string;
  /** Extra query parameters of the list route. */
  filter?: { query: TQuery; getCondition(query: z.output<TQuery>): SQL | undefined };
}

/** Declares `GET path` (paged), named `list<Name>` after the record type. */
export function defineListRoute<TTable extends RecordTable, TQuery extends z.ZodObject>(
  type: RecordType<TTable>,
  {
    path,
    access,
    sortField = 'createdAt',
    filter,
  }: Omit<ReadRoutesDeclaration<TTable, TQuery>, 'singularName'>,
): Route {
  const table: RecordTable = type.table;
  const sortColumn = table[sortField as keyof RecordTable] as PgColumn;

  function getCursorCondition(cursor: string): SQL {
    const [sortValue, id] = parseInput(cursorSchema, { cursor: cursor.split('_') }, 'query').cursor;
    return sql`(${sortColumn}, ${table.id}) < (${sortValue}, ${id})`;
  }

  return defineRoute({
    operationId: `list${type.name.charAt(0).toUpperCase()}${type.name.slice(1)}`,
    summary: `List ${type.name} by ${sortField}, latest first`,
    method: 'get',
    path,
    access,
    query: pageQuerySchema.extend(filter?.query.shape ?? {}) as typeof pageQuerySchema,
    response: z.object({ records: z.array(type.schema), nextCursor: z.string().nullable() }),
    async handle({ context, session: { reader }, query }) {
      const rows = (await context.db
        .select()
        .from(table as PgTable)
        .where(
          and(
            isReadableBy(table, reader),
            query.from ? gte(sortColumn, query.from) : undefined,
            query.before ? lt(sortColumn, query.before) : undefined,
            query.cursor ? getCursorCondition(query.cursor) : undefined,
            filter?.getCondition(query as z.output<TQuery>),
          ),
        )
        .orderBy(desc(sortColumn), desc(table.id))
        .limit(query.limit + 1)) as Row<TTable>[];
      const lastRow = rows.length > query.limit ? rows[query.limit - 1] : undefined;
      return {
        records: rows.slice(0, query.limit).map((row) => serializeRecord(type, row, reader)),
        nextCursor: lastRow ? `${lastRow[sortField]}_${lastRow.id}` : null,
      };
    },
  });
}

/** Declares the list route and `GET path/:id`. */
export function defineReadRoutes<TTable extends RecordTable, TQuery extends z.ZodObject>(
  type: RecordType<TTable>,
  declaration: ReadRoutesDeclaration<TTable, TQuery>,
): Route[] {
  const getRoute = defineRoute({
    operationId: `get${declaration.singularName}`,
    summary: `Get one record of ${type.name}`,
    method: 'get',
    path: `${declaration.path}/:id`,
    access: declaration.access,
    params: idParamsSchema,
    response: type.schema,
    handle: async ({ context, session: { reader }, params }) =>
      serializeRecord(type, await getRecord({ db: context.db, reader }, type, params.id), reader),
  });
  return [defineListRoute(type, declaration), getRoute];
}

import { TZDate } from '@date-fns/tz';
import { and, gte, lt, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { html, type Html } from '../../../http/html.js';
import { isReadableBy, type RecordTable, type RecordType, type Row } from '../../../sync/recordType.js';
import { addCalendarDays } from '../../../time/familyTime.js';
import type { ExportScope } from '../exportScope.js';
import { formatInstant } from '../formats.js';
import { readBatches, readSteps, type Step } from '../readBatches.js';

/** Family dates, both included. */
export interface DateRange {
  from: string;
  to: string;
}

/** One numbered list of the document. */
export interface Part {
  title: string;
  /** Which records the date range selects, for the reader of the document. */
  explanation: string;
  countItems(scope: ExportScope, range: DateRange): Promise<number>;
  renderBatches(scope: ExportScope, range: DateRange): AsyncGenerator<Html>;
}

interface PartDeclaration<TTable extends RecordTable> extends Pick<Part, 'title' | 'explanation'> {
  type: RecordType<TTable>;
  sortField: keyof Row<TTable> & string;
  getCondition(scope: ExportScope, range: DateRange): SQL | undefined;
  renderItem(scope: ExportScope, row: Row<TTable>, steps: Step[]): Html;
}

export function definePart<TTable extends RecordTable>(declaration: PartDeclaration<TTable>): Part {
  const { title, explanation, type, sortField, getCondition, renderItem } = declaration;
  return {
    title,
    explanation,
    countItems: async (scope, range) =>
      scope.db.$count(type.table, and(isReadableBy(type.table, scope.reader), getCondition(scope, range))),
    async *renderBatches(scope, range) {
      let itemNumber = 0;
      for await (const batch of readBatches(scope, type, sortField, getCondition(scope, range))) {
        const rows = batch as Row<TTable>[];
        const stepsById = await readSteps(scope, type.name, rows);
        const items = rows.map(
          (row) =>
            html`<article>
              <b>${++itemNumber}</b>${renderItem(scope, row, stepsById.get(row.id) ?? [])}
            </article>`,
        );
        yield html`${items}`;
      }
    },
  };
}

/** Whether the instant in `column` falls on one of the range's dates in family time. */
export function isInstantInRange(
  column: PgColumn,
  { family }: ExportScope,
  { from, to }: DateRange,
): SQL | undefined {
  const getMidnight = (date: string): string => {
    const [year, month, day] = date.split('-').map(Number) as [number, number, number];
    return new Date(new TZDate(year, month - 1, day, family.timezone)).toISOString();
  };
  return and(gte(column, getMidnight(from)), lt(column, getMidnight(addCalendarDays(to, 1))));
}

/** A user's text, with its own line breaks and writing direction. */
export const renderText = (text: string): Html => html`<span class="text" dir="auto">${text}</span>`;

export const renderName = (scope: ExportScope, id: string | null): Html =>
  html`<bdi>${scope.getName(id)}</bdi>`;

export const renderTime = ({ family }: ExportScope, instant: string): Html =>
  html`<time datetime="${instant}">${formatInstant(instant, family.timezone)}</time>`;

/** Labelled values. A fact without a value is left out. */
export function renderFacts(facts: Record<string, Html | string | null | undefined>): Html {
  const rows = Object.entries(facts).flatMap(([label, value]) =>
    value
      ? [
          html`<dt>${label}</dt>
            <dd>${value}</dd>`,
        ]
      : [],
  );
  return html`<dl>${rows}</dl>`;
}

/** One line of a record's history. */
export function renderStep(scope: ExportScope, step: Step, verb: string, detail: Html | string = ''): Html {
  return html`<div class="step">
    ${renderTime(scope, step.createdAt)} · ${verb} by ${renderName(scope, step.actorId)}${detail}
  </div>`;
}

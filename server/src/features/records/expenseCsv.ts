import { stringify } from 'csv-stringify/sync';
import { and, eq, sql } from 'drizzle-orm';
import { isReadableBy } from '../../sync/recordType.js';
import { expenseType } from '../expenses/recordTypes.js';
import { expenses, type ExpenseRow } from '../expenses/tables.js';
import type { ExportScope } from './exportScope.js';
import { capitalize, formatDecimal } from './formats.js';
import { readBatches } from './readBatches.js';

const COLUMNS = [
  'Date',
  'Description',
  'Category',
  'Child',
  'Currency',
  'Amount',
  'Paid by',
  "Payer's share",
  'Other parent',
  "Other parent's share",
  'Status',
  'Dispute note',
  'Still owed',
  'Balance',
] as const;

export const DECIMAL_SEPARATORS = ['.', ','] as const;

/** A spreadsheet reads numbers by its locale: one that expects a decimal comma takes 1.001 for a thousand and one. */
interface CsvScope extends ExportScope {
  decimalSeparator: (typeof DECIMAL_SEPARATORS)[number];
}

type CsvRow = Partial<Record<(typeof COLUMNS)[number], string>>;

interface Balance {
  otherParentId: string;
  currency: string;
  /** Positive when the other parent owes the reader. */
  netMinor: number;
}

function readBalances({ db, reader }: ExportScope): Promise<Balance[]> {
  const isPayer = eq(expenses.payerId, reader.id);
  const otherParentId =
    sql<string>`case when ${isPayer} then ${expenses.debtorId} else ${expenses.payerId} end`.as(
      'other_parent_id',
    );
  const netMinor = sql`sum(case when ${isPayer} then 1 else -1 end * ${expenses.owedMinor})`.mapWith(Number);
  return db
    .select({ otherParentId, currency: expenses.currency, netMinor })
    .from(expenses)
    .where(and(isReadableBy(expenses, reader), eq(expenses.status, 'accepted')))
    .groupBy(otherParentId, expenses.currency)
    .orderBy(expenses.currency, otherParentId);
}

/** No amount is negative, because `escape_formulas` turns a leading minus sign into text. */
function formatRows({ decimalSeparator }: CsvScope, rows: CsvRow[], isFirstChunk = false): string {
  return stringify(rows, {
    columns: [...COLUMNS],
    header: isFirstChunk,
    bom: isFirstChunk,
    delimiter: decimalSeparator === ',' ? ';' : ',',
    record_delimiter: 'windows',
    // LibreOffice splits at all three delimiters, which could start a cell with a formula.
    quoted_match: /[\r\n,;\t]/,
    escape_formulas: true,
  });
}

function formatAmount({ decimalSeparator }: CsvScope, amountMinor: number, currency: string): string {
  return formatDecimal(amountMinor, currency).replace('.', decimalSeparator);
}

function describeExpense(scope: CsvScope, expense: ExpenseRow): CsvRow {
  const { getName } = scope;
  const { amountMinor, owedMinor, currency, status } = expense;
  return {
    Date: expense.date,
    Description: expense.description,
    Category: capitalize(expense.category),
    Child: expense.childId ? getName(expense.childId) : 'All children',
    Currency: currency,
    Amount: formatAmount(scope, amountMinor, currency),
    'Paid by': getName(expense.payerId),
    "Payer's share": formatAmount(scope, amountMinor - owedMinor, currency),
    'Other parent': getName(expense.debtorId),
    "Other parent's share": formatAmount(scope, owedMinor, currency),
    Status: capitalize(status),
    'Dispute note': expense.disputeNote ?? '',
    'Still owed': formatAmount(scope, status === 'accepted' ? owedMinor : 0, currency),
  };
}

function describeBalance(scope: CsvScope, { otherParentId, currency, netMinor }: Balance): CsvRow {
  const { getName, reader } = scope;
  const [debtorId, creditorId] = netMinor > 0 ? [otherParentId, reader.id] : [reader.id, otherParentId];
  return {
    Description:
      netMinor === 0 ? 'Balance: all square' : `Balance: ${getName(debtorId)} owes ${getName(creditorId)}`,
    Currency: currency,
    Balance: formatAmount(scope, Math.abs(netMinor), currency),
  };
}

/** Every expense that the reader can see, then one total per currency and co-parent. */
export async function renderExpenseCsv(scope: CsvScope): Promise<string> {
  const chunks = [formatRows(scope, [], true)];
  for await (const rows of readBatches(scope, expenseType, 'date'))
    chunks.push(
      formatRows(
        scope,
        rows.map((row) => describeExpense(scope, row)),
      ),
    );
  const balances = await readBalances(scope);
  chunks.push(
    formatRows(
      scope,
      balances.map((balance) => describeBalance(scope, balance)),
    ),
  );
  return chunks.join('');
}

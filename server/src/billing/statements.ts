import type {
  DateRange,
  StatementSummary,
  StatementTotal,
} from '@chalkspot/core/billing/schemas';
import {
  findStatementSizeError,
  MAX_STATEMENT_ENTRIES,
  type StatementFormat,
} from '@chalkspot/core/billing/statements';
import {type RawBuilder, sql} from 'kysely';
import type {Queryable} from '../database/connection';
import {HttpError} from '../http/errors';
import type {StatementEntry} from './statementEntry';

const buildEntrySource = (
  memberId: string,
  {from, to}: DateRange,
): RawBuilder<unknown> =>
  sql`list_statement_entries(${memberId}) WHERE date BETWEEN ${from} AND ${to}`;

export const getStatementSummary = async (
  db: Queryable,
  memberId: string,
  range: DateRange,
): Promise<StatementSummary> => {
  const {rows} = await sql<StatementTotal & {entryCount: number}>`
    SELECT currency, count(*) AS entry_count, sum(billed_minor) AS billed_minor,
      sum(paid_minor) AS paid_minor, sum(refunded_minor) AS refunded_minor
    FROM ${buildEntrySource(memberId, range)}
    GROUP BY currency ORDER BY currency
  `.execute(db);
  return {
    totals: rows,
    entryCount: rows.reduce((sum, row) => sum + row.entryCount, 0),
  };
};

/** Lists the entries oldest first, or throws a 400 if there are more than `format` holds. */
export const listStatementEntries = async (
  db: Queryable,
  memberId: string,
  range: DateRange,
  format: StatementFormat,
): Promise<StatementEntry[]> => {
  const {rows} = await sql<StatementEntry>`
    SELECT * FROM ${buildEntrySource(memberId, range)}
    ORDER BY date, sort_order, number, description
    LIMIT ${MAX_STATEMENT_ENTRIES[format] + 1}
  `.execute(db);
  const sizeError = findStatementSizeError(rows.length, format);
  if (sizeError) {
    throw new HttpError(400, 'statement_too_large', sizeError);
  }
  return rows;
};

import {buildStatementFileName} from '@chalkspot/core/billing/fileNames';
import {formatDecimal} from '@chalkspot/core/billing/money';
import type {DateRange} from '@chalkspot/core/billing/schemas';
import {stringify} from 'csv-stringify/sync';
import type {Queryable} from '../database/connection';
import type {FileResponse} from '../http/router';
import {describeEntryType, type StatementEntry} from './statementEntry';
import {listStatementEntries} from './statements';

const COLUMNS = [
  'Date',
  'Type',
  'Invoice number',
  'Description',
  'Currency',
  'Billed',
  'Paid',
  'Refunded',
  'Net paid',
];

const buildRecord = (entry: StatementEntry): (string | number | null)[] => [
  entry.date,
  describeEntryType(entry),
  entry.number,
  entry.description,
  entry.currency,
  entry.billedMinor,
  entry.paidMinor,
  entry.refundedMinor,
  entry.paidMinor - entry.refundedMinor,
];

export const buildStatementCsv = async (
  db: Queryable,
  memberId: string,
  range: DateRange,
): Promise<FileResponse> => {
  const entries = await listStatementEntries(db, memberId, range, 'csv');
  const content = stringify(entries.map(buildRecord), {
    header: true,
    columns: COLUMNS,
    // Excel reads a file without a byte order mark in the system's legacy encoding.
    bom: true,
    record_delimiter: 'windows',
    // This exempts fields of type number, so a negative amount stays a number.
    escape_formulas: true,
    // Spreadsheets in some locales also split unquoted text at these characters.
    quoted_match: /[;\t\r\n]/,
    cast: {
      number: (amountMinor, {records: entryIndex}) =>
        formatDecimal(amountMinor, entries[entryIndex]?.currency ?? ''),
    },
  });
  return {fileName: buildStatementFileName(range, 'csv'), content};
};

export const MAX_STATEMENT_ENTRIES = {pdf: 2000, csv: 10_000};

export type StatementFormat = keyof typeof MAX_STATEMENT_ENTRIES;

/** Returns the message that refuses a statement of `entryCount` entries, or undefined if it is allowed. */
export const findStatementSizeError = (
  entryCount: number,
  format: StatementFormat,
): string | undefined =>
  entryCount > MAX_STATEMENT_ENTRIES[format]
    ? `A ${format.toUpperCase()} statement holds up to ${MAX_STATEMENT_ENTRIES[format].toLocaleString('en')} entries. Choose a shorter period.`
    : undefined;

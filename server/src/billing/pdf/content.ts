import type {
  DateRange,
  Invoice,
  StatementTotal,
} from '@chalkspot/core/billing/schemas';
import type {CalendarDate} from '@chalkspot/core/time';
import type {StatementEntry} from '../statementEntry';

export interface Party {
  name: string;
  details: string[];
}

export interface Letterhead {
  seller: Party;
  customer: Party;
  createdOn: CalendarDate;
}

export interface InvoiceContent {
  kind: 'invoice';
  letterhead: Letterhead;
  invoice: Invoice;
}

export interface StatementContent {
  kind: 'statement';
  letterhead: Letterhead;
  range: DateRange;
  totals: StatementTotal[];
  entries: StatementEntry[];
}

/** The message that the server sends to the render process. */
export type PdfContent = InvoiceContent | StatementContent;

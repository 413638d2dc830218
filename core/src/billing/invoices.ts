import {type CalendarDate, formatCalendarDate} from '../time';
import type {
  Invoice,
  InvoiceFilter,
  InvoiceLine,
  InvoiceStatus,
} from './schemas';

/** An invoice's status, with refunds told apart from `paid`. */
export type InvoiceState = InvoiceStatus | 'refunded' | 'partlyRefunded';

export const getInvoiceState = ({
  status,
  amountMinor,
  refundedMinor,
}: Invoice): InvoiceState => {
  if (status !== 'paid' || refundedMinor === 0) {
    return status;
  }
  return refundedMinor < amountMinor ? 'partlyRefunded' : 'refunded';
};

export const sumLines = (lines: readonly InvoiceLine[]): number =>
  lines.reduce((sum, line) => sum + line.amountMinor, 0);

/** An invoice that came without lines has one: its description and amount. */
export const listInvoiceLines = ({
  lines,
  description,
  amountMinor,
}: Invoice): InvoiceLine[] =>
  lines.length > 0 ? lines : [{description, amountMinor}];

/** False when the lines are net amounts, to which the tax is added. */
export const isTaxIncludedInLines = (invoice: Invoice): boolean =>
  sumLines(listInvoiceLines(invoice)) === invoice.amountMinor;

/** Omits the month and year that both dates share, as in `1–31 Dec 2026`. */
export const formatPeriod = (
  startDate: CalendarDate,
  endDate: CalendarDate,
): string => {
  const endText = formatCalendarDate(endDate, 'd MMM yyyy');
  if (startDate === endDate) {
    return endText;
  }
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
    return `${formatCalendarDate(startDate, 'd')}–${endText}`;
  }
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatCalendarDate(startDate, isSameYear ? 'd MMM' : 'd MMM yyyy')} – ${endText}`;
};

/** Removes letter case and accents. */
const normalizeSearchText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export const buildSearchText = ({
  description,
  number,
}: Pick<Invoice, 'description' | 'number'>): string =>
  normalizeSearchText(`${description} ${number ?? ''}`);

/** An invoice matches when its `buildSearchText` contains every term. */
export const listSearchTerms = (search = ''): string[] =>
  normalizeSearchText(search)
    .split(/[\s#]+/)
    .filter(Boolean);

export const listFilterStatuses = (
  status: InvoiceFilter['status'],
): InvoiceStatus[] => {
  if (status === undefined) {
    return ['paid', 'due', 'failed'];
  }
  return status === 'unpaid' ? ['due', 'failed'] : [status];
};

export const matchesInvoiceFilter = (
  invoice: Invoice,
  {status, year, search}: InvoiceFilter,
): boolean =>
  listFilterStatuses(status).includes(invoice.status) &&
  (year === undefined || invoice.date.startsWith(String(year))) &&
  listSearchTerms(search).every(term =>
    buildSearchText(invoice).includes(term),
  );

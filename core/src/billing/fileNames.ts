import type {DateRange, Invoice} from './schemas';

export const buildInvoiceFileName = ({number, date}: Invoice): string =>
  `invoice-${number ?? date}.pdf`;

export const buildStatementFileName = (
  {from, to}: DateRange,
  extension: 'pdf' | 'csv',
): string => `statement-${from}-to-${to}.${extension}`;

import type {
  InvoiceStatus,
  StatementTotal,
} from '@chalkspot/core/billing/schemas';

const LABEL_BY_ENTRY_TYPE = {
  invoice: 'Invoice',
  payment: 'Payment',
  refund: 'Refund',
  walletPayment: 'Wallet payment',
  walletPurchase: 'Wallet purchase',
  walletRefund: 'Refund to wallet',
};

/** A row of the SQL function list_statement_entries. */
export interface StatementEntry extends StatementTotal {
  date: string;
  type: keyof typeof LABEL_BY_ENTRY_TYPE;
  number: string | null;
  description: string;
  /** The present status, for entries of type `invoice`. */
  status: InvoiceStatus | null;
}

export const describeEntryType = ({type, status}: StatementEntry): string =>
  status
    ? `${LABEL_BY_ENTRY_TYPE[type]} (${status})`
    : LABEL_BY_ENTRY_TYPE[type];

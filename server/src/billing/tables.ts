import type {OfficeInvoice} from '@chalkspot/core/billing/officeSchemas';
import type {
  Invoice,
  InvoiceStatus,
  WalletTxn,
} from '@chalkspot/core/billing/schemas';
import type {Generated, GeneratedAlways, JSONColumnType} from 'kysely';
import type {InstantColumn} from '../database/columns';

export interface BillingTables {
  paymentPages: {gymId: string; url: string | null; webhookSecret: string};
  invoices: {
    id: string;
    gymId: string;
    memberId: string;
    number: string | null;
    date: string;
    dueDate: string | null;
    description: string;
    searchText: string;
    amountMinor: number;
    currency: string;
    period: JSONColumnType<Invoice['period'], string | null, string | null>;
    lines: JSONColumnType<Invoice['lines']>;
    taxMinor: number | null;
    taxLabel: string | null;
    officeStatus: InvoiceStatus;
    officePaidOn: string | null;
    officePaymentMethod: string | null;
    officeFailureReason: string | null;
    officeRefund: JSONColumnType<
      OfficeInvoice['refund'],
      string | null,
      string | null
    >;
    walletPaidOn: string | null;
    status: GeneratedAlways<InvoiceStatus>;
  };
  invoicePdfs: {invoiceId: string; content: Buffer};
  walletTxns: {
    id: Generated<string>;
    sequenceNumber: Generated<number>;
    gymId: string;
    memberId: string;
    kind: WalletTxn['kind'];
    amountMinor: number;
    status: WalletTxn['status'];
    failureReason: WalletTxn['failureReason'];
    description: string | null;
    invoiceId: string | null;
    balanceAfterMinor: number | null;
    createdAt: InstantColumn;
    postedAt: InstantColumn;
    postedOn: string;
  };
}

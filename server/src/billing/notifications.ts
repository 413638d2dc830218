import {formatMoney} from '@chalkspot/core/billing/money';
import type {PaymentConfirmation} from '@chalkspot/core/billing/officeSchemas';
import type {Invoice, WalletTxn} from '@chalkspot/core/billing/schemas';
import {buildLink} from '@chalkspot/core/links';
import type {NewNotification} from '../notifications/notifications';

const TITLE_BY_INVOICE_STATUS = {
  due: 'New invoice',
  paid: 'Invoice paid',
  failed: 'Payment failed',
};

const buildPaymentNotification = (
  title: string,
  body: string,
  link = buildLink('wallet'),
): NewNotification => ({
  type: 'payment',
  urgency: 'normal',
  title,
  body,
  link,
});

export const buildInvoiceNotification = ({
  id,
  status,
  description,
  amountMinor,
  currency,
}: Invoice): NewNotification =>
  buildPaymentNotification(
    TITLE_BY_INVOICE_STATUS[status],
    `${description}, ${formatMoney(amountMinor, currency)}`,
    buildLink('invoices', id),
  );

export const buildTopUpNotification = ({
  status,
  amountMinor,
  currency,
}: PaymentConfirmation): NewNotification => {
  const amount = formatMoney(amountMinor, currency);
  return status === 'succeeded'
    ? buildPaymentNotification(
        'Top-up received',
        `${amount} was added to your wallet.`,
      )
    : buildPaymentNotification(
        'Top-up failed',
        `Your payment of ${amount} was declined. Nothing was charged.`,
      );
};

export const buildRefundNotification = (
  {amountMinor, description}: WalletTxn,
  currency: string,
): NewNotification =>
  buildPaymentNotification(
    'Refund to your wallet',
    `${description}, ${formatMoney(amountMinor, currency)}`,
  );

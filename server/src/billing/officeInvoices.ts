import {buildSearchText} from '@chalkspot/core/billing/invoices';
import type {OfficeInvoice} from '@chalkspot/core/billing/officeSchemas';
import type {Invoice} from '@chalkspot/core/billing/schemas';
import {type CalendarDate, countDaysBetween} from '@chalkspot/core/time';
import type {GymCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {HttpError} from '../http/errors';
import {notifyMembers, requestDeviceSync} from '../notifications/notifications';
import {getMember} from '../profile/members';
import {returnDuplicatePayment} from './invoicePayments';
import {findInvoice, getInvoice} from './invoices';
import {runWithWalletLock} from './ledger';
import {buildInvoiceNotification} from './notifications';

/** An invoice that is older than this when it first arrives is history. */
const MAX_NEW_INVOICE_AGE_DAYS = 7;

type OfficeFields = Omit<OfficeInvoice, 'notify'>;

/** Writes nothing if `invoiceId` belongs to another member. */
const upsertInvoice = async (
  transaction: Queryable,
  gymId: string,
  invoiceId: string,
  {
    status,
    paidOn,
    paymentMethod,
    failureReason,
    refund,
    period,
    lines,
    ...sharedColumns
  }: OfficeFields,
): Promise<void> => {
  const columns = {
    ...sharedColumns,
    searchText: buildSearchText(sharedColumns),
    period: period && JSON.stringify(period),
    lines: JSON.stringify(lines),
    officeStatus: status,
    officePaidOn: paidOn,
    officePaymentMethod: paymentMethod,
    officeFailureReason: failureReason,
    officeRefund: refund && JSON.stringify(refund),
  };
  await transaction
    .insertInto('invoices')
    .values({id: invoiceId, gymId, ...columns})
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(columns)
        .where('invoices.memberId', '=', columns.memberId),
    )
    .execute();
};

const reconcileWalletPayment = async (
  transaction: Queryable,
  caller: GymCaller,
  paidInvoice: Invoice,
  {status, paymentMethod, amountMinor, currency}: OfficeFields,
): Promise<void> => {
  if (status === 'paid' && paymentMethod?.toLowerCase() !== 'wallet') {
    await returnDuplicatePayment(transaction, caller, paidInvoice);
  } else if (
    amountMinor !== paidInvoice.amountMinor ||
    currency !== paidInvoice.currency
  ) {
    throw new HttpError(
      409,
      'paid_from_wallet',
      'The member has paid this invoice from the wallet, so its amount is fixed. Send a refund or another invoice for the difference.',
    );
  }
};

const assertRefundsCovered = (
  invoice: Invoice,
  {refund}: OfficeFields,
): void => {
  if (
    invoice.refundedMinor > invoice.amountMinor ||
    (refund && invoice.status !== 'paid')
  ) {
    throw new HttpError(
      409,
      'refund_too_large',
      'Refunds must not exceed what was paid for the invoice.',
    );
  }
};

const shouldNotify = (
  previous: Invoice | undefined,
  saved: Invoice,
  today: CalendarDate,
): boolean =>
  previous
    ? previous.status !== saved.status
    : countDaysBetween(saved.date, today) <= MAX_NEW_INVOICE_AGE_DAYS;

export const saveOfficeInvoice = async (
  db: Queryable,
  caller: GymCaller,
  invoiceId: string,
  {notify, ...fields}: OfficeInvoice,
): Promise<Invoice> => {
  const {id: memberId} = await getMember(db, caller.gymId, fields.memberId);
  return runWithWalletLock(db, memberId, async transaction => {
    const previous = await findInvoice(transaction, memberId, invoiceId);
    if (previous?.paidFromWallet) {
      await reconcileWalletPayment(transaction, caller, previous, fields);
    }
    await upsertInvoice(transaction, caller.gymId, invoiceId, fields);
    const saved = await getInvoice(transaction, memberId, invoiceId);
    assertRefundsCovered(saved, fields);
    if (notify && shouldNotify(previous, saved, caller.today)) {
      await notifyMembers(
        transaction,
        [memberId],
        buildInvoiceNotification(saved),
        caller.now,
      );
    } else {
      await requestDeviceSync(transaction, memberId);
    }
    return saved;
  });
};

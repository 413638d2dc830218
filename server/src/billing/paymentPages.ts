import type {PaymentPage} from '@chalkspot/core/billing/officeSchemas';
import type {Queryable} from '../database/connection';

export const findPaymentPageUrl = async (
  db: Queryable,
  gymId: string,
): Promise<string | null> => {
  const page = await db
    .selectFrom('paymentPages')
    .select('url')
    .where('gymId', '=', gymId)
    .executeTakeFirst();
  return page?.url ?? null;
};

export const savePaymentPage = async (
  db: Queryable,
  gymId: string,
  page: PaymentPage,
): Promise<void> => {
  await db
    .insertInto('paymentPages')
    .values({gymId, ...page})
    .onConflict(conflict => conflict.column('gymId').doUpdateSet(page))
    .execute();
};

export const disablePaymentPage = async (
  db: Queryable,
  gymId: string,
): Promise<void> => {
  await db
    .updateTable('paymentPages')
    .set({url: null})
    .where('gymId', '=', gymId)
    .execute();
};

import {randomUUID} from 'node:crypto';
import {enableTopUps, putInvoice, putWalletTxn} from '../../harness/billing';
import {type Demo, DEMO_LOGINS, type DemoArea} from '../demo';
import {
  buildDueFields,
  buildInvoice,
  type DemoInvoice,
  FAILED_FIELDS,
  GUEST_PASS,
  listDemoInvoices,
} from './invoices';
import {seedWalletHistory} from './wallet';

const {id: memberId, name: memberName} = DEMO_LOGINS.longStanding;

const seedBilling = async (demo: Demo): Promise<void> => {
  await enableTopUps(demo.office);
  const savedInvoices = await demo.context.database.db
    .selectFrom('invoices')
    .select('id')
    .execute();
  const savedIds = new Set(savedInvoices.map(invoice => invoice.id));
  const isFirstRun = savedIds.size === 0;
  // A later start adds only the membership invoices of the months since.
  const missingInvoices = listDemoInvoices(demo.getToday()).filter(
    invoice => isFirstRun || (invoice.period && !savedIds.has(invoice.id)),
  );
  for (const invoice of missingInvoices) {
    await putInvoice(demo.office, invoice.memberId, invoice);
  }
  if (isFirstRun) {
    await seedWalletHistory(demo);
  }
};

const sendGuestPassInvoice = async (
  {office, getToday}: Demo,
  changes: Partial<DemoInvoice>,
): Promise<string> => {
  const {number, status} = await putInvoice(
    office,
    memberId,
    buildInvoice(memberId, getToday(), [GUEST_PASS], {
      id: randomUUID(),
      ...changes,
    }),
  );
  return `Sent ${memberName} the ${status} invoice ${number}.`;
};

export const billingDemo: DemoArea = {
  seed: seedBilling,
  actions: [
    {
      label: 'Send Maya an invoice',
      run: demo => sendGuestPassInvoice(demo, buildDueFields(demo.getToday())),
    },
    {
      label: 'Fail a payment of Maya’s',
      run: demo => sendGuestPassInvoice(demo, FAILED_FIELDS),
    },
    {
      label: 'Charge Maya’s wallet',
      run: async ({office}: Demo): Promise<string> => {
        await putWalletTxn(office, memberId);
        return `Charged ${memberName} for a smoothie.`;
      },
    },
    {
      label: 'Refund to Maya’s wallet',
      run: async ({office}: Demo): Promise<string> => {
        await putWalletTxn(office, memberId, {kind: 'refund'});
        return `Refunded a smoothie to ${memberName}.`;
      },
    },
  ],
};

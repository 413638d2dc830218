import {sumLines} from '@chalkspot/core/billing/invoices';
import type {OfficeInvoiceInput} from '@chalkspot/core/billing/officeSchemas';
import type {InvoiceLine} from '@chalkspot/core/billing/schemas';
import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
} from '@chalkspot/core/time';
import {addMonths} from 'date-fns/addMonths';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {DEMO_GYM, DEMO_LOGINS, getDemoId} from '../demo';

const VAT_PERCENT = 9;
const CARD = 'Visa ending 4417';

export type DemoInvoice = OfficeInvoiceInput & {id: string};

const ALL_ACCESS = {description: 'All-Access Monthly', amountMinor: 4400};
const RIVERSIDE = {description: 'Riverside Monthly', amountMinor: 3500};
const TOWELS = {description: 'Towel service', amountMinor: 500};
const LOCKER = {description: 'Locker rental', amountMinor: 800};
const WORKSHOP = {description: 'Olympic lifting workshop', amountMinor: 6000};
const JOINING_FEE = {description: 'Joining fee', amountMinor: 2000};
const TRAINING = {description: 'Personal training', amountMinor: 4500};
export const GUEST_PASS = {description: 'Guest pass', amountMinor: 1200};

export const FAILED_FIELDS = {
  status: 'failed',
  failureReason: 'Your card has expired.',
} as const;

export const buildDueFields = (date: CalendarDate): Partial<DemoInvoice> => ({
  status: 'due',
  paymentMethod: null,
  dueDate: addCalendarDays(date, 14),
});

const getMonthStart = (date: CalendarDate, monthOffset: number): CalendarDate =>
  format(addMonths(parseISO(date), monthOffset), 'yyyy-MM-01');

/** Numbers rise through the year, with gaps for other members' invoices. */
const buildInvoiceNumber = (date: CalendarDate, id: string): string => {
  const year = date.slice(0, 4);
  const serialNumber =
    countDaysBetween(`${year}-01-01`, date) * 16 +
    parseInt(id.charAt(0), 16) +
    1;
  return `INV-${year}-${String(serialNumber).padStart(4, '0')}`;
};

/** Returns an invoice that was paid by card on its date, unless `changes` say otherwise. */
export const buildInvoice = (
  memberId: string,
  date: CalendarDate,
  lines: [InvoiceLine, ...InvoiceLine[]],
  changes: Partial<DemoInvoice> = {},
): DemoInvoice => {
  const [{description}] = lines;
  const id =
    changes.id ?? getDemoId(`invoice:${memberId}:${date}:${description}`);
  const amountMinor = sumLines(lines);
  return {
    id,
    memberId,
    date,
    description,
    lines,
    amountMinor,
    number: buildInvoiceNumber(date, id),
    currency: DEMO_GYM.currency,
    taxMinor: Math.round((amountMinor * VAT_PERCENT) / (100 + VAT_PERCENT)),
    taxLabel: `VAT ${VAT_PERCENT}%`,
    status: 'paid',
    paidOn: date,
    paymentMethod: CARD,
    ...changes,
  };
};

/** Lists `monthCount` membership invoices, back from the month of `lastDate`. `changes` is keyed by months ago. */
const listMonthlyInvoices = (
  memberId: string,
  lastDate: CalendarDate,
  monthCount: number,
  changes: Record<number, Partial<DemoInvoice>> = {},
): DemoInvoice[] =>
  Array.from({length: monthCount}, (_value, monthsAgo) => {
    const startDate = getMonthStart(lastDate, -monthsAgo);
    const endDate = addCalendarDays(getMonthStart(startDate, 1), -1);
    return buildInvoice(memberId, startDate, [ALL_ACCESS, TOWELS], {
      period: {startDate, endDate},
      ...changes[monthsAgo],
    });
  });

const listLongStandingInvoices = (today: CalendarDate): DemoInvoice[] => {
  const {id} = DEMO_LOGINS.longStanding;
  const getPastDate = (daysAgo: number): CalendarDate =>
    addCalendarDays(today, -daysAgo);
  return [
    ...listMonthlyInvoices(id, today, 25, {
      0: FAILED_FIELDS,
      2: {
        refund: {
          date: getMonthStart(today, -1),
          amountMinor: 1000,
          reason: 'Pool closed for a week',
        },
      },
    }),
    ...[27, 118, 209, 300, 391, 482].map(daysAgo =>
      buildInvoice(id, getPastDate(daysAgo), [LOCKER]),
    ),
    ...[52, 143, 260, 445].map(daysAgo =>
      buildInvoice(id, getPastDate(daysAgo), [TRAINING], {
        paidOn: getPastDate(daysAgo - 3),
        paymentMethod: 'Bank transfer',
      }),
    ),
    buildInvoice(id, getPastDate(96), [WORKSHOP], {
      refund: {
        date: getPastDate(88),
        amountMinor: WORKSHOP.amountMinor,
        reason: 'Workshop cancelled',
      },
    }),
    buildInvoice(
      id,
      getPastDate(3),
      [TRAINING],
      buildDueFields(getPastDate(3)),
    ),
  ];
};

export const listDemoInvoices = (today: CalendarDate): DemoInvoice[] => [
  ...listLongStandingInvoices(today),
  ...listMonthlyInvoices(DEMO_LOGINS.frozen.id, today, 4),
  ...listMonthlyInvoices(
    DEMO_LOGINS.expired.id,
    addCalendarDays(today, -40),
    6,
    {0: FAILED_FIELDS},
  ),
  buildInvoice(DEMO_LOGINS.newcomer.id, addCalendarDays(today, -2), [
    RIVERSIDE,
    JOINING_FEE,
  ]),
];

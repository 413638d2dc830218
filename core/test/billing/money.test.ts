import fc from 'fast-check';
import {expect, test} from 'vitest';
import {formatPeriod} from '../../src/billing/invoices';
import {formatDecimal, formatMoney} from '../../src/billing/money';
import {parseAmount} from '../../src/billing/parseAmount';
import {createTopUpFormSchema} from '../../src/billing/topUps';

const parseTopUp = (amount, currency) =>
  createTopUpFormSchema(currency).safeParse({amount});

test.each([
  ['19.99', 'EUR', 1999],
  ['19,99', 'EUR', 1999],
  ['€ 19.99', 'EUR', 1999],
  [' 19,99\u00a0€ ', 'EUR', 1999],
  ['20 eur', 'EUR', 2000],
  ['20,-', 'EUR', 2000],
  ['20.', 'EUR', 2000],
  ['8.2', 'EUR', 820],
  ['1', 'EUR', 100],
  ['1,000', 'EUR', 100_000],
  ['1.000', 'EUR', 100_000],
  ['1 000', 'EUR', 100_000],
  ['1.000,00', 'EUR', 100_000],
  ["CHF 1'000.00", 'CHF', 100_000],
  ['$20', 'CAD', 2000],
  ['100', 'JPY', 100],
  ['￥１，０００', 'JPY', 1000],
  ['1.250', 'KWD', 1250],
  ['1,250', 'KWD', 1250],
  ['١٢٫٥', 'KWD', 12_500],
])('reads a top-up typed as "%s" in %s', (text, currency, amountMinor) => {
  expect(parseTopUp(text, currency).data).toEqual({amountMinor});
});

test.each([
  ['0.99', 'EUR', 'from €1 to €1,000'],
  ['1000.01', 'EUR', 'from €1 to €1,000'],
  ['1001', 'JPY', 'from ¥1 to ¥1,000'],
  ['5.1234', 'EUR', 'at most 2 decimals'],
  ['100.5', 'JPY', 'without decimals'],
  ['1,000', 'KWD', 'thousands or decimals'],
  ...['', '.', '-5', '1e2', '1 0', '1.000.00', '$20'].map(text => [
    text,
    'EUR',
    'an amount in EUR',
  ]),
])('refuses a top-up typed as "%s" in %s', (text, currency, message) => {
  expect(parseTopUp(text, currency).error.issues[0].message).toContain(message);
});

test('reads back every amount that it formats', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 1e9}),
      fc.constantFrom('EUR', 'JPY', 'KWD', 'CHF', 'BRL', 'HUF', 'XOF'),
      fc.constantFrom(formatMoney, formatDecimal),
      (amountMinor, currency, format) => {
        expect(parseAmount(format(amountMinor, currency), currency)).toEqual({
          amountMinor,
        });
      },
    ),
    {seed: 1, numRuns: 1000},
  );
});

test.each([
  [1935, 'JPY', '¥1,935'],
  [-550, 'EUR', '−€5.50'],
  [1250, 'KWD', 'KWD\u00a01.250'],
  [150_050, 'HUF', 'HUF\u00a01,500.50'],
])(
  'formats %i %s with its ISO 4217 exponent',
  (amountMinor, currency, expected) => {
    expect(formatMoney(amountMinor, currency)).toBe(expected);
  },
);

test.each([
  ['2026-12-01', '2026-12-01', '1 Dec 2026'],
  ['2026-12-01', '2026-12-31', '1–31 Dec 2026'],
  ['2026-11-15', '2026-12-14', '15 Nov – 14 Dec 2026'],
  ['2026-12-15', '2027-12-14', '15 Dec 2026 – 14 Dec 2027'],
])('formats the period %s to %s', (startDate, endDate, expected) => {
  expect(formatPeriod(startDate, endDate)).toBe(expected);
});

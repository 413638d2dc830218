export interface Money {
  amountMinor: number;
  currency: string;
}

const DEFAULT_EXPONENT = 2;

/** ISO 4217 exponents. Intl's digits are display preferences that vary between CLDR versions. */
const CURRENCIES_BY_EXPONENT = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};

const EXPONENT_BY_CURRENCY = new Map(
  Object.entries(CURRENCIES_BY_EXPONENT).flatMap(([exponent, currencies]) =>
    currencies
      .split(' ')
      .map(currency => [currency, Number(exponent)] as const),
  ),
);

export const getCurrencyExponent = (currency: string): number =>
  EXPONENT_BY_CURRENCY.get(currency) ?? DEFAULT_EXPONENT;

/** Converts a whole number of currency units. */
export const convertToMinor = (unitCount: number, currency: string): number =>
  unitCount * 10 ** getCurrencyExponent(currency);

/** Constructing a polyfilled formatter is too slow to repeat for each list row. */
const formatters = new Map<string, Intl.NumberFormat>();

const getFormatter = (
  currency: string,
  fractionDigits: number,
): Intl.NumberFormat => {
  const key = `${currency}:${fractionDigits}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  formatters.set(key, formatter);
  return formatter;
};

/** Returns text such as `€1,234.50` or `−€5.50`. */
export const formatMoney = (amountMinor: number, currency: string): string => {
  const exponent = getCurrencyExponent(currency);
  const magnitude = getFormatter(currency, exponent).format(
    Math.abs(amountMinor) / 10 ** exponent,
  );
  return amountMinor < 0 ? `−${magnitude}` : magnitude;
};

/** Formats a whole number of currency units, such as `€20`. */
export const formatWholeUnits = (unitCount: number, currency: string): string =>
  getFormatter(currency, 0).format(unitCount);

/** Lists one total for each currency, such as `€49.00 + ¥1,935`. */
export const formatTotals = (totals: readonly Money[]): string =>
  totals
    .map(total => formatMoney(total.amountMinor, total.currency))
    .join(' + ');

/** Returns a number without symbol or grouping, such as `-1234.50`. */
export const formatDecimal = (
  amountMinor: number,
  currency: string,
): string => {
  const exponent = getCurrencyExponent(currency);
  return (amountMinor / 10 ** exponent).toFixed(exponent);
};

import {formatWholeUnits, getCurrencyExponent} from './money';

export type AmountProblem = 'notAnAmount' | 'tooManyDecimals' | 'ambiguous';

type ParsedAmount = {amountMinor: number} | {problem: AmountProblem};

const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
/** The decimal separator must differ from the group separator. */
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
/** The code points of zero on Arabic, Persian, Devanagari and Bengali keypads. */
const NATIVE_ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

const convertToAsciiDigit = (character: string): string => {
  const digit = NATIVE_ZERO_CODE_POINTS.map(
    zero => character.charCodeAt(0) - zero,
  ).find(offset => offset >= 0 && offset <= 9);
  return digit === undefined ? character : String(digit);
};

/** Removes the code or symbol of `currency` from either end. Those of other currencies stay. */
const removeCurrencyMark = (text: string, currency: string): string => {
  const symbol = formatWholeUnits(0, currency)
    .normalize('NFKC')
    .toUpperCase()
    .replace('0', '')
    .trim();
  // Canadians type $ for the currency that Intl writes as CA$.
  const localSymbol = symbol.replace(/^[A-Z]+/, '') || symbol;
  const mark = [currency, symbol, localSymbol].find(
    candidate => text.startsWith(candidate) || text.endsWith(candidate),
  );
  return mark ? text.replace(mark, '').trim() : text;
};

const normalizeAmountText = (text: string, currency: string): string =>
  removeCurrencyMark(text.normalize('NFKC').trim().toUpperCase(), currency)
    .replace(/\D/g, convertToAsciiDigit)
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ' ')
    .replace(/[.,][-–]$/, '');

/** Joins the digits as text, so no float is involved. */
const joinDigits = (
  exponent: number,
  whole = '',
  fraction = '',
): ParsedAmount => {
  const decimals = fraction.replace(/0+$/, '');
  return decimals.length > exponent
    ? {problem: 'tooManyDecimals'}
    : {
        amountMinor: Number(
          whole.replace(/\D/g, '') + decimals.padEnd(exponent, '0'),
        ),
      };
};

/** Reads an amount as people type it, with either decimal separator. */
export const parseAmount = (text: string, currency: string): ParsedAmount => {
  const exponent = getCurrencyExponent(currency);
  const numberText = normalizeAmountText(text, currency);
  const ungrouped = UNGROUPED_NUMBER.exec(numberText);
  const grouped = GROUPED_NUMBER.exec(numberText);
  // Text such as 1,000 matches both. Its last digits are decimals only if the currency has three.
  if (grouped && (!ungrouped || exponent < 3)) {
    return joinDigits(exponent, grouped[1], grouped[3]);
  }
  if (grouped && numberText.endsWith(',000')) {
    return {problem: 'ambiguous'};
  }
  return ungrouped && /\d/.test(numberText)
    ? joinDigits(exponent, ungrouped[1], ungrouped[2])
    : {problem: 'notAnAmount'};
};

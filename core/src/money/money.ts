import { memoize } from 'es-toolkit';

/** The largest accepted amount, in minor units. */
const MAX_AMOUNT = 99_999_999_999;
/** Plain digits, or digit groups with one kind of separator. */
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}([.,])(\d{2,3}\2)*\d{3})$/;

export const getFractionDigits = memoize(
  (currency: string): number =>
    new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits ?? 2,
);

/**
 * Parses an amount such as "50", "49,50" or "$1,200.50" into minor units.
 * Returns `undefined` if `text` is not a non-negative amount.
 */
export function parseMoney(text: string, currency: string): number | undefined {
  const fractionDigits = getFractionDigits(currency);
  const number = text.replace(/^[^\d.,(-]+|[^\d.,)-]+$|[\s'’]/g, '');
  if (!/\d/.test(number) || /[^\d.,]/.test(number)) return undefined;

  const groups = number.split(/[.,]/);
  const lastGroup = groups.at(-1) ?? '';
  const hasFraction = groups.length > 1 && lastGroup.length <= Math.max(fractionDigits, 2);
  const integerPart = hasFraction ? number.slice(0, -lastGroup.length - 1) : number;
  if (!INTEGER_PATTERN.test(integerPart)) return undefined;

  const decimal = `0${integerPart.replace(/[.,]/g, '')}.${hasFraction ? lastGroup : ''}0`;
  const amount = Math.round(Number(decimal) * 10 ** fractionDigits);
  return amount <= MAX_AMOUNT ? amount : undefined;
}

/** Formats minor units for a text input, without a symbol or grouping. `null` gives "". */
export function formatMoneyInput(amount: number | null, currency: string): string {
  if (amount === null) return '';
  const fractionDigits = getFractionDigits(currency);
  const major = amount / 10 ** fractionDigits;
  return major.toFixed(Number.isInteger(major) ? 0 : fractionDigits);
}

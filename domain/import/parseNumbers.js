// "1,250" is a thousand and a quarter in one locale, and one and a quarter in another.
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED_NUMBER = /^([+-]?\d{1,3})((?:([.,'\s])\d{3})+)(?:[.,](\d+))?$/;

/** Returns the decimal separator that the unambiguous numbers in `texts` agree on, or null. */
export function detectDecimalSeparator(texts) {
  const separators = new Set();
  for (const text of texts) {
    if (PLAIN_NUMBER.test(text) && !AMBIGUOUS_NUMBER.test(text)) {
      if (text.includes(',')) separators.add(',');
      if (text.includes('.')) separators.add('.');
    }
  }
  return separators.size === 1 ? [...separators][0] : null;
}

/**
 * Returns the value of `text`: null if it is blank, NaN if it is unreadable. Without a
 * `decimalSeparator`, "1.250" is read as the exporting apps write it and "1,250" is unreadable.
 */
export function parseNumber(text, decimalSeparator) {
  if (text === '') return null;
  const ambiguousSeparator = AMBIGUOUS_NUMBER.exec(text)?.[1];
  if (ambiguousSeparator === ',' && decimalSeparator === null) return NaN;
  const isGrouped = ambiguousSeparator && ambiguousSeparator !== (decimalSeparator ?? '.');
  if (!isGrouped && PLAIN_NUMBER.test(text)) return Number(text.replace(',', '.'));

  const match = GROUPED_NUMBER.exec(text);
  if (!match) return NaN;
  const [, leadingDigits, groups, , fraction = '0'] = match;
  return Number(`${leadingDigits}${groups.replace(/\D/g, '')}.${fraction}`);
}

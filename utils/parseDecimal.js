// Three decimals are rejected, because "1,500" could mean 1500 or 1.5.
const DECIMAL_PATTERN = /^(\d+[.,]?\d{0,2}|[.,]\d{1,2})$/;

/** Reads typed `text` with a decimal point or comma. Returns null if it is blank or no number. */
export function parseDecimal(text) {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

/** Replaces the spaces in `text` with no-break spaces. */
export function preventLineBreaks(text) {
  return text.replaceAll(' ', '\u00A0');
}

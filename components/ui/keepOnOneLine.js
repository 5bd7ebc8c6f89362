/** Replaces the spaces in `text` with non-breaking ones, so that a line wraps before it. */
export function keepOnOneLine(text) {
  return text.replace(/ /g, '\u00a0');
}

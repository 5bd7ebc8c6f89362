/**
 * Matches a cell that a spreadsheet would evaluate; the export puts an apostrophe before it. It
 * also matches such a cell behind apostrophes, so that `unescapeFormula` is an exact inverse.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell) {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

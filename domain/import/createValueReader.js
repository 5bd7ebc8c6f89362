import { ImportError } from './ImportError';
import { UNITS_BY_NAME, WARMUP_SET_TYPES } from './layouts';
import { detectDateOrder, parseDate } from './parseDates';
import { detectDecimalSeparator, parseNumber } from './parseNumbers';
import { toLookupKey } from './nameKeys';

/** A log repeats few distinct dates, numbers and names, so each text is parsed once. */
export function memoizeByText(parseText) {
  const values = new Map();
  return (text) => {
    let value = values.get(text);
    if (value === undefined) {
      value = parseText(text);
      values.set(text, value);
    }
    return value;
  };
}

function collectTexts(rows) {
  const texts = { dates: new Set(), weights: new Set(), units: new Set() };
  for (const row of rows) {
    if (row.isMalformed) continue;
    texts.dates.add(row.date);
    texts.weights.add(row.weight);
    texts.units.add(row.unit);
  }
  return texts;
}

function chooseDateOrder(dateTexts, requestedOrder) {
  const { dateOrder, ambiguousText } = detectDateOrder(dateTexts);
  if (ambiguousText && !requestedOrder) {
    const message = `The date "${ambiguousText}" can be day-first or month-first; pass dateOrder`;
    throw new ImportError('ambiguousDates', message, { example: ambiguousText });
  }
  return dateOrder ?? requestedOrder;
}

/** Returns the unit of a row that names none, or null if the file uses both. */
function chooseDefaultUnit(rows, fileUnits, requestedUnit) {
  if (fileUnits.size > 0) return fileUnits.size === 1 ? [...fileUnits][0] : null;
  if (requestedUnit) return requestedUnit;
  const row = rows.findLast(
    ({ isMalformed, weight }) => !isMalformed && parseNumber(weight, null) > 0,
  );
  const example = row && { exerciseName: row.exerciseName, weight: parseNumber(row.weight, null) };
  throw new ImportError('unitRequired', 'The file names no unit; pass unit', { example });
}

/** Returns the parsers for the values of `rows`, with the conventions that all the rows imply. */
export function createValueReader({ layout, rows }, options) {
  const texts = collectTexts(rows);
  const dateOrder = chooseDateOrder(texts.dates, options.dateOrder);
  const decimalSeparator = detectDecimalSeparator(texts.weights);
  const findUnit = (text) => UNITS_BY_NAME.get(toLookupKey(text)) ?? null;
  const fileUnits = new Set([...texts.units].map(findUnit).filter(Boolean));
  const defaultUnit =
    texts.weights.size > 0 ? chooseDefaultUnit(rows, fileUnits, options.unit) : null;

  function readWeight(text) {
    const weight = parseNumber(text.normalize('NFKC'), decimalSeparator);
    // Strong converts between units without rounding: 50 lb is written as 22.679618500000003.
    return weight === null || layout.isVerbatim ? weight : Math.round(weight * 100) / 100;
  }

  return {
    isUnitAssumed: fileUnits.size === 0,
    readDate: memoizeByText((text) => parseDate(text.normalize('NFKC'), dateOrder)),
    readReps: memoizeByText((text) => parseNumber(text.normalize('NFKC'), decimalSeparator)),
    readWeight: memoizeByText(readWeight),
    readUnit: memoizeByText((text) => (text === '' ? defaultUnit : findUnit(text))),
    readIsWarmup: memoizeByText((text) => WARMUP_SET_TYPES.includes(toLookupKey(text))),
  };
}

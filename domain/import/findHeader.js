import { ImportError } from './ImportError';
import { LAYOUTS, UNITS_BY_NAME } from './layouts';
import { toLookupKey } from './nameKeys';
import { parseCsvLine } from './readCsvRows';

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCHED_LENGTH = 16_384;
const SEARCHED_LINE_COUNT = 30;
const MIN_MATCHED_FIELD_COUNT = 4;

/** Splits the folded header "weight kg" into `{ name: 'weight', unit: 'kg' }`. */
function splitUnit(header) {
  const words = header.split(' ');
  const unit = UNITS_BY_NAME.get(words[words.length - 1]);
  if (!unit) return { name: header, unit: null };
  return { name: words.slice(0, -1).join(' ') || 'weight', unit };
}

function matchByName(layout, headers) {
  const indexes = {};
  const weightColumns = [];
  headers.forEach((header, index) => {
    const { name, unit } = splitUnit(header);
    const field = Object.keys(layout.columns).find((key) => layout.columns[key].includes(name));
    if (field) indexes[field] ??= index;
    if (field === 'weight') weightColumns.push({ index, unit });
  });
  const isMatch = countFields({ indexes }) >= MIN_MATCHED_FIELD_COUNT;
  return isMatch ? { layout, indexes, weightColumns } : null;
}

function matchByPosition(layout, headers, firstRowCells) {
  const indexes = layout.translatedHeader?.indexesByColumnCount[headers.length];
  const isDataRow = /^\d/.test(headers[0]);
  if (!indexes || isDataRow) return null;
  const isMatch = Object.entries(layout.translatedHeader.patterns).every(([field, pattern]) =>
    pattern.test(firstRowCells[indexes[field]]?.trim() ?? ''),
  );
  const weightColumns = [{ index: indexes.weight, unit: splitUnit(headers[indexes.weight]).unit }];
  return isMatch ? { layout, indexes, weightColumns } : null;
}

function countFields({ indexes }) {
  return Object.keys(indexes).length;
}

function listMissingFields({ layout, indexes }) {
  return layout.requiredFields.filter((field) => !(field in indexes));
}

/** Returns every reading of `line` as a header: one for each delimiter and layout that fit. */
function matchLine(line, nextLine) {
  return DELIMITERS.filter((delimiter) => line.includes(delimiter)).flatMap((delimiter) => {
    const headers = parseCsvLine(line, delimiter).map(toLookupKey);
    const firstRowCells = parseCsvLine(nextLine, delimiter);
    return [
      ...LAYOUTS.map((layout) => matchByName(layout, headers)),
      ...LAYOUTS.map((layout) => matchByPosition(layout, headers, firstRowCells)),
    ]
      .filter(Boolean)
      .map((match) => ({ ...match, delimiter, columnCount: headers.length }));
  });
}

/**
 * Finds the header among the first lines of `text`, whose line ending must be LF. Returns
 * `{ layout, indexes, weightColumns, delimiter, columnCount, rowNumber, endOffset }`.
 */
export function findHeader(text) {
  const lines = text.slice(0, SEARCHED_LENGTH).split('\n', SEARCHED_LINE_COUNT);
  let endOffset = 0;
  for (const [index, line] of lines.entries()) {
    endOffset += line.length + 1;
    const nextLine = lines.slice(index + 1).find((candidate) => /\d/.test(candidate)) ?? '';
    const matches = matchLine(line, nextLine);
    const match = matches.find((candidate) => listMissingFields(candidate).length === 0);
    if (match) return { ...match, rowNumber: index + 1, endOffset };
    if (matches.length > 0) {
      const [closest] = matches.sort((first, second) => countFields(second) - countFields(first));
      const details = { app: closest.layout.app, fields: listMissingFields(closest) };
      const message = `The ${details.app} header has no column for: ${details.fields.join(', ')}`;
      throw new ImportError('missingColumns', message, details);
    }
  }
  throw new ImportError(
    'notWorkoutFile',
    `No Strong, Hevy, FitNotes or Repcall header in the first ${SEARCHED_LINE_COUNT} lines`,
  );
}

import { unescapeFormula } from '../export/formulaEscaping';
import { ImportError } from './ImportError';
import { findHeader } from './findHeader';
import { assertFileSize } from './importLimits';
import { readCsvRows } from './readCsvRows';

// Text decoded as UTF-8 from UTF-16 has a NUL beside every ASCII character.
const UTF16_TEXT = /^[^]{0,3}([ -~]\0){4}/;

const VALUE_FIELDS = ['date', 'exercise', 'weight', 'reps', 'unit'];
const WEIGHT_WITH_UNIT = /^(.*\d)\s*(kgs?|lbs?)$/i;
const DIGIT = /[\d\u0660-\u0669\uff10-\uff19]/;
const NUMBER_OR_TIME = /^[\d.,:]+$/;
const ZERO_OR_BLANK = /^[0.,]*$/;
// Set orders are numbers or single letters; "Rest Timer" and "Note" are translated with the app.
const ANNOTATION_LABEL = /^\D{2,}$/;

function normalizeText(text) {
  assertFileSize(text.length);
  if (UTF16_TEXT.test(text)) {
    throw new ImportError('unsupportedEncoding', 'The file is encoded as UTF-16, not UTF-8');
  }
  // Papa drops a byte-order mark that starts a chunk, which would shift its offsets.
  const body = text.split('\ufeff').join('');
  return body.includes('\r') ? body.replace(/\r\n?/g, '\n') : body;
}

function getCell(cells, index) {
  return cells[index]?.trim() ?? '';
}

/**
 * FitNotes for iOS fills a column for each unit. The one that the lifter typed has fewer decimals.
 */
function chooseWeightColumn(cells, weightColumns) {
  if (weightColumns.length === 1) return weightColumns[0];
  const isRound = ({ index }) => /^\d+([.,](0*|50*|[27]50*))?$/.test(getCell(cells, index));
  const isFilled = ({ index }) => getCell(cells, index) !== '';
  return weightColumns.find(isRound) ?? weightColumns.find(isFilled) ?? weightColumns[0];
}

/** Returns a function that tells whether the values of a row may be cut off or in the wrong column. */
function createMalformedCheck({ indexes, columnCount }) {
  const lastIndex = Math.max(...VALUE_FIELDS.map((field) => indexes[field] ?? 0));
  const noteIndexes = [indexes.setNote, indexes.note].filter((index) => index > lastIndex);

  /** Had an earlier cell been split, the first note would hold the number before it. */
  function hasTextInFirstNote(cells) {
    const firstNote = noteIndexes.map((index) => getCell(cells, index)).find(Boolean);
    return firstNote !== undefined && !NUMBER_OR_TIME.test(firstNote);
  }

  return (cells) => {
    if (cells.length === columnCount) return false;
    // An unquoted delimiter shifts the later cells right, which is harmless after the values.
    if (cells.length > columnCount) return !hasTextInFirstNote(cells);
    // A row may omit its trailing cells, but an unbalanced quote shifts the later values left.
    const valueCells = cells.slice(0, lastIndex + 1);
    return cells.length === valueCells.length || valueCells.some((cell) => cell.includes('"'));
  };
}

function createRowReader(header) {
  const { layout, indexes, weightColumns } = header;
  const isMalformed = createMalformedCheck(header);

  return (cells, rowNumber) => {
    const weightColumn = chooseWeightColumn(cells, weightColumns);
    const exerciseName = getCell(cells, indexes.exercise);
    const weightText = getCell(cells, weightColumn.index);
    const [, weight = weightText, weightUnit] = WEIGHT_WITH_UNIT.exec(weightText) ?? [];
    return {
      rowNumber,
      isMalformed: isMalformed(cells),
      exerciseName: layout.isVerbatim ? unescapeFormula(exerciseName) : exerciseName,
      date: getCell(cells, indexes.date),
      endDate: getCell(cells, indexes.endDate),
      duration: getCell(cells, indexes.duration),
      category: getCell(cells, indexes.category),
      setType: getCell(cells, indexes.setType),
      weight,
      unit: weightUnit ?? (getCell(cells, indexes.unit) || (weightColumn.unit ?? '')),
      reps: getCell(cells, indexes.reps),
      note: getCell(cells, indexes.note),
    };
  };
}

function describesSet(row, cells, layout) {
  if (!DIGIT.test(row.date)) return cells.some((cell) => DIGIT.test(cell));
  const isAnnotation =
    layout.hasAnnotationRows &&
    !row.isMalformed &&
    ZERO_OR_BLANK.test(row.reps) &&
    ANNOTATION_LABEL.test(row.setType);
  return !isAnnotation;
}

/**
 * Reads the rows of an export as text fields, without interpreting them. Blank rows, repeated
 * headers, and Strong's rest timer and note rows describe no set and are not returned.
 * Resolves to `{ layout, rows, notesByDate }`.
 */
export async function readWorkoutFile(fileText, onProgress) {
  const text = normalizeText(fileText);
  const header = findHeader(text);
  const { layout } = header;
  const readRow = createRowReader(header);
  const rows = [];
  const notesByDate = new Map();
  let rowNumber = header.rowNumber;

  function onRow(cells) {
    rowNumber += 1;
    const row = readRow(cells, rowNumber);
    if (row.note !== '' && !row.isMalformed) notesByDate.set(row.date, row.note);
    if (describesSet(row, cells, layout)) rows.push(row);
  }

  await readCsvRows(text, header, { onRow, onProgress });
  return { layout, rows, notesByDate };
}

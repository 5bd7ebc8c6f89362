import Papa from 'papaparse';

import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

const CHUNK_LENGTH = 65_536;
const MIN_CELLS_PER_ROW = 6;
const DATE = /\d+[-/.]\d+[-/.]\d+|\d{4}/;

// Without `newline`, Papa guesses it with a regular expression that takes minutes on Hermes.
const NEWLINE = '\n';

export function parseCsvLine(line, delimiter) {
  return Papa.parse(line, { delimiter, newline: NEWLINE }).data[0] ?? [];
}

/** Tells whether an unbalanced quote made a multi-line row swallow the following lines. */
function hasRunawayQuote({ data: cells, errors }, { delimiter, columnCount }) {
  if (errors.length > 0 || cells.length > columnCount) return true;
  // A second stray quote, some rows later, balances the first.
  const isRow = (line) => DATE.test(line) && line.split(delimiter).length >= MIN_CELLS_PER_ROW;
  return cells.some((cell) => cell.split(NEWLINE).slice(1).some(isRow));
}

/**
 * Calls `onRow` for the complete rows of `chunk` and returns the length that they cover. Stops
 * before a row in which an unbalanced quote swallowed the following lines.
 */
function readChunk(chunk, header, onRow) {
  let readLength = 0;
  Papa.parse(chunk, {
    delimiter: header.delimiter,
    newline: NEWLINE,
    step: (result, parser) => {
      const { cursor } = result.meta;
      const isTruncated = cursor >= chunk.length;
      const isMultiline = chunk.indexOf(NEWLINE, readLength) < cursor - 1;
      if (isTruncated || (isMultiline && hasRunawayQuote(result, header))) {
        parser.abort();
        return;
      }
      readLength = cursor;
      onRow(result.data);
    },
  });
  return readLength;
}

/** Calls `onRow(cells)` for each row of `text` below `header`, yielding between chunks. */
export async function readCsvRows(text, header, { onRow, onProgress }) {
  let offset = header.endOffset;
  let lastYieldOffset = offset;
  while (offset < text.length) {
    // The padding makes the file's last row end before the chunk does, like any complete row.
    const isLastChunk = offset + CHUNK_LENGTH >= text.length;
    const chunk = text.slice(offset, offset + CHUNK_LENGTH) + (isLastChunk ? '\n ' : '');
    const readLength = readChunk(chunk, header, onRow);
    if (readLength > 0) {
      offset += readLength;
    } else {
      const newlineOffset = text.indexOf(NEWLINE, offset);
      const lineEndOffset = newlineOffset === -1 ? text.length : newlineOffset;
      onRow(parseCsvLine(text.slice(offset, lineEndOffset), header.delimiter));
      offset = lineEndOffset + 1;
    }
    if (offset < text.length && offset - lastYieldOffset >= CHUNK_LENGTH / 2) {
      lastYieldOffset = offset;
      onProgress(offset / text.length);
      await yieldToEventLoop();
    }
  }
}

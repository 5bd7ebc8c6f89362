import fc from 'fast-check';
import Papa from 'papaparse';

import { STRONG_HEADER, createStrongFile, parseText } from '../../test/support/importFiles';

const ROWS = [
  STRONG_HEADER.split(','),
  [
    '2026-03-02 17:05:00',
    'Push; heavy',
    '1h',
    'Bench Press (Barbell)',
    'W',
    '62.5',
    '10',
    '0',
    '0',
    '',
    '',
    '',
  ],
  [
    '2026-03-14 07:10:00',
    'Legs, light',
    '1h',
    'Squat (Barbell)',
    '1',
    '1025',
    '5',
    '0',
    '0',
    '',
    '',
    '',
  ],
];
const ORIGINAL_TEXT = Papa.unparse(ROWS, { newline: '\n' });

function replaceDates(firstDate, secondDate) {
  return ORIGINAL_TEXT.replace(ROWS[1][0], `"${firstDate}"`).replace(ROWS[2][0], `"${secondDate}"`);
}

const withSemicolons = Papa.unparse(ROWS, { delimiter: ';' });

test.each([
  ['semicolons', withSemicolons],
  ['tabs', Papa.unparse(ROWS, { delimiter: '\t' })],
  ['decimal commas', withSemicolons.replace('62.5', '62,5')],
  ['grouped thousands', ORIGINAL_TEXT.replace('1025', '"1,025"')],
  [
    'decimal commas and grouped thousands',
    withSemicolons.replace('62.5', '62,5').replace('1025', '1.025'),
  ],
  ['units in the cells', ORIGINAL_TEXT.replace('62.5', '62.5 lb')],
  ['a byte-order mark', `\ufeff${Papa.unparse(ROWS, { quotes: true })}`],
  ['CR line endings', ORIGINAL_TEXT.replaceAll('\n', '\r')],
  ['mixed line endings', ORIGINAL_TEXT.replace('\n', '\r\n')],
  ['blank rows', ORIGINAL_TEXT.replaceAll('\n', '\n\n,,,,,,,,,,,\n')],
  ['title rows', `sep=,\nMy log 2026,,,\n\n${ORIGINAL_TEXT}`],
  ['a repeated header', `${ORIGINAL_TEXT}\n${STRONG_HEADER}`],
  ['upper case', ORIGINAL_TEXT.toUpperCase()],
  ['reversed columns', Papa.unparse(ROWS.map((row) => [...row].reverse()))],
  ['month-first dates', replaceDates('3/2/26 5:05 PM', '3/14/26 7:10 AM')],
  ['day-first dates', replaceDates('02/03/2026 17:05', '14/03/2026 07:10')],
  ['dotted dates', replaceDates('02.03.2026 17:05', '14.03.2026 07:10')],
])('a file saved with %s gives the same records', async (_, text) => {
  const { workouts, sets } = await parseText(ORIGINAL_TEXT);

  expect(await parseText(text)).toMatchObject({ workouts, sets, skippedRows: [] });
});

test('dates that can be read both ways are refused with an example', async () => {
  await expect(parseText(replaceDates('3/2/2026', '3/4/2026'))).rejects.toMatchObject({
    code: 'ambiguousDates',
    details: { example: '3/2/2026' },
  });
});

test('dateOrder settles dates that can be read both ways', async () => {
  const { workouts } = await parseText(replaceDates('3/2/2026', '3/4/2026'), {
    dateOrder: 'dayFirst',
  });

  expect(workouts[0].localStartTime).toBe('2026-02-03 00:00');
});

test('a number that can be read both ways is listed', async () => {
  const { skipReasons } = await parseText(createStrongFile({ weight: '"1,025"' }));

  expect(skipReasons).toEqual(['malformed']);
});

describe('a file of many chunks', () => {
  const rows = Array.from({ length: 4000 }, (_, index) => ({
    date: `2026-03-${10 + (index % 10)} 17:05:10`,
    setNote: `"line ${index}\n""second"", line"`,
  }));

  test('loses no row at a chunk boundary', async () => {
    const { sets, skippedRows } = await parseText(createStrongFile(...rows));

    expect([sets.length, skippedRows]).toEqual([rows.length, []]);
  });

  test('reports progress that only rises', async () => {
    const fractions = [];
    await parseText(createStrongFile(...rows), {
      onProgress: (fraction) => fractions.push(fraction),
    });

    expect(fractions.length).toBeGreaterThan(4);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  });
});

test('every set row is imported or listed, whatever its cells hold', async () => {
  const createCell = (...values) => fc.constantFrom(...values, '', '"', 'a,b', '"a""', 'x"y');
  const row = fc.record({
    name: createCell('Squat (Barbell)', 'Plank', '"Seesaw (Dumbbell)"'),
    weight: createCell('100', '0', '9999'),
    reps: createCell('5', '0', '2.5'),
    setNote: fc.constantFrom('', '"ok"', '"open', '"6""', 'a,b'),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(row, { maxLength: 8 }), async (rows) => {
      const { sets, skippedRows } = await parseText(createStrongFile(...rows));
      expect(sets.length + skippedRows.length).toBe(rows.length);
    }),
    { seed: 1, numRuns: 200 },
  );
});

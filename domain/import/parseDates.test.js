import { detectDateOrder, parseDate } from './parseDates';

test.each([
  '2026-08-03 18:20:59',
  '2026-08-03T18:20:00.000',
  '2026/8/3 18:20',
  '3 Aug 2026, 18:20',
  'Aug 3, 2026, 6:20\u202fPM',
  'Monday, August 3rd, 2026 at 6:20 p.m.',
  '03-Aug-26 18:20',
  '3 août 2026, 18:20',
  '3. Aug. 2026, 18:20',
  'mar., 3 de ago. de 2026, 18:20',
  '3 авг. 2026 г., 18:20',
  '3 Ağu 2026, 18:20',
  '3 sie 2026, 18:20',
  '3. elok. 2026 18.20',
  '2026年8月3日 18:20',
  '3 8月 2026, 18:20',
  '3.8.26 18:20',
  '46237.763888889',
])('"%s" is 3 August 2026 at 18:20', (text) => {
  expect(parseDate(text, null).localTime).toBe('2026-08-03 18:20');
});

test.each([
  ['1 juin 2026', '2026-06-01 00:00'],
  ['1 juil. 2026', '2026-07-01 00:00'],
  ['1 März 2026', '2026-03-01 00:00'],
  ['1 мая 2026', '2026-05-01 00:00'],
  ['1 май 2026', '2026-05-01 00:00'],
  ['1 Jun 2026, 12:05 AM', '2026-06-01 00:05'],
  ['1 Jun 2026, 12:05 PM', '2026-06-01 12:05'],
])('"%s" is %s', (text, expected) => {
  expect(parseDate(text, null).localTime).toBe(expected);
});

test('a time with a zone is that instant', () => {
  expect(parseDate('2026-08-03T18:20:00+02:00', null).timestamp).toBe(Date.UTC(2026, 7, 3, 16, 20));
});

test.each(['', 'Total', '2026-02-30', '2026-03-02 25:00', '3 Foo 2026', '1900-01-01', '2026-03'])(
  '"%s" is not a date',
  (text) => {
    expect(parseDate(text, null)).toBeNull();
  },
);

test('dates that contradict each other settle no order', () => {
  expect(detectDateOrder(['13/1/2026', '1/13/2026']).dateOrder).toBeNull();
});

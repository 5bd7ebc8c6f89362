import { parseDecimal } from './parseDecimal';

test.each([
  ['62.5', 62.5],
  ['62,5', 62.5],
  ['62,', 62],
  ['.5', 0.5],
  [' 135 ', 135],
  ['0', 0],
])('reads "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', '.', '-5', '1e3', '0x10', '1.2.3', '1,500'])('rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

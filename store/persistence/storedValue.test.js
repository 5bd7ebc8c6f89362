import { decodeValue, encodeValue } from './storedValue';

const MIGRATIONS = [(steps) => [...steps, 'to 2'], (steps) => [...steps, 'to 3']];

test('a value is padded past the length at which iOS moves it', () => {
  expect(encodeValue({}).length).toBeGreaterThan(1024);
});

test('an old value passes through every later migration in order', () => {
  expect(decodeValue(encodeValue([], []), 'value/test', MIGRATIONS)).toEqual(['to 2', 'to 3']);
});

test('a current value is not migrated', () => {
  expect(decodeValue(encodeValue([], MIGRATIONS), 'value/test', MIGRATIONS)).toEqual([]);
});

test('a value from a newer format is refused', () => {
  expect(() => decodeValue(encodeValue([], MIGRATIONS), 'value/test', [])).toThrow(
    expect.objectContaining({ code: 'newerFormat' }),
  );
});

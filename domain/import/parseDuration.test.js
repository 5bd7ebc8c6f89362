import { parseDuration } from './parseDuration';

test.each([
  '1h 5m',
  '1h 5min',
  '65min',
  '1 Std. 5 Min.',
  '1u 5m',
  '1 ч 5 мин',
  '3900',
  '1:05:00',
  '1h 4m 60s',
])('"%s" is 65 minutes', (text) => {
  expect(parseDuration(text)).toBe(65 * 60_000);
});

test.each(['', 'long', '-5m', '1.5h'])('"%s" is not a duration', (text) => {
  expect(parseDuration(text)).toBeNull();
});

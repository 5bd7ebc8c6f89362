import { getSpeakingTimeout } from './timeouts';

test('the speaking timeout leaves time for numbers that are spoken in full', () => {
  const spokenText = 'five reps at two hundred seventy-five pounds';
  expect(getSpeakingTimeout('5 reps at 275 pounds')).toBeGreaterThan(100 * spokenText.length);
});

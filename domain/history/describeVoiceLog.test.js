import { canLogVoiceLog, describeParsed } from './describeVoiceLog';

const EXERCISES_BY_ID = new Map([['squat', { name: 'Squat' }]]);
const ENTRY = { exerciseId: 'squat', setCount: 3, reps: 5, weight: 275, unit: 'lb' };

test.each([
  [null, []],
  [{ entries: [ENTRY] }, ['Squat · 3 × 5 @ 275 lb']],
  [{ entries: [{ ...ENTRY, isWarmup: true }] }, ['Squat · 3 × 5 @ 275 lb · warm-up']],
  [
    { entries: [{ ...ENTRY, exerciseId: null, weight: null }] },
    ['Unknown exercise · 3 × 5 @ ? lb'],
  ],
  [{ changes: { reps: 1 } }, ['Correction · 1 rep']],
  [{ changes: { exerciseId: 'squat', weight: 0 } }, ['Correction · Squat · weight 0']],
])('%j reads %j', (parsed, expectedLines) => {
  const lines = describeParsed(parsed, EXERCISES_BY_ID);
  expect(lines.map((line) => line.replace(/\s/g, ' '))).toEqual(expectedLines);
});

test.each([
  ['discarded', 'squat 275 for 5', true],
  ['failed', 'squad two seventy', true],
  ['failed', '', false],
  ['confirmed', 'squat 275 for 5', false],
])('canLogVoiceLog for a %s log with transcript "%s" is %s', (status, transcript, expected) => {
  expect(canLogVoiceLog({ status, transcript })).toBe(expected);
});

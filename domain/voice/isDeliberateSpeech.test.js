import { createContextAfter, parsePhrase } from '../../test/support/parsePhrase';
import { isDeliberateSpeech } from './isDeliberateSpeech';

const context = createContextAfter('Bench Press', 5, 225);

test.each([
  'squat 275 for 5',
  'nice, squat 275 for 5',
  'squat 5 reps',
  'leg press 360 for 10',
  '230 for 5',
  '230 5',
  'got four',
  'same again',
  'make that six',
  'undo',
  'squat two plates for five',
])('"%s" is said to the app', (transcript) => {
  expect(isDeliberateSpeech(parsePhrase(transcript, context))).toBe(true);
});

test.each([
  'eight',
  'seven eight',
  'three two one',
  'one more',
  'come on two more',
  "I've got 2 more sets",
  'bench press',
  'can you bench 315',
  'he did 315 for 5',
  'table for two at 7:30',
  'I paid 50 for 2',
  'we can leave at 5 for 6',
  'I got 99 problems',
  "I got 99 problems but a bench ain't one",
  'row row row your boat',
  'hit me baby one more time',
  'and I would walk 500 miles',
  'working 9 to 5',
  'no one knows',
  'went for a run',
  'grab those two plates',
])('"%s" is not said to the app', (transcript) => {
  expect(isDeliberateSpeech(parsePhrase(transcript, context))).toBe(false);
});

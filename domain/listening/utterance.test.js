import { addResult, createUtterance, getTranscripts } from './utterance';

function mergeResults(...results) {
  const utterance = results.reduce(
    (merged, { text, isFinal = false, time = 0, alternatives = [] }) =>
      addResult(merged, { transcripts: [text, ...alternatives], isFinal }, time),
    createUtterance(0),
  );
  return getTranscripts(utterance);
}

test('a cumulative result replaces the previous one', () => {
  expect(mergeResults({ text: 'two twenty' }, { text: '225' })).toEqual(['225']);
});

test('a segment after a final result is appended, in each alternative', () => {
  expect(
    mergeResults({ text: 'squat', isFinal: true }, { text: '225 for 5', alternatives: ['2:25'] }),
  ).toEqual(['squat 225 for 5', 'squat 2:25']);
});

test('text that continues cumulatively after a final result is not doubled', () => {
  expect(mergeResults({ text: 'squat', isFinal: true }, { text: 'Squat 225' })).toEqual([
    'Squat 225',
  ]);
});

test('a transcript that restarts after a pause without a final result is appended', () => {
  expect(mergeResults({ text: 'front squat' }, { text: '185', time: 1500 })).toEqual([
    'front squat 185',
  ]);
});

test('a number that is revised after a pause is replaced', () => {
  expect(mergeResults({ text: '220' }, { text: '225', time: 1500 })).toEqual(['225']);
});

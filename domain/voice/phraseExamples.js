/** The content of "What can I say?". A test parses every `phrase`. */
export const PHRASE_EXAMPLES = [
  {
    title: 'Log a set',
    examples: [
      { phrase: 'Bench press, three sets of ten at 225', meaning: 'Three sets of 10 reps' },
      { phrase: 'Squat 275 for 5', meaning: 'Weight first works too' },
      { phrase: 'Hammer curls, the 35s for 12', meaning: 'The weight of one dumbbell' },
      { phrase: 'Deadlift 140 kilos for a triple', meaning: 'Say the unit to use the other one' },
      { phrase: 'Warm-up, the bar for 10', meaning: 'Never counts as a record' },
    ],
  },
  {
    title: 'Keep going',
    examples: [
      { phrase: 'Same again', meaning: 'Repeats your last set' },
      { phrase: '235 for 4', meaning: 'Same exercise' },
      { phrase: 'Got six', meaning: 'Same exercise and weight' },
    ],
  },
  {
    title: 'Several at once',
    examples: [
      { phrase: 'Rows 145 for 10, 9 and 7', meaning: 'Three sets at one weight' },
      { phrase: 'Curls 12 at 30, then skull crushers 10 at 65', meaning: 'Two exercises' },
    ],
  },
  {
    title: 'Fix a mistake',
    examples: [
      { phrase: 'Make that seven reps', meaning: 'Changes the last set' },
      { phrase: 'Change that to front squat', meaning: 'Changes its exercise' },
      { phrase: 'Delete the last set', meaning: 'Removes it' },
      { phrase: 'Undo', meaning: 'Takes back the last change' },
    ],
  },
  {
    title: 'Ask and control',
    examples: [
      { phrase: 'Save it', meaning: 'Confirms the preview' },
      { phrase: 'Cancel that', meaning: 'Discards the preview' },
      { phrase: 'What did I do last time?', meaning: 'Your previous sets' },
      { phrase: 'What’s my record?', meaning: 'Your best for this exercise' },
      { phrase: 'What’s next?', meaning: 'The next exercise in your routine' },
      { phrase: 'Finish workout', meaning: 'Ends the workout' },
      { phrase: 'Stop listening', meaning: 'Turns hands-free off' },
    ],
  },
];

import { ASSISTANT_NAMES } from './remarkWords';
import { combineLists, splitList } from './splitList';

/** Removed from a transcript before it is compared with the phrases below. */
export const COMMAND_FILLERS = new Set([
  ',',
  ...ASSISTANT_NAMES,
  ...splitList(`the, my, this, that, it, please, thanks, ok, okay, alright, oh, hey, so, now, just, and, can,
    could, you, lets, actually, oops, wait, sorry`),
]);

const LAST_SET = 'last, last set, last one, last entry, previous set, set';
const WORKOUT = 'workout, work out, session, training';

/** A command is a whole transcript. */
export const COMMAND_PHRASES = {
  confirm: [
    ...splitList(`yes, yeah, yep, yup, confirm, confirmed, correct, right, thats right, thats correct, is correct, save,
      log, sounds good, looks good, looks right, go ahead, perfect, do`),
    ...combineLists('save, log, confirm', 'set, sets'),
    ...combineLists(
      'yes, yeah, yep',
      'yes, save, log, confirm, correct, thats right, thats correct',
    ),
  ],
  discard: [
    ...splitList(`no, nope, no no, cancel, discard, scratch, scrap, forget, ignore, never mind, nevermind, wrong,
      thats wrong, dont save, dont log, do not save, start over`),
    ...combineLists('cancel, discard', 'set, sets'),
    ...combineLists('no, nope', 'cancel, discard, scratch, thats wrong, never mind, dont save'),
  ],
  undo: [...splitList('undo, un do, take back, no undo'), ...combineLists('undo', LAST_SET)],
  deleteLastSet: [
    ...splitList('delete, remove, erase'),
    ...combineLists('delete, remove, erase, get rid of', LAST_SET),
    ...combineLists('scratch, scrap, cancel, discard', 'last set, last one'),
  ],
  finishWorkout: [
    ...combineLists(
      'finish, finished, end, complete, stop, save, wrap up, done with, im done with, im finished with',
      WORKOUT,
    ),
    ...combineLists(WORKOUT, 'done, finished, complete, over, is done, is over, is finished'),
    ...combineLists(
      'done, im done, i am done, were done, thats, thats all, finished',
      'for today, for day, working out',
    ),
  ],
  stopListening: [
    ...combineLists(
      'stop, quit, pause, end, exit, turn off',
      'listening, hands free, handsfree, hands free mode, mic, microphone, recording',
    ),
    ...combineLists('mic, microphone, hands free', 'off'),
  ],
  readPreviousSets: splitList('last time, previous sets, last sets'),
  readPersonalRecord: splitList('personal record, personal best'),
  readNextExercise: splitList('whats next, next exercise, what next, whats up next, what is next'),
};

/** A question starts with one of these, and its topic selects the command. */
export const QUESTION_OPENERS = new Set(
  splitList('what, whats, how, which, tell, read, show, remind'),
);

export const QUESTION_TOPICS = {
  readPersonalRecord: splitList('record, pr, p r, pb, best, max, heaviest'),
  readPreviousSets: splitList('last, previous, previously, before'),
  readNextExercise: splitList('next'),
};

/** A question with one of these is addressed to another person. */
export const OTHER_PERSON_WORDS = new Set(
  splitList('your, yours, his, her, their, he, she, they, song'),
);

/** Spotters shout these, so hands-free mode ignores them when they are the whole transcript. */
export const SPOTTER_CALLS = new Set(
  splitList('one more, 1 more, again, another, another one, one more rep, one more time'),
);

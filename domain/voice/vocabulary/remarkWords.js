import { splitList } from './splitList';

// The rules in remarks/ compare these sets with the text of a token, whatever its type.

function createWordSet(text) {
  return new Set(splitList(text));
}

export const ARTICLES = createWordSet('a, an');

/** Before "an 8", these introduce an effort rating. */
export const RATING_PREFIXES = createWordSet(
  'it was, that was, was, about, around, like, maybe, probably, felt',
);

/** After "the last two", these start a comment on some reps, not another set. */
export const COMMENT_VERBS = createWordSet('was, were, felt, got, moved');

export const RECORD_WORDS = createWordSet('pr, pb, record, increase');

/** These introduce the reps that were completed. */
export const OUTCOME_WORDS = createWordSet('got, did, hit, managed, made, only, just, could only');

/** The number after one of these identifies a part of a program or a setting of a bench. */
export const INDEX_PREFIXES = createWordSet(
  'week, day, phase, exercise, seat, level, notch, hole, setting, position, number',
);

export const TIME_SUFFIXES = createWordSet('am, a m, pm, p m');

export const ASSISTANT_NAMES =
  splitList(`repcall, siri, google, alexa, bixby, cortana, gemini, jarvis, claude, chatgpt,
  assistant, computer, bot`);
export const GREETINGS = createWordSet('hey, hi, hello, yo');
export const INVOCATION_VERBS = createWordSet('ask, tell, open, launch');
export const LOG_VERBS = createWordSet('log, add, record, track, save, please');

/** At the start of a transcript, these ask a question. */
export const QUESTION_STARTS = createWordSet('did i, do i, have i, am i');

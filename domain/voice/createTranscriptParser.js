import { MAX_TRANSCRIPT_LENGTH } from '../../constants/limits';
import { chooseExercise } from './exercises/chooseExercise';
import { createNameMatcher } from './exercises/createNameMatcher';
import { markExercises } from './exercises/markExercises';
import { labelNumbers } from './numbers/labelNumbers';
import { readNumbers } from './numbers/readNumbers';
import { repairNumbers } from './numbers/repairNumbers';
import {
  describesSet,
  findUnsupportedReason,
  isAddressedToApp,
  isCardio,
  isPlainSpeech,
  isRepeat,
  isSetInPlates,
} from './results/classifySpeech';
import { readCommand, readQuestion } from './results/readCommand';
import { readCorrection } from './results/readCorrection';
import { resolveEntries } from './results/resolveEntries';
import { readCorrectedDrafts } from './sets/applySelfCorrections';
import { findPrevious } from './tokens';
import { createWordTagger } from './words/createWordTagger';
import { removeRemarks } from './remarks/removeRemarks';
import { resolveSoundAlikes } from './words/resolveSoundAlikes';
import { splitTranscript } from './words/splitTranscript';

function createRejection(reason) {
  return { type: 'rejected', reason };
}

function createCommand(command, fields) {
  return { type: 'command', command, isDeliberate: true, ...fields };
}

/**
 * Indexes `exercises` once and returns `parseTranscript(transcript, context)`.
 *
 * `context` is `{ unit, currentExerciseId, lastSets, pendingEntry }`: `lastSets` holds the latest set
 * of each exercise, newest first, and the optional `pendingEntry` is the entry being previewed.
 *
 * The result is one of the following. Each has `isDeliberate`, but a rejection only if it is a set
 * that was said in plates. `isRepeat` means that no reps or weight were said, as in "same again".
 * - `{ type: 'sets', entries, warnings, isRepeat }`
 * - `{ type: 'correction', changes, warnings }`
 * - `{ type: 'command', command, exerciseId? }`
 * - `{ type: 'rejected', reason }`
 *
 * docs/voice.md describes the stages and the warnings.
 */
export function createTranscriptParser(exercises) {
  const visibleExercises = exercises.filter((exercise) => !exercise.deleted);
  const exercisesById = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  const tagWords = createWordTagger(visibleExercises);
  const matcher = createNameMatcher(visibleExercises);

  function parseQuestion(command, words, context) {
    const name = chooseExercise(markExercises(tagWords(words), matcher), null, matcher, context);
    if (!name) return createCommand(command);
    return name.exercise
      ? createCommand(command, { exerciseId: name.exercise.id })
      : createRejection('unrecognized');
  }

  function parseStatement(words, context) {
    const spokenTokens = readNumbers(resolveSoundAlikes(tagWords(words)));
    const tokens = repairNumbers(labelNumbers(removeRemarks(spokenTokens), context.unit));
    if (tokens.length === 0) return createRejection('unrecognized');
    // "225 for 5, scratch that" takes the set back.
    const lastToken = findPrevious(tokens, tokens.length, ['comma', 'filler']);
    if (lastToken?.type === 'restart') {
      return createCommand('discard', { isDeliberate: isPlainSpeech(tokens) });
    }

    const { pendingEntry, currentExerciseId } = context;
    const impliedExercise =
      exercisesById.get(pendingEntry ? pendingEntry.exerciseId : currentExerciseId) ?? null;
    const drafts = readCorrectedDrafts(tokens, impliedExercise, matcher, context);
    const unsupportedReason = findUnsupportedReason(tokens, drafts);
    if (unsupportedReason === 'plates' && isSetInPlates(tokens, drafts)) {
      return { ...createRejection(unsupportedReason), isDeliberate: true };
    }
    if (unsupportedReason) return createRejection(unsupportedReason);

    const correction = readCorrection(tokens, drafts, impliedExercise, context);
    if (correction) {
      if (Object.keys(correction.changes).length === 0) return createRejection('unrecognized');
      return { type: 'correction', ...correction, isDeliberate: isPlainSpeech(tokens) };
    }

    const liftDrafts = drafts.filter((draft) => !isCardio(draft));
    if (!describesSet(tokens, liftDrafts)) return createRejection('unrecognized');
    const { entries, warnings } = resolveEntries(liftDrafts, impliedExercise, context);
    const isEmpty = entries.every(
      (entry) => entry.spokenName === null && entry.reps === null && entry.weight === null,
    );
    if (isEmpty) return createRejection('unrecognized');
    return {
      type: 'sets',
      entries,
      warnings,
      isRepeat: liftDrafts.every(isRepeat),
      isDeliberate: isAddressedToApp(words, tokens, liftDrafts),
    };
  }

  return function parseTranscript(
    transcript,
    { unit, currentExerciseId = null, lastSets = [], pendingEntry = null },
  ) {
    if (transcript.length > MAX_TRANSCRIPT_LENGTH) return createRejection('unrecognized');
    const context = { unit, currentExerciseId, lastSets, pendingEntry };
    const words = splitTranscript(transcript);

    const command = readCommand(words);
    if (command) return createCommand(command);
    const question = readQuestion(words);
    return question ? parseQuestion(question, words, context) : parseStatement(words, context);
  };
}

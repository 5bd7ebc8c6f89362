import { MAX_TRANSCRIPT_LENGTH } from '../../constants/limits';
import { readCorrectedDrafts } from './stages/applySelfCorrections';
import { chooseExercise } from './stages/chooseExercise';
import {
  describesSet,
  findUnsupportedReason,
  isAddressedToApp,
  isCardio,
  isPlainCorrection,
} from './stages/classifySpeech';
import { createNameMatcher } from './stages/createNameMatcher';
import { createWordTagger } from './stages/createWordTagger';
import { labelNumbers } from './stages/labelNumbers';
import { markExercises } from './stages/markExercises';
import { readCommand, readQuestion } from './stages/readCommand';
import { readCorrection } from './stages/readCorrection';
import { readNumbers } from './stages/readNumbers';
import { removeRemarks } from './stages/removeRemarks';
import { repairNumbers } from './stages/repairNumbers';
import { resolveEntries } from './stages/resolveEntries';
import { resolveSoundAlikes } from './stages/resolveSoundAlikes';
import { splitTranscript } from './stages/splitTranscript';
import { skipTokens } from './stages/tokens';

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
 * The result is one of the following. All but a rejection also have `isDeliberate`.
 * - `{ type: 'sets', entries, warnings }`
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
    const lastToken = tokens[skipTokens(tokens, tokens.length - 1, ['comma', 'filler'], -1)];
    if (lastToken?.type === 'restart')
      return createCommand('discard', { isDeliberate: isPlainCorrection(tokens) });

    const impliedExercise =
      exercisesById.get(context.pendingEntry?.exerciseId ?? context.currentExerciseId) ?? null;
    const drafts = readCorrectedDrafts(tokens, impliedExercise, matcher, context);
    const unsupportedReason = findUnsupportedReason(tokens, drafts);
    if (unsupportedReason) return createRejection(unsupportedReason);

    const correction = readCorrection(tokens, drafts, impliedExercise, context);
    if (correction) {
      if (Object.keys(correction.changes).length === 0) return createRejection('unrecognized');
      return { type: 'correction', ...correction, isDeliberate: isPlainCorrection(tokens) };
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

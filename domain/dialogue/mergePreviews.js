import { isObjection } from './isObjection';
import { hasBlockingWarning, joinTranscripts } from './preview';

const COMPARED_FIELDS = ['exerciseId', 'setCount', 'reps', 'weight', 'unit'];

// A lifter who repeats a misheard set changes one value. Another set usually changes more.
const MAX_RESTATED_VALUE_COUNT = 1;

/** Returns how many entries at the end of `pending` are said again, in place of them, by `next`. */
export function countRestatedEntries(pending, next) {
  if (isObjection(next.transcript)) return Math.min(pending.entries.length, next.entries.length);

  const lastEntries = pending.entries.slice(-next.entries.length);
  if (next.isRepeat || lastEntries.length < next.entries.length) return 0;

  const changedValueCount = lastEntries.flatMap((entry, index) =>
    COMPARED_FIELDS.filter((field) => entry[field] !== next.entries[index][field]),
  ).length;
  return changedValueCount <= MAX_RESTATED_VALUE_COUNT ? lastEntries.length : 0;
}

function listKeptEntries(pending, next) {
  if (pending.targetSet || pending.voiceLog) return [];
  return pending.entries
    .slice(0, pending.entries.length - countRestatedEntries(pending, next))
    .filter((entry, entryIndex) => !hasBlockingWarning(pending, entryIndex));
}

/**
 * Adds the preview `next` to `pending`, which the lifter has not answered. Entries of `pending`
 * that are restated or have a blocking warning are dropped, and `isReplacement` is then true.
 */
export function mergePreviews(pending, next) {
  const keptEntries = listKeptEntries(pending, next);
  const isReplacement = keptEntries.length < pending.entries.length;
  if (keptEntries.length === 0) return { preview: next, isReplacement };

  const preview = {
    ...next,
    transcript: joinTranscripts(pending.transcript, next.transcript),
    entries: [...keptEntries, ...next.entries],
    guesses: next.guesses.map((guess) => ({
      ...guess,
      entryIndex: guess.entryIndex + keptEntries.length,
    })),
    allowsAutoConfirm: pending.allowsAutoConfirm && next.allowsAutoConfirm,
  };
  return { preview, isReplacement };
}

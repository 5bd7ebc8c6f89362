import { findLoneUnit } from '../tokens';
import { findNearestRole, listGroupNumbers } from './numberGroups';
import { readDrafts } from './readDrafts';
import { splitAtCorrections } from './splitClauses';

/** A bare number, as in "25 for 10, I mean 30", replaces the value that it is nearest to. */
function moveBareNumber(amendment, draft) {
  const number = amendment.reps;
  if (!number?.isUnlinked || listGroupNumbers(amendment).length > 1) return amendment;
  const numbers = listGroupNumbers(draft);
  const isSetCountLast = numbers[numbers.length - 1]?.role === 'setCount';
  const role = findNearestRole(number.value, {
    reps: draft.reps?.value,
    weight: draft.weight?.value,
    setCount: isSetCountLast ? draft.setCount.value : undefined,
  });
  const { reps, ...rest } = amendment;
  const isReplacement =
    role !== undefined &&
    (role !== 'weight' || draft.reps !== undefined || draft.weight.value <= number.value * 2);
  return isReplacement ? { ...rest, [role]: { ...reps, role } } : amendment;
}

function amendDraft(draft, spokenAmendment, tokens) {
  const amendment = moveBareNumber(spokenAmendment, draft);
  const isRestated =
    tokens.some((token) => token.type === 'restart') && amendment.reps && amendment.weight;
  const weight = amendment.weight ?? draft.weight;
  const unit = amendment.weight?.unit ?? findLoneUnit(tokens) ?? draft.weight?.unit;
  return {
    ...draft,
    name: amendment.name ?? draft.name,
    setCount: amendment.setCount ?? (isRestated ? undefined : draft.setCount),
    reps: amendment.reps ?? draft.reps,
    weight: weight && { ...weight, unit },
    isWarmup: draft.isWarmup || amendment.isWarmup,
    unknownWords: [...draft.unknownWords, ...amendment.unknownWords],
  };
}

/** Reads the drafts in `tokens`, with each self-correction applied to the draft before it. */
export function readCorrectedDrafts(tokens, impliedExercise, matcher, context) {
  let drafts = [];
  for (const part of splitAtCorrections(tokens)) {
    const draft = drafts[drafts.length - 1];
    const exercise = draft?.name ? draft.name.exercise : impliedExercise;
    const [first, ...others] = readDrafts(part, exercise, matcher, context);
    if (!draft) {
      drafts = [first, ...others];
      continue;
    }
    const amended = amendDraft(draft, first, part);
    // A corrected name applies to every set that was spoken under the old name.
    drafts = [...drafts.slice(0, -1), amended, ...others].map((other) =>
      other.name === draft.name || other.name === null ? { ...other, name: amended.name } : other,
    );
  }
  return drafts;
}

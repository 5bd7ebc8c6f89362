import { listPhraseEntries } from '../../../utils/phraseTable';
import { hasType, includesType, isNumber, LINK_TYPES } from '../tokens';
import {
  LABEL_SOUND_ALIKES,
  LINK_SOUND_ALIKES,
  NUMBER_SOUND_ALIKES,
} from '../vocabulary/soundAlikes';
import { getSoundKey } from './getSoundKey';

const LABELS_BY_WORD = new Map(listPhraseEntries(LABEL_SOUND_ALIKES));
const LINKS_BY_WORD = new Map(listPhraseEntries(LINK_SOUND_ALIKES));
const LABELS_BY_SOUND = new Map(
  Object.entries({ reps: 'reps', sets: 'sets', pounds: 'lb', kilos: 'kg', kilograms: 'kg' }).map(
    ([word, type]) => [getSoundKey(word), type],
  ),
);
const COUNT_LABELS = ['reps', 'sets', 'set'];
const NUMBER_ENDINGS = ['number', 'multiplier', 'fraction'];
const VALUE_ENDINGS = [...NUMBER_ENDINGS, 'lb', 'kg', 'reps', 'sets'];

function findLabelType(token) {
  if (token === undefined) return undefined;
  if (LABELS_BY_WORD.has(token.text)) return LABELS_BY_WORD.get(token.text);
  return token.type === 'unknown' ? LABELS_BY_SOUND.get(getSoundKey(token.text)) : undefined;
}

/** "7 raps", and "3 secs of 10", where a duration cannot be meant. */
function readAsLabel(token, previous, next, afterNext) {
  if (!hasType(previous, NUMBER_ENDINGS)) return null;
  const isSetsOf =
    ['secs', 'sec'].includes(token.text) && next?.type === 'of' && isNumber(afterNext);
  const type = isSetsOf ? 'sets' : findLabelType(token);
  // "Twenty sex" is 26, "3 ropes pushdowns" names equipment, and "5k run" is a distance.
  const isUnitsDigit = token.text === 'sex' && previous.value >= 20;
  const isNamePart =
    next?.type === 'name' && (token.type === 'name' || (type === 'kg' && previous.value <= 10));
  const isDistance = token.type === 'distance' && previous.value > 50;
  return type && !isDistance && !isUnitsDigit && !isNamePart ? { type, text: token.text } : null;
}

/** "10 ate 225" and "3 sets off 10". */
function readAsLink(token, previous, next) {
  const type = LINKS_BY_WORD.get(token.text);
  if (!type || !isNumber(next) || !hasType(previous, VALUE_ENDINGS)) return null;
  if (type === 'of' && previous.type !== 'sets') return null;
  if (type === 'at' && (previous.type === 'sets' || previous.value > 30)) return null;
  return { type, text: token.text };
}

function isNumberExpected(token, previous, next) {
  // In "205 for sex", the second word is the number.
  const endsWithNumber = NUMBER_SOUND_ALIKES.has(next?.text) && hasType(previous, VALUE_ENDINGS);
  const isBeforeLabel =
    hasType(next, COUNT_LABELS) || (!endsWithNumber && COUNT_LABELS.includes(findLabelType(next)));
  const isGrammarWord = token.type !== 'unknown' && token.type !== 'name';
  if (!isGrammarWord) {
    return (
      isBeforeLabel ||
      isNumber(next) ||
      hasType(next, LINK_TYPES) ||
      hasType(previous, [...LINK_TYPES, ...VALUE_ENDINGS])
    );
  }
  // "For set 3" and "change to sets" keep their meaning, so a label must end the phrase or lead on.
  if (isBeforeLabel) return next.type !== 'set';
  if (!hasType(previous, LINK_TYPES)) return false;
  // "At to twenty-five" is 225.
  if (isNumber(next)) return previous.type === 'at' && token.type !== 'at' && next.value < 100;
  return next === undefined || hasType(next, [...LINK_TYPES, 'comma', 'then']);
}

/** "For sets of ate" and "365 for won". */
function readAsNumber(token, previous, next) {
  const value = NUMBER_SOUND_ALIKES.get(token.text);
  if (value === undefined) return null;
  if (isNumberExpected(token, previous, next)) {
    // "225 for reps" can also mean that the lifter did not count.
    const isGuess = token.type === 'for' && next?.type === 'reps' && previous?.type !== 'for';
    return { type: 'number', value, isWord: true, isGuess, text: token.text };
  }
  // "Bench to 25 for 5" is probably 225.
  const isHundredsDigit =
    value === 2 &&
    hasType(previous, ['name']) &&
    isNumber(next) &&
    next.value >= 10 &&
    next.value < 100;
  return isHundredsDigit
    ? { type: 'number', value, isWord: true, isGuess: true, text: token.text }
    : null;
}

/** After a first set, the word in "135, second at 155" is an ordinal, not a duration. */
function readAsOrdinal(token, next, precedingTokens) {
  const isOrdinal =
    token.text === 'second' &&
    hasType(next, ['number', 'at', 'filler']) &&
    includesType(precedingTokens, ['setMarker']);
  return isOrdinal ? { type: 'setMarker', text: token.text } : null;
}

/** Replaces a word with the label, link, number or ordinal that it sounds like, where its position needs one. */
export function resolveSoundAlikes(tokens) {
  const resolved = [];
  tokens.forEach((token, index) => {
    const previous = resolved[index - 1];
    const next = tokens[index + 1];
    resolved.push(
      readAsLabel(token, previous, next, tokens[index + 2]) ??
        readAsLink(token, previous, next) ??
        readAsNumber(token, previous, next) ??
        readAsOrdinal(token, next, resolved) ??
        token,
    );
  });
  return resolved;
}

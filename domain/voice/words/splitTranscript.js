import { foldText } from '../../exercise/normalizeName';
import { HESITATIONS } from '../vocabulary/grammarPhrases';

/** Notation around digits, rewritten in order so that the later stages see only plain words. */
const NOTATION_RULES = [
  // "2026-03-14" and "on 3/14" are dates.
  { pattern: /\b\d{4}-\d\d-\d\d\b|\bon \d\d?\/\d\d?(\/\d+)?$/g, replacement: '' },
  // "1,025"
  { pattern: /\b1,([0-5]\d\d)\b/g, replacement: '1$1' },
  // "67,5" and "20,5 kg" have a decimal comma; "225,5" and "8,7,5" are lists.
  { pattern: /(^|[^\d,])(\d*[27]),5(?!,?\d)/g, replacement: '$1$2.5' },
  { pattern: /(\d),(5|25|75)(?= ?(k|lb|pound))/g, replacement: '$1.$2' },
  // "7 1/2" and "27½"
  { pattern: /(\d)( 1\/2\b| ?½)/g, replacement: '$1 and a half ' },
  // "£55", "55£" and "55#"
  { pattern: /£([\d.]*\d)/g, replacement: '$1 lb ' },
  { pattern: /(\d)( ?£|#)/g, replacement: '$1 lb ' },
  // "80kgx5"
  { pattern: /(kgs?|lbs?)x/g, replacement: '$1 x ' },
  // "3s 5r", "5r 3s" and "s3 r5". Without an "r", "3s" is a weight or a duration.
  { pattern: /\b(\d)s(?=[ ,x]*\d+r\b)/g, replacement: '$1 sets ' },
  { pattern: /(\dr)[ ,x]*(\d)s\b/g, replacement: '$1 $2 sets' },
  { pattern: /\bs(\d)(?=[ ,]*r\d)/g, replacement: 'sets $1 ' },
  { pattern: /\br(?=\d)/g, replacement: 'reps ' },
  // "8-10"
  { pattern: /(\d)[-–](?=\d)/g, replacement: '$1 to ' },
];

const SYMBOL_WORDS = new Map(
  Object.entries({
    '×': 'x',
    '*': 'x',
    '@': 'at',
    '&': 'and',
    '+': 'plus',
    '%': 'percent',
    '°': 'degrees',
    '→': 'then',
  }),
);
const PUNCTUATION = new Set([',', '.', ';', ':', '!', '?', '\n', '(', ')', '—', '|']);

const LIST_START = /(^|[:\n])\s*1[.)]\s/;
const LIST_NUMBER = /(\b(?:for|of|by|x|at))?(?:^|\s)(\d)[.)](?=\s)/g;

const CLOCK_TIME = /\d\d?:[0-5]\d(?!\d)/;
const NUMERAL = /\d+(?:\.\d+)?(?:(?:s|st|nd|rd|th)\b)?/;
const LETTERS = /[a-z\u00df-\u00f6\u00f8-\u1fff\u3040-\ud7ff]+/;
const ANY_SYMBOL = /[^ ]/;
const WORD_PATTERN = new RegExp(
  [CLOCK_TIME, NUMERAL, LETTERS, ANY_SYMBOL].map(({ source }) => source).join('|'),
  'g',
);

/** Replaces the ascending item numbers of "1. bench 135 for 10 2. squat 225 for 5" with "then". */
function removeListNumbers(text) {
  if (!LIST_START.test(text)) return text;
  let expectedNumber = 1;
  return text.replace(LIST_NUMBER, (match, link, digit) => {
    if (link || Number(digit) !== expectedNumber) return match;
    expectedNumber += 1;
    return ' then ';
  });
}

function rewriteNotation(text) {
  if (!/\d/.test(text)) return text;
  return NOTATION_RULES.reduce(
    (result, rule) => result.replace(rule.pattern, rule.replacement),
    removeListNumbers(text),
  );
}

function isLetter(word) {
  return word?.length === 1 && LETTERS.test(word);
}

/** Returns the word that `match` stands for, or null if it carries no meaning. */
function readWord(match, previousMatch, nextMatch) {
  if (SYMBOL_WORDS.has(match)) return SYMBOL_WORDS.get(match);
  if (PUNCTUATION.has(match)) {
    const isAbbreviation = match === '.' && isLetter(previousMatch);
    const isHesitation =
      match === ',' && (HESITATIONS.has(previousMatch) || HESITATIONS.has(nextMatch));
    return isAbbreviation || isHesitation ? null : ',';
  }
  const isOtherSymbol = match.length === 1 && !isLetter(match) && !isNumeral(match);
  return isOtherSymbol || HESITATIONS.has(match) ? null : match;
}

export function isNumeral(word) {
  return word[0] >= '0' && word[0] <= '9';
}

/** Splits `transcript` into lowercase words and numerals. Every pause mark becomes the word ",". */
export function splitTranscript(transcript) {
  const matches = rewriteNotation(foldText(transcript)).match(WORD_PATTERN) ?? [];
  return matches
    .map((match, index) => readWord(match, matches[index - 1], matches[index + 1]))
    .filter(Boolean);
}

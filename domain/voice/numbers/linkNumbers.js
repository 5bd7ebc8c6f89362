import { hasType, isNumber } from '../tokens';

const LINKS_BY_TYPE = { at: 'at', on: 'at', for: 'for', by: 'by', times: 'by', of: 'of' };
/** After these, a link word belongs to something else, as in "3 sets of squats 225". */
const LINK_ENDING_TYPES = [
  'exercise',
  'fragment',
  'remark',
  'common',
  'comma',
  'then',
  'setMarker',
  'sameWeight',
  'perSide',
];

/**
 * Records on each number what separates it from the number before:
 * - `link`: `at`, `for`, `by`, `of`, or null;
 * - `boundary`: `then` (a new set), `comma` (a new set or the next field), or null;
 * - `followsFreeText`: whether a remark or words outside the grammar lie between them;
 * - `followsFiller`: whether a filler directly precedes it, as in "yeah 10";
 * - `followsAnd`: whether it continues a list, as in "8 and 6".
 */
export function linkNumbers(tokens) {
  let link = null;
  let boundary = null;
  let followsFreeText = false;
  return tokens.map((token, index) => {
    if (isNumber(token)) {
      const number = {
        ...token,
        link,
        boundary,
        followsFreeText,
        followsFiller: tokens[index - 1]?.type === 'filler',
        followsAnd: tokens[index - 1]?.text === 'and',
      };
      link = null;
      boundary = null;
      followsFreeText = false;
      return number;
    }
    if (hasType(token, LINK_ENDING_TYPES)) link = null;
    link = LINKS_BY_TYPE[token.type] ?? link;
    if (hasType(token, ['then', 'setMarker', 'lastSetWas'])) boundary = 'then';
    if (token.type === 'comma') boundary ??= 'comma';
    if (hasType(token, ['common', 'fragment', 'remark'])) followsFreeText = true;
    return token;
  });
}

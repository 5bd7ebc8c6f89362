import { applyFirstRule } from '../tokens';
import { COMMENT_RULES } from './commentRules';
import { CONVERSATION_RULES } from './conversationRules';
import { RATING_RULES } from './ratingRules';

/**
 * Each rule takes `(tokens, index)` and returns the index after the remark that starts at `index`,
 * or null if none does.
 */
const REMARK_RULES = [...RATING_RULES, ...COMMENT_RULES, ...CONVERSATION_RULES];

/** Replaces each remark with one `remark` token, which keeps the replaced `tokens`. */
export function removeRemarks(tokens) {
  const result = [];
  for (let index = 0; index < tokens.length;) {
    const endIndex = applyFirstRule(REMARK_RULES, tokens, index);
    result.push(
      endIndex === null
        ? tokens[index]
        : { type: 'remark', text: '', tokens: tokens.slice(index, endIndex) },
    );
    index = endIndex ?? index + 1;
  }
  return result;
}

/** Returns the remarks among `tokens` that contain a token of `type`. */
export function findRemarks(tokens, type) {
  return tokens.filter(
    (token) => token.type === 'remark' && token.tokens.some((part) => part.type === type),
  );
}

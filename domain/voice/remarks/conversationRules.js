import { countNumbers, findNext, hasType, isNumber, skipTokens } from '../tokens';
import { GREETINGS, INVOCATION_VERBS, LOG_VERBS, QUESTION_STARTS } from '../vocabulary/remarkWords';

const MIN_COUNTING_LENGTH = 3;

/** An unknown plural, as in "zorbs, add 8 reps", is more likely an exercise. */
function mayBeProperName(token) {
  return token?.type === 'unknown' && token.words[0] === token.text;
}

/** The name of an assistant or app: "hey Zorb", "ask gym buddy to" and "Zorb, log". */
function skipAddressee(tokens, index) {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (INVOCATION_VERBS.has(token.text)) {
    const nameIndex = skipTokens(tokens, index + 1, ['filler']);
    const endIndex = skipTokens(tokens, nameIndex, ['unknown', 'common']);
    // In "open zorb squat" the unknown word may be part of the exercise name.
    return hasType(tokens[endIndex], ['to', 'filler', 'comma', 'add']) ? endIndex : null;
  }
  if (GREETINGS.has(token.text)) return mayBeProperName(next) ? index + 2 : null;
  const isAssistantName =
    index === 0 &&
    mayBeProperName(token) &&
    LOG_VERBS.has(findNext(tokens, index, ['comma'])?.text);
  return isAssistantName ? index + 1 : null;
}

function isYesNoQuestion([first, second]) {
  return (
    (first.text === 'is' && isNumber(second)) ||
    QUESTION_STARTS.has(`${first.text} ${second?.text}`)
  );
}

/** "Calculate my max for 225 for 5" and "is 225 for 5 good" log nothing, up to the end of the transcript. */
function skipRequest(tokens, index) {
  const isRequest = tokens[index].type === 'request' || (index === 0 && isYesNoQuestion(tokens));
  return isRequest ? tokens.length : null;
}

/** "Next time I'll try 235" and "are you using this bench", up to the end of the clause. */
function skipOffTopicClause(tokens, index) {
  if (!hasType(tokens[index], ['offTopic', 'negation'])) return null;
  // Without punctuation, "didn't sleep well bench 225 for 5" resumes at the name.
  const resumesSet = (next) =>
    tokens[index].type === 'negation' && next > index + 2 && tokens[next].type === 'name';
  let endIndex = index + 1;
  while (
    endIndex < tokens.length &&
    !hasType(tokens[endIndex], ['comma', 'then', 'correction']) &&
    !resumesSet(endIndex)
  ) {
    endIndex += 1;
  }
  return endIndex;
}

/** The counted reps of "one, two, three, squat 275 for 3", if a whole set follows them. */
function skipCounting(tokens, index) {
  if (index > 0) return null;
  let endIndex = 0;
  let count = 0;
  while (isNumber(tokens[endIndex]) && tokens[endIndex].value === count + 1) {
    count += 1;
    endIndex = skipTokens(tokens, endIndex + 1, ['comma']);
  }
  // In "1, 2, 3 reps at 225 and 235" the last number belongs to a set.
  const endsRun = hasType(tokens[endIndex], ['number', 'name', 'filler', 'common', 'then']);
  const precedesSet = endsRun && countNumbers(tokens.slice(endIndex)) >= 2;
  return count >= MIN_COUNTING_LENGTH && precedesSet ? endIndex : null;
}

/** Rules for speech that is not about a completed set. See removeRemarks.js for their signature. */
export const CONVERSATION_RULES = [skipCounting, skipAddressee, skipRequest, skipOffTopicClause];

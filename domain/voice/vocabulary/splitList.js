/** Splits a comma-separated list of phrases, which keeps long vocabulary lists compact. */
export function splitList(text) {
  return text
    .split(',')
    .map((phrase) => phrase.trim().replace(/\s+/g, ' '))
    .filter(Boolean);
}

/** Returns every phrase of `firstList` followed by every phrase of `secondList`. */
export function combineLists(firstList, secondList) {
  return splitList(firstList).flatMap((first) =>
    splitList(secondList).map((second) => `${first} ${second}`),
  );
}

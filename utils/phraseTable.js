/**
 * Builds a lookup table from `[phrase, value]` entries, where a phrase is words separated by
 * spaces. A later entry replaces an earlier entry with the same phrase.
 */
export function createPhraseTable(entries) {
  const root = { children: new Map() };
  for (const [phrase, value] of entries) {
    let node = root;
    for (const word of phrase.split(' ')) {
      if (!node.children.has(word)) node.children.set(word, { children: new Map() });
      node = node.children.get(word);
    }
    node.value = value;
  }
  return root;
}

/** Returns `{ value, length }` for the longest phrase that starts at `startIndex`, or null. */
export function matchPhrase(table, words, startIndex) {
  let match = null;
  let node = table.children.get(words[startIndex]);
  for (let length = 1; node; length += 1) {
    if (node.value !== undefined) match = { value: node.value, length };
    node = node.children.get(words[startIndex + length]);
  }
  return match;
}

/** Converts `{ value: [phrase, ...] }` into the entries that `createPhraseTable` takes. */
export function listPhraseEntries(phrasesByValue) {
  return Object.entries(phrasesByValue).flatMap(([value, phrases]) =>
    phrases.map((phrase) => [phrase, value]),
  );
}

import { readFileSync } from 'node:fs';

import { LEGAL_DOCUMENTS } from './legalDocuments';

function toMarkdown({ title, sections }) {
  const blocks = sections.flatMap(({ heading, paragraphs }) => [`## ${heading}`, ...paragraphs]);
  return `${[`# Repcall ${title}`, ...blocks].join('\n\n')}\n`;
}

test.each([
  ['PRIVACY.md', 'privacy'],
  ['TERMS.md', 'terms'],
])('%s has the text that the app shows', (fileName, document) => {
  expect(readFileSync(fileName, 'utf8')).toBe(toMarkdown(LEGAL_DOCUMENTS[document]));
});

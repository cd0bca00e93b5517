import { readFileSync } from 'node:fs';

import { CATEGORY_TERMS, MODE_TERMS, STOP_WORDS } from './searchTerms';

test("the word lists equal the server's", () => {
  const source = readFileSync('server/dareecha/search/vocabulary.py', 'utf8');

  const serverLists = [...source.matchAll(/[:=] "(.+)",?$/gm)].map(([, words]) => words);

  expect(serverLists).toEqual([
    STOP_WORDS,
    ...Object.values(CATEGORY_TERMS),
    ...Object.values(MODE_TERMS),
  ]);
});

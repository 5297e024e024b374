import assert from 'node:assert/strict';
import {test} from 'node:test';
import {rankSpellings} from '../../src/modules/search/spellings.js';

for (const [description, word, candidates, expectedAlternatives] of [
  [
    'a short word allows one edit',
    'bakry',
    ['baker', 'bakery', 'bikers'],
    ['bakery'],
  ],
  ['a swap is one edit', 'mrat', ['mart'], ['mart']],
  [
    'a long word allows two edits',
    'farmacy',
    ['pharmacy', 'farming'],
    ['pharmacy'],
  ],
  [
    'fewer edits rank first',
    'grocerie',
    ['grocery', 'grocerio'],
    ['grocerio', 'grocery'],
  ],
  [
    'a whole word ranks before a prefix',
    'stpo',
    ['store', 'stop'],
    ['stop', 'store'],
  ],
  [
    'a word that contains a closer one is omitted',
    'markte',
    ['markets', 'market'],
    ['market'],
  ],
]) {
  test(`${description}: ${word}`, () => {
    const spellings = rankSpellings(word, candidates).map(
      ({spelling}) => spelling,
    );

    assert.deepEqual(spellings, [word, ...expectedAlternatives]);
  });
}

test('at most ten spellings are returned', () => {
  const candidates = [...'abcdefghijklm'].map(letter => `mar${letter}`);

  assert.equal(rankSpellings('marx', candidates).length, 10);
});

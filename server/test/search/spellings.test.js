import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  listTypoTolerantWords,
  rankSpellings,
} from '../../src/modules/search/spellings.js';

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

test('a prefix ranks before the inside of a word', () => {
  const spellings = rankSpellings('bakry', ['citybakery', 'bakerys']);

  assert.deepEqual(spellings, [
    {spelling: 'bakry', distance: 0},
    {spelling: 'bakerys', distance: 1.5},
    {spelling: 'citybakery', distance: 1.75},
  ]);
});

test('only the first five words of four letters or more may have a typo', () => {
  const words = 'the old north side corner wine shop deli'.split(' ');

  assert.deepEqual(listTypoTolerantWords(words), [
    'north',
    'side',
    'corner',
    'wine',
    'shop',
  ]);
});

test('at most twenty spellings are returned', () => {
  const candidates = [...'abcdefghijklmnopqrstuvw'].map(
    letter => `mar${letter}`,
  );

  assert.equal(rankSpellings('marx', candidates).length, 20);
});

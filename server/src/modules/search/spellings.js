import compareWords from 'damerau-levenshtein';

// 4 to 30 letters, and no digit: one different digit names another record.
const TYPO_TOLERANT_WORD_PATTERN = /^(['’-]*\p{L}\p{M}*){4,30}['’-]*$/u;
const MAX_TYPO_TOLERANT_WORD_COUNT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const MAX_SPELLING_COUNT = 20;
// Both are less than an edit, so they only order spellings with equal edit counts.
const PREFIX_PENALTY = 0.5;
const INFIX_PENALTY = 0.75;

/** Returns the `words` that may have a typo. Each costs a query, so their number is limited. */
export function listTypoTolerantWords(words) {
  return words
    .filter(word => TYPO_TOLERANT_WORD_PATTERN.test(word))
    .slice(0, MAX_TYPO_TOLERANT_WORD_COUNT);
}

/** Counts the edits from `word` to `spelling`, or to a substring of it with a penalty. */
function measureDistance(word, spelling) {
  let distance = compareWords(word, spelling).steps;
  for (const length of [word.length - 1, word.length, word.length + 1]) {
    for (let start = 0; start + length <= spelling.length; start++) {
      const {steps} = compareWords(word, spelling.slice(start, start + length));
      const penalty = start === 0 ? PREFIX_PENALTY : INFIX_PENALTY;
      distance = Math.min(distance, steps + penalty);
    }
  }
  return distance;
}

// Spellings match as substrings, so one that contains a closer one adds no row.
function isNonRedundantSpelling({spelling}, index, rankedSpellings) {
  return !rankedSpellings
    .slice(0, index)
    .some(closer => spelling.includes(closer.spelling));
}

/**
 * Returns `word` and those `candidates` that it may be a typo of, the closest first.
 *
 * @returns {{spelling: string, distance: number}[]}
 */
export function rankSpellings(word, candidates) {
  const maxEditCount = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  return [word, ...candidates]
    .map(spelling => ({spelling, distance: measureDistance(word, spelling)}))
    .filter(({distance}) => Math.floor(distance) <= maxEditCount)
    .sort((left, right) => left.distance - right.distance)
    .filter(isNonRedundantSpelling)
    .slice(0, MAX_SPELLING_COUNT);
}

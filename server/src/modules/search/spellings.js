import compareWords from 'damerau-levenshtein';

// Four letters or more, and no digit: one different digit names another record.
const TYPO_TOLERANT_WORD_PATTERN = /^(['’-]*\p{L}\p{M}*){4,}['’-]*$/u;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const PREFIX_PENALTY = 0.5;
const MAX_SPELLING_COUNT = 10;

export function isTypoTolerantWord(word) {
  return TYPO_TOLERANT_WORD_PATTERN.test(word);
}

/** Counts the edits from `word` to `spelling`, or to its prefix with `PREFIX_PENALTY`. */
function measureDistance(word, spelling) {
  const prefixDistances = [-1, 0, 1].map(lengthDifference => {
    const prefix = spelling.slice(0, word.length + lengthDifference);
    return compareWords(word, prefix).steps + PREFIX_PENALTY;
  });
  return Math.min(compareWords(word, spelling).steps, ...prefixDistances);
}

// Spellings match as substrings, so one that contains a closer one adds no row.
function addsMatches({spelling}, index, rankedSpellings) {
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
  // Checked first, because the time of a comparison grows with the square of the length.
  const isLongEnough = spelling =>
    spelling.length >= word.length - maxEditCount;
  return [word, ...candidates]
    .filter(isLongEnough)
    .map(spelling => ({spelling, distance: measureDistance(word, spelling)}))
    .filter(({distance}) => distance <= maxEditCount + PREFIX_PENALTY)
    .sort((left, right) => left.distance - right.distance)
    .filter(addsMatches)
    .slice(0, MAX_SPELLING_COUNT);
}

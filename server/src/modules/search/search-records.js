import {splitWords} from './condition-repository.js';
import {listExactMatches} from './repository.js';
import {listTypoTolerantWords, rankSpellings} from './spellings.js';
import {
  configureTypoSearch,
  findSpellingCandidates,
  listTypoMatches,
} from './typo-repository.js';

async function listSpellings(transaction, source, word) {
  const {typedWord, candidates} = await findSpellingCandidates(
    transaction,
    source,
    word,
  );
  return rankSpellings(typedWord, candidates);
}

function searchWithTypos(database, source, {words, tolerantWords, limit}) {
  return database.runTransaction(async transaction => {
    await configureTypoSearch(transaction);
    const terms = [];
    for (const word of words) {
      const spellings = tolerantWords.includes(word)
        ? await listSpellings(transaction, source, word)
        : null;
      terms.push({word, spellings});
    }
    return listTypoMatches(transaction, source, {terms, limit});
  });
}

/**
 * Returns a page of exact matches. When nothing matches as typed, it returns a
 * single page of approximate matches instead, the closest first.
 *
 * @param {import('./repository.js').SearchSource} source
 */
export async function searchRecords(database, source, query) {
  const {q = '', cursor, limit} = query;
  const page = await listExactMatches(database, source, query);
  const hasExactMatches = page.items.length > 0 || Boolean(cursor);
  const words = [...new Set(splitWords(q.trim()))];
  const tolerantWords = listTypoTolerantWords(words);
  if (hasExactMatches || tolerantWords.length === 0) {
    return page;
  }
  const items = await searchWithTypos(database, source, {
    words,
    tolerantWords,
    limit,
  });
  return {items, nextCursor: null};
}

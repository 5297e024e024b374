import {splitWords} from './condition-repository.js';
import {listExactMatches} from './repository.js';
import {isTypoTolerantWord, rankSpellings} from './spellings.js';
import {
  configureTypoSearch,
  findSpellingCandidates,
  listTypoMatches,
} from './typo-repository.js';

async function buildTerm(transaction, source, word) {
  if (!isTypoTolerantWord(word)) {
    return {word};
  }
  const {typedWord, candidates} = await findSpellingCandidates(
    transaction,
    source,
    word,
  );
  return {word, spellings: rankSpellings(typedWord, candidates)};
}

function searchWithTypos(database, source, {words, limit}) {
  return database.runTransaction(async transaction => {
    await configureTypoSearch(transaction);
    const terms = [];
    for (const word of words) {
      terms.push(await buildTerm(transaction, source, word));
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
  const words = splitWords(q.trim());
  if (hasExactMatches || !words.some(isTypoTolerantWord)) {
    return page;
  }
  const items = await searchWithTypos(database, source, {words, limit});
  return {items, nextCursor: null};
}

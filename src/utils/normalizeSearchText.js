import deburr from 'lodash/deburr';

/** Folds case, accents and typographic punctuation, as the server's search does. */
export function normalizeSearchText(text) {
  return deburr(text.normalize('NFKD'))
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[‐-―]/g, '-')
    .toLowerCase();
}

export function splitSearchWords(searchText) {
  return normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
}

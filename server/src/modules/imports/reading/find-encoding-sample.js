import {shortenText} from './parse-cell.js';

// A no-break space would not show in a sample.
const NON_ASCII_CHARACTER = /[^\p{ASCII}\s]/gu;
// Starts at the first word with such a character, so that shortening keeps it.
const EXCERPT = /\S{0,20}[^\p{ASCII}\s].*/u;

/** Returns the excerpt of a cell with the most different non-ASCII characters, or null. */
export function findEncodingSample(rows) {
  let sampleText = null;
  let maxCharacterCount = 0;
  for (const cell of rows.flatMap(row => row.cells)) {
    const characterCount = new Set(cell.match(NON_ASCII_CHARACTER)).size;
    if (characterCount > maxCharacterCount) {
      sampleText = shortenText(cell.match(EXCERPT)[0].trim());
      maxCharacterCount = characterCount;
    }
  }
  return sampleText;
}

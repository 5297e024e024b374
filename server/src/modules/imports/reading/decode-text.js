import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {chardet} from 'jschardet';
import {DEFAULT_CODE_PAGE} from '../encodings.js';
import {createRefusal} from '../refusals.js';

// A short list does not reveal its code page: with several to choose from, the
// detector reads £4.35 as Ł4.35.
const DETECTED_ENCODINGS = ['ascii', 'utf-8', 'utf-16', DEFAULT_CODE_PAGE];

function detectEncoding(bytes) {
  const {encoding} = chardet.detect(bytes, {
    includeEncodings: DETECTED_ENCODINGS,
    maxBytes: bytes.length,
  });
  if (!encoding) {
    throw createRefusal('not_spreadsheet');
  }
  return encoding.toLowerCase();
}

/** A byte order mark overrides `encoding`. */
export function decodeText(bytes, encoding = detectEncoding(bytes)) {
  return {text: legacyHookDecode(bytes, encoding), encoding};
}

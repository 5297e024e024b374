import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {chardet} from 'jschardet';
import {DEFAULT_CODE_PAGE} from '../encodings.js';

// The decoder's name for each encoding that the detector may choose. A short list
// does not reveal its code page: given several, the detector reads £4.35 as Ł4.35.
const ENCODING_LABELS = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-16-be': 'utf-16be',
  'utf-16-le': 'utf-16le',
  'Windows-1252': DEFAULT_CODE_PAGE,
};

// Precedes the detector's input. Otherwise a title such as "BMW dealers" is
// taken for the signature of a bitmap.
const PADDING = Buffer.from('\n\n');

function detectEncoding(bytes) {
  const {encoding} = chardet.detect(Buffer.concat([PADDING, bytes]), {
    includeEncodings: Object.keys(ENCODING_LABELS),
    maxBytes: PADDING.length + bytes.length,
  });
  return ENCODING_LABELS[encoding];
}

/** The decoder prefers a byte order mark to `encoding`, and takes UTF-8 without either. */
export function decodeText(bytes, encoding = detectEncoding(bytes)) {
  return {text: legacyHookDecode(bytes, encoding), encoding};
}

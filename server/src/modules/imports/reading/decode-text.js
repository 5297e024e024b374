import chardet from 'chardet';
import iconv from 'iconv-lite';
import {createRefusal} from '../refusals.js';

const BLOCK_BYTE_COUNT = 4096;
const SAMPLE_BYTE_COUNT = 4 * BLOCK_BYTE_COUNT;

// The encodings that chardet chooses from, each with its decoder. Given all of
// them, it takes a short Windows-1252 list for ISO-8859-2 and reads £ as Ł.
const DECODERS = {
  ASCII: 'utf-8',
  'UTF-8': 'utf-8',
  'UTF-16LE': 'utf-16le',
  'UTF-16BE': 'utf-16be',
  'ISO-8859-1': 'windows-1252',
  'windows-1252': 'windows-1252',
  'windows-1251': 'windows-1251',
};

/** chardet is slow, so it gets only the part where the encodings start to differ. */
function getSample(bytes) {
  const nonAsciiIndex = bytes.findIndex(byte => byte > 0x7f);
  const blockIndex = Math.floor(Math.max(nonAsciiIndex, 0) / BLOCK_BYTE_COUNT);
  const startIndex = blockIndex * BLOCK_BYTE_COUNT;
  return bytes.subarray(startIndex, startIndex + SAMPLE_BYTE_COUNT);
}

export function decodeText(bytes) {
  const match = chardet
    .analyse(getSample(bytes))
    .find(({name, confidence}) => confidence > 0 && name in DECODERS);
  if (!match) {
    throw createRefusal(
      bytes.includes(0) ? 'not_spreadsheet' : 'unknown_encoding',
    );
  }
  return iconv.decode(bytes, DECODERS[match.name]);
}

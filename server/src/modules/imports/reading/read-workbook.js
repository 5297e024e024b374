import {PassThrough} from 'node:stream';
import {unzipSync, Zip, ZipPassThrough} from 'fflate';
import readExcelFile from 'read-excel-file/node';
import {SPREADSHEET_LIMITS} from '../limits.js';
import {createRefusal, REFUSAL_CODE} from '../refusals.js';
import {collectRow} from './collect-row.js';
import {preserveDisplayedText} from './preserve-displayed-text.js';

const XML_ENTRY = /\.(xml|rels)$/;

/**
 * A worker's heap limit does not cover buffers. fflate allocates no more than
 * the size that an entry declares, so the declared sizes bound the memory.
 */
function unpackEntries(bytes) {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter({name, size, originalSize}) {
      if (!XML_ENTRY.test(name)) {
        return false;
      }
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > SPREADSHEET_LIMITS.unpackedBytes) {
        throw createRefusal('unpacks_too_large');
      }
      return true;
    },
  });
}

/** Streams an uncompressed archive, which as one buffer would copy every entry. */
function createArchiveStream(entries) {
  const stream = new PassThrough();
  const archive = new Zip((error, chunk) =>
    error ? stream.destroy(error) : stream.write(chunk),
  );
  for (const [path, content] of Object.entries(entries)) {
    const entry = new ZipPassThrough(path);
    archive.add(entry);
    entry.push(content, true);
  }
  archive.end();
  return stream.end();
}

function repackWorkbook(bytes) {
  const entries = unpackEntries(bytes);
  preserveDisplayedText(entries);
  return createArchiveStream(entries);
}

async function parseWorkbook(bytes) {
  try {
    return await readExcelFile(repackWorkbook(bytes));
  } catch (error) {
    throw error.code === REFUSAL_CODE
      ? error
      : createRefusal('not_spreadsheet');
  }
}

function toSheet({sheet, data}) {
  const rows = [];
  data.forEach((cells, index) =>
    collectRow(rows, {rowNumber: index + 1, cells}),
  );
  return {name: sheet, rows};
}

/** @returns {Promise<{sheets: {name: string, rows: {rowNumber: number, cells: unknown[]}[]}[]}>} */
export async function readSheets(bytes) {
  return {sheets: (await parseWorkbook(bytes)).map(toSheet)};
}

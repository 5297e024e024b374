import {readFileSync} from 'node:fs';
import Papa from 'papaparse';

/** Reads a CSV file of this directory. Numbers are parsed and empty cells are null. */
export function readCsvRecords(fileName) {
  return Papa.parse(readFileSync(new URL(fileName, import.meta.url), 'utf8'), {
    header: true,
    comments: '#',
    dynamicTyping: true,
    skipEmptyLines: true,
  }).data;
}

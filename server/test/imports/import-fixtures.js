import sql from 'sql-template-tag';
import writeExcelFile from 'write-excel-file/node';
import {expectSuccess} from '../support/fixtures.js';

export const BUYER_HEADER = 'Name,Address,City';
export const PRODUCT_HEADER = 'SKU,Name,Unit,Price';

/** @param {Buffer | string[]} file The bytes, or the lines of a UTF-8 text file. */
export function postFile(client, resource, file, query) {
  return client.sendRequest('POST', `/${resource}/import`, {
    body: Array.isArray(file) ? Buffer.from(file.join('\n')) : file,
    headers: {'content-type': 'application/octet-stream'},
    query,
  });
}

export function importFile(client, resource, file, query) {
  return expectSuccess(postFile(client, resource, file, query));
}

export function previewFile(client, resource, file, query) {
  return importFile(client, resource, file, {...query, dryRun: true});
}

/** @param content Rows of cells, or `{sheet, data}` objects. */
export function buildWorkbook(content) {
  return writeExcelFile(content).toBuffer();
}

export function getCounts({createdCount, updatedCount, unchangedCount}) {
  return {createdCount, updatedCount, unchangedCount};
}

export function listMessages({errors}) {
  return errors.map(({rowNumber, message}) => `${rowNumber}: ${message}`);
}

export async function listRecords(client, resource, query) {
  return (await expectSuccess(client.get(`/${resource}`, query))).items;
}

export function clearDirectory(database) {
  return database.execute(sql`TRUNCATE buyers, products CASCADE`);
}

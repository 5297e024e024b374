/** @typedef {import('./schema').components['schemas']} Schemas */

/** Covers a 10 MB file on a slow connection, and the server's work on it. */
const TRANSFER_TIMEOUT_MS = 300000;

export function createSpreadsheetResource(http) {
  return {
    /**
     * @param {'buyers' | 'products'} resource
     * @param {Uint8Array} bytes
     * @returns {Promise<Schemas['ImportReport']>}
     */
    importFile: (resource, bytes, query) =>
      // axios sends a view's whole buffer, so it gets a copy of exactly the view.
      http.post(`/${resource}/import`, new Uint8Array(bytes).buffer, {
        params: query,
        // Android refuses a binary body that has no content type.
        headers: {'Content-Type': 'application/octet-stream'},
        timeout: TRANSFER_TIMEOUT_MS,
      }),

    /**
     * @param {'buyers' | 'products' | 'orders'} resource
     * @returns {Promise<Uint8Array>}
     */
    exportFile: async (resource, query) =>
      new Uint8Array(
        await http.get(`/${resource}/export`, query, {
          responseType: 'arraybuffer',
          timeout: TRANSFER_TIMEOUT_MS,
        }),
      ),

    /** @returns {Promise<Schemas['OrderExportSummary']>} */
    summarizeOrderExport: range => http.get('/orders/export-summary', range),
  };
}

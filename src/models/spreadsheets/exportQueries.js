export const orderExportSummaryQuery = {
  readServer: ({api}, range) => api.spreadsheets.summarizeOrderExport(range),
};

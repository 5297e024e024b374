import {Type} from 'typebox';
import {importRecords} from './import-records.js';
import {SPREADSHEET_LIMITS} from './limits.js';
import {vacuumTable} from './repository.js';
import {
  FILE_MEDIA_TYPE,
  FileBody,
  ImportQuery,
  ImportReport,
} from './schemas.js';

const OPERATION_IDS = {buyers: 'importBuyers', products: 'importProducts'};

export async function importEndpoints(server) {
  server.addSchema(ImportReport);
  server.removeAllContentTypeParsers();
  server.addContentTypeParser(
    FILE_MEDIA_TYPE,
    {parseAs: 'buffer'},
    async (request, bytes) => bytes,
  );

  for (const [resource, operationId] of Object.entries(OPERATION_IDS)) {
    server.post(`/${resource}/import`, {
      config: {access: 'admin'},
      bodyLimit: SPREADSHEET_LIMITS.fileBytes,
      schema: {
        operationId,
        summary: `Creates and updates ${resource} from a spreadsheet`,
        querystring: ImportQuery,
        body: FileBody,
        response: {200: Type.Ref(ImportReport.$id)},
      },
      async handler({body, query, user, log}) {
        const options = {...query, userId: user.id};
        const report = await importRecords(server, resource, body, options);
        if (report.isStored) {
          // The rows are committed and searchable, so the response does not wait.
          vacuumTable(server.database, resource).catch(error =>
            log.warn({err: error}, 'vacuum after import failed'),
          );
        }
        return report;
      },
    });
  }
}

import {Type} from 'typebox';
import {buildWorkbook} from './build-workbook.js';
import {createCsvStream} from './create-csv-stream.js';
import {
  DeliveryRangeQuery,
  ExportQuery,
  FileResponse,
  MEDIA_TYPES,
  OrderExportQuery,
  OrderExportSummary,
} from './schemas.js';
import {
  createOrderSource,
  createRecordSource,
  summarizeOrderExport,
} from './sources.js';

const OPERATION_IDS = {buyers: 'exportBuyers', products: 'exportProducts'};

async function sendFile(reply, source, format) {
  const content =
    format === 'csv' ? createCsvStream(source) : await buildWorkbook(source);
  return reply
    .type(MEDIA_TYPES[format])
    .header(
      'content-disposition',
      `attachment; filename="${source.name}.${format}"`,
    )
    .send(content);
}

export async function exportEndpoints(server) {
  server.addSchema(OrderExportSummary);

  for (const [resource, operationId] of Object.entries(OPERATION_IDS)) {
    server.get(`/${resource}/export`, {
      config: {access: 'admin'},
      schema: {
        operationId,
        summary: `Returns all ${resource} in the columns that an import reads`,
        querystring: ExportQuery,
        response: {200: FileResponse},
      },
      handler: ({query}, reply) =>
        sendFile(reply, createRecordSource(server, resource), query.format),
    });
  }

  server.get('/orders/export', {
    config: {access: ['orders.archive']},
    schema: {
      operationId: 'exportOrders',
      summary:
        "Returns the order lines delivered in a range of the organization's dates",
      querystring: OrderExportQuery,
      response: {200: FileResponse},
    },
    handler: async ({query}, reply) =>
      sendFile(reply, await createOrderSource(server, query), query.format),
  });

  server.get('/orders/export-summary', {
    config: {access: ['orders.archive']},
    schema: {
      operationId: 'summarizeOrderExport',
      summary: 'Counts and totals what an export of this range holds',
      querystring: DeliveryRangeQuery,
      response: {200: Type.Ref(OrderExportSummary.$id)},
    },
    handler: request => summarizeOrderExport(server, request.query),
  });
}

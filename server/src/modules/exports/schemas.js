import {Type} from 'typebox';
import {CalendarDate, StringEnum} from '../../http/schema-types.js';

export const MEDIA_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv; charset=utf-8',
};

export const ExportQuery = Type.Object({
  format: Type.Optional(
    StringEnum(Object.keys(MEDIA_TYPES), {default: 'xlsx'}),
  ),
});

export const DeliveryRangeQuery = Type.Object({
  startDate: CalendarDate,
  endDate: CalendarDate,
});

export const OrderExportQuery = Type.Object({
  ...ExportQuery.properties,
  ...DeliveryRangeQuery.properties,
});

export const FileResponse = {
  description: 'The file',
  content: Object.fromEntries(
    Object.values(MEDIA_TYPES).map(mediaType => [
      mediaType,
      {schema: {type: 'string', contentMediaType: mediaType}},
    ]),
  ),
};

export const OrderExportSummary = Type.Object(
  {
    orderCount: Type.Integer(),
    itemCount: Type.Integer(),
    totalCents: Type.String({description: 'Digits; the sum can exceed 2^53.'}),
  },
  {$id: 'OrderExportSummary'},
);

import {Type} from 'typebox';
import {Nullable, StringEnum, Text} from '../../http/schema-types.js';
import {SELECTABLE_ENCODINGS} from './encodings.js';

export const FILE_MEDIA_TYPE = 'application/octet-stream';

export const FileBody = {
  content: {
    [FILE_MEDIA_TYPE]: {
      schema: {
        description: 'A CSV or XLSX file.',
        contentMediaType: FILE_MEDIA_TYPE,
      },
    },
  },
};

export const ImportQuery = Type.Object({
  dryRun: Type.Optional(
    Type.Boolean({default: false, description: 'True stores nothing.'}),
  ),
  skipInvalidRows: Type.Optional(
    Type.Boolean({
      default: false,
      description: 'True stores the valid rows of a file that has errors.',
    }),
  ),
  columnFields: Type.Optional({
    ...Text(3000),
    description:
      'Replaces the matching by header: the field of each column, comma-separated and empty for an ignored one, as in "name,,city".',
  }),
  encoding: Type.Optional(
    StringEnum(SELECTABLE_ENCODINGS, {
      description: 'Replaces the detected encoding of a CSV file.',
    }),
  ),
});

const NullableText = Nullable(Type.String());

const ImportColumn = Type.Object({
  columnName: Type.String(),
  field: NullableText,
  sampleValue: NullableText,
});

const PreviewRow = Type.Object(
  {
    rowNumber: Type.Integer(),
    outcome: StringEnum(['created', 'updated', 'unchanged']),
  },
  {
    additionalProperties: true,
    description: 'Also has each importable field, as it will be stored.',
  },
);

const RowError = Type.Object({
  rowNumber: Type.Integer(),
  columnName: NullableText,
  recordName: NullableText,
  message: Type.String({description: 'Worded for the user.'}),
});

export const ImportReport = Type.Object(
  {
    isStored: Type.Boolean({
      description:
        'False after a dry run, whose counts are a forecast, and when errors stopped the import.',
    }),
    sheetName: Nullable(
      Type.String({
        description: 'Null unless the workbook has several sheets.',
      }),
    ),
    encodingCheck: Nullable(
      Type.Object(
        {encoding: StringEnum(SELECTABLE_ENCODINGS), sampleText: Type.String()},
        {
          description:
            'Set for a CSV file whose bytes fit several encodings. If sampleText reads wrong, repeat the request with another encoding.',
        },
      ),
    ),
    rowCount: Type.Integer(),
    createdCount: Type.Integer(),
    updatedCount: Type.Integer(),
    unchangedCount: Type.Integer(),
    invalidCount: Type.Integer(),
    hasColumnErrors: Type.Boolean({
      description: 'True when errors are about columnFields; no row is valid.',
    }),
    columnFields: Type.Array(ImportColumn),
    previewRows: Type.Array(PreviewRow),
    errors: Type.Array(RowError, {
      description: 'Those of the first 200 invalid rows.',
    }),
  },
  {$id: 'ImportReport'},
);

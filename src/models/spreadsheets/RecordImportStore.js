import {flow, getEnv, types} from 'mobx-state-tree';

import {ApiError} from '../../utils/ApiError';
import {assignColumn} from './assignColumn';

/** The server's limit, checked first so that a larger file is never read or sent. */
const MAX_FILE_BYTES = 10 * 1024 * 1024;

async function readPickedFile(pickedFile) {
  if (pickedFile.sizeBytes > MAX_FILE_BYTES) {
    throw new ApiError({code: 'payload_too_large'});
  }
  return pickedFile.readBytes().catch(() => {
    throw new ApiError({code: 'file_unreadable'});
  });
}

/** One import, from choosing the file to its result. The environment is the session's. */
export const RecordImportStore = types
  .model('RecordImportStore', {
    resource: types.enumeration(['buyers', 'products']),
    fileName: types.maybeNull(types.string),
    /** The user's field for each column, or null while the headers decide. */
    assignedFields: types.frozen(null),
    /** The user's encoding for a CSV file, or null while the server detects it. */
    assignedEncoding: types.maybeNull(types.string),
    /** The server's ImportReport: a preview, or the result once `isStored`. */
    report: types.frozen(null),
    isLoading: false,
    skipInvalidRows: false,
  })
  .volatile(() => ({pickedFile: null, error: null, abortController: null}))
  .views(self => ({
    get changeCount() {
      return self.report.createdCount + self.report.updatedCount;
    },

    get canImport() {
      const isBlocked = self.report.invalidCount > 0 && !self.skipInvalidRows;
      return self.changeCount > 0 && !isBlocked && !self.isLoading;
    },
  }))
  .actions(self => {
    const {adapters, createAbortableApi} = getEnv(self);

    async function sendFile(api, query) {
      const columnFields = self.assignedFields?.join(',');
      const bytes = await readPickedFile(self.pickedFile);
      return api.spreadsheets.importFile(self.resource, bytes, {
        ...query,
        columnFields,
        encoding: self.assignedEncoding ?? undefined,
      });
    }

    return {
      chooseFile: flow(function* () {
        try {
          const pickedFile = yield adapters.fileTransfer.pickFile();
          if (pickedFile) {
            self.pickedFile = pickedFile;
            self.fileName = pickedFile.name;
            self.assignedFields = null;
            self.assignedEncoding = null;
            self.report = null;
            self.loadPreview();
          }
        } catch {
          self.error = new ApiError({code: 'file_unreadable'});
        }
      }),

      assignColumn(columnIndex, field) {
        const columns = self.report.columnFields;
        self.assignedFields = assignColumn(columns, columnIndex, field);
        // Shown at once, so that a second assignment builds on this one.
        self.report = {
          ...self.report,
          columnFields: columns.map((column, index) => ({
            ...column,
            field: self.assignedFields[index],
          })),
        };
        self.loadPreview();
      },

      assignEncoding(encoding) {
        self.assignedEncoding = encoding;
        self.loadPreview();
      },

      /** A new preview has other problems, so skipping them must be chosen again. */
      loadPreview: flow(function* () {
        self.abortPreview();
        self.abortController = new AbortController();
        const {signal} = self.abortController;
        self.isLoading = true;
        self.skipInvalidRows = false;
        self.error = null;

        const outcome = yield sendFile(createAbortableApi(signal), {
          dryRun: true,
        }).then(
          report => ({report}),
          error => ({error}),
        );
        if (!signal.aborted) {
          Object.assign(self, outcome, {isLoading: false});
        }
      }),

      abortPreview() {
        self.abortController?.abort();
      },

      setSkipInvalidRows(skipInvalidRows) {
        self.skipInvalidRows = skipInvalidRows;
      },

      /** Resolves with whether the rows were stored; if not, the preview reloads. */
      importRows: flow(function* (api) {
        const {skipInvalidRows} = self;
        const report = yield sendFile(api, {skipInvalidRows});
        if (report.isStored) {
          self.report = report;
        } else {
          self.loadPreview();
        }
        return report.isStored;
      }),
    };
  });

import {useState} from 'react';

import {useAdapters} from '../../../hooks/useAdapters';
import {useWriteAction} from '../../../hooks/useWriteAction';

const MIME_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

export const FILE_FORMATS = Object.keys(MIME_TYPES);

/**
 * Downloads an export and hands it to the share sheet.
 *
 * @param {object} options
 * @param {'buyers' | 'products' | 'orders'} options.resource
 * @param {string} options.baseName The file name without its extension.
 * @param {object} [options.query]
 * @param {() => void} [options.onShared]
 */
export function useFileExport({resource, baseName, query, onShared}) {
  const {fileTransfer} = useAdapters();
  const [attempt, setAttempt] = useState({format: null, error: null});

  const {runAction, isRunning} = useWriteAction({
    async sendRequest(api, format) {
      setAttempt({format, error: null});
      const bytes = await api.spreadsheets.exportFile(resource, {
        ...query,
        format,
      });
      await fileTransfer.shareFile({
        name: `${baseName}.${format}`,
        mimeType: MIME_TYPES[format],
        bytes,
      });
    },
    onSuccess: onShared,
    onError: (error, format) => setAttempt({format, error}),
  });

  return {
    exportFile: runAction,
    runningFormat: isRunning ? attempt.format : null,
    error: attempt.error,
    clearError: () => setAttempt(current => ({...current, error: null})),
  };
}

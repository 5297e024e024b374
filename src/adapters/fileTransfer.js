import {getDocumentAsync} from 'expo-document-picker';
import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';

/** Android's file providers label CSV and TSV with several `text/` subtypes. */
const SPREADSHEET_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

const EXPORT_DIRECTORY_NAME = 'Exports';

/** expo-document-picker copies each picked file to this cache directory. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export const fileTransfer = {
  async pickFile() {
    const {canceled, assets} = await getDocumentAsync({
      type: SPREADSHEET_MIME_TYPES,
      copyToCacheDirectory: true,
    });
    if (canceled) {
      return null;
    }
    // The asset's own `size` is optional, so the size comes from the copy.
    const [{name, uri}] = assets;
    const file = new File(uri);
    return {name, sizeBytes: file.size, readBytes: () => file.bytes()};
  },

  /** Leaves the file in place: the receiving app may read it after the sheet closes. */
  async shareFile({name, mimeType, bytes}) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({intermediates: true, overwrite: true});
    file.write(bytes);
    await shareAsync(file.uri, {mimeType});
  },

  async deleteTemporaryFiles() {
    for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) {
        directory.delete();
      }
    }
  },
};

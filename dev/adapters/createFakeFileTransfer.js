/**
 * `fileDialogs` lets the preview involve the browser: `chooseFile()` resolves to
 * `{name, bytes}` or null, and `saveFile(file)` receives each shared file.
 */
export function createFakeFileTransfer({fileDialogs}) {
  const sharedFiles = [];
  const temporaryFileNames = [];
  let nextFile = null;

  return {
    async pickFile() {
      const file = nextFile ?? (await fileDialogs?.chooseFile());
      nextFile = null;
      if (!file) {
        return null;
      }
      const {name, bytes, sizeBytes = bytes.length} = file;
      temporaryFileNames.push(name);
      return {name, sizeBytes, readBytes: async () => Uint8Array.from(bytes)};
    },
    async shareFile(file) {
      sharedFiles.push(file);
      temporaryFileNames.push(file.name);
      fileDialogs?.saveFile(file);
    },
    async deleteTemporaryFiles() {
      temporaryFileNames.length = 0;
    },

    sharedFiles,
    temporaryFileNames,
    /** The next `pickFile` returns `{name, bytes, sizeBytes?}` without a dialog. */
    setNextFile(file) {
      nextFile = file;
    },
  };
}

async function chooseFile() {
  const input = document.createElement('input');
  input.type = 'file';
  const file = await new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
  return file
    ? {name: file.name, bytes: new Uint8Array(await file.arrayBuffer())}
    : null;
}

function saveFile({name, mimeType, bytes}) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const browserFileDialogs = {chooseFile, saveFile};

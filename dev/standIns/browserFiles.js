function pickFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({
        name: file.name,
        sizeBytes: file.size,
        readText: () => file.text(),
      });
    });
    input.click();
  });
}

/** The files service on the browser's file input. */
export const browserFiles = { pickFile };

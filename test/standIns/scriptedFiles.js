/** A files service whose picker returns the file given to `setNextFile`. */
export function createScriptedFiles() {
  let nextFile = null;

  return {
    /** A file without `text` fails to be read. */
    setNextFile({ name, text, sizeBytes = Buffer.byteLength(text ?? '') }) {
      async function readText() {
        if (text === undefined) {
          throw new Error(`File "${name}" is unreadable.`);
        }
        return text;
      }
      nextFile = { name, sizeBytes, readText };
    },
    /** Without a scripted file, this acts as a cancelled picker. */
    async pickFile() {
      const file = nextFile;
      nextFile = null;
      return file;
    },
  };
}

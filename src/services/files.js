import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

// A fixed name keeps the provider's file name out of the cache path.
const LOCAL_COPY_NAME = 'import.txt';

async function readText(uri) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const response = await fetch(copy.localUri);
  const text = await response.text();
  // On iOS, invalid UTF-8 resolves without a value instead of rejecting.
  if (typeof text !== 'string') {
    throw new Error('The picked file is not valid UTF-8.');
  }
  return text;
}

/** Resolves to `{ name, sizeBytes, readText }`, or null if the user cancels. */
async function pickFile() {
  try {
    // GPX and VBO have no type that every phone knows.
    const [{ uri, name, size }] = await pick({ type: [types.allFiles] });
    return { name: name ?? '', sizeBytes: size, readText: () => readText(uri) };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const files = { pickFile };

import { assertFileSize } from '../formats/limits';
import { mapRejection } from '../formats/transferError';

/** Resolves to `{ fileName, text }` of the picked file, or null if none is. */
export async function pickTextFile(files, job) {
  const file = await mapRejection(files.pickFile(), 'fileUnreadable');
  if (file === null) {
    return null;
  }
  job.assertCanContinue();
  assertFileSize(file.sizeBytes);
  const text = await mapRejection(file.readText(), 'fileUnreadable');
  // Some document providers report no size.
  assertFileSize(text.length);
  return { fileName: file.name, text };
}

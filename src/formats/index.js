import { readRecordingInSlices } from './recordingReader';
import { writeRecordingInSlices } from './recordingWriter';

export {
  assertFileSize,
  MAX_FILE_SIZE_BYTES,
  MAX_FILE_SIZE_MB,
} from './limits';
export {
  EXPORT_FORMATS,
  getExportFormat,
  getMimeType,
} from './recordingWriter';
export { TransferError } from './transferError';
export { readRecordingInSlices, writeRecordingInSlices };

function runToCompletion(generator) {
  let step = generator.next();
  while (!step.done) {
    step = generator.next();
  }
  return step.value;
}

/** The blocking form of `readRecordingInSlices`. */
export function readRecording(text) {
  return runToCompletion(readRecordingInSlices(text));
}

/** The blocking form of `writeRecordingInSlices`. */
export function writeRecording(format, recording) {
  return runToCompletion(writeRecordingInSlices(format, recording));
}

import { TransferError } from './transferError';

export const BYTES_PER_MB = 1000 * 1000;
export const MAX_FILE_SIZE_MB = 100;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * BYTES_PER_MB;

/** The number of characters that are searched for a file's header. */
export const MAX_HEADER_LENGTH = 64 * 1024;

/** The number of characters that a reader parses between two yields. */
export const SLICE_LENGTH = 32 * 1024;

export function assertFileSize(sizeBytes) {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new TransferError('fileTooLarge', { limitMb: MAX_FILE_SIZE_MB });
  }
}

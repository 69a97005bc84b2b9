import { createI18n } from '../i18n';

const MAX_QUOTED_VALUE_LENGTH = 40;

/**
 * A failure whose cause the user is told. `code` is a key of `transfer.errors`
 * in the translations, `values` fills it in, and `message` is its English text.
 */
export class TransferError extends Error {
  constructor(code, values = {}) {
    super(createI18n('en').t(`transfer.errors.${code}`, values));
    this.name = 'TransferError';
    this.code = code;
    this.values = values;
  }
}

/** Creates an error that quotes the start of `text` from line `lineNumber`. */
export function createValueError(code, text, lineNumber) {
  return new TransferError(code, {
    lineNumber,
    value: text.slice(0, MAX_QUOTED_VALUE_LENGTH).replace(/\s+/g, ' ').trim(),
  });
}

/** Awaits `promise`, and reports an unexplained rejection as the error `code`. */
export async function mapRejection(promise, code) {
  try {
    return await promise;
  } catch (cause) {
    throw cause instanceof TransferError
      ? cause
      : Object.assign(new TransferError(code), { cause });
  }
}

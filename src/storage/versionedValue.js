import * as v from 'valibot';

const FORMAT_VERSION = 1;

export function encodeVersioned(data) {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/**
 * Parses a stored `text` against `schema`. Returns `{ status, data }`, where
 * `status` is 'ok', 'missing', 'damaged' or 'newer'; only 'ok' has `data`.
 */
export function decodeVersioned(text, schema) {
  if (text === null) {
    return { status: 'missing' };
  }
  try {
    const { version, data } = JSON.parse(text);
    if (version > FORMAT_VERSION) {
      return { status: 'newer' };
    }
    return { status: 'ok', data: v.parse(schema, data) };
  } catch {
    return { status: 'damaged' };
  }
}

/** One key of the store, with ordered writes. */
export function createVersionedValue({ keyValueStore, key, schema }) {
  let isWritable = true;
  let lastWrite = Promise.resolve();

  /** Like `decodeVersioned`; a failed read gives the status 'unreadable'. */
  async function read() {
    const result = await keyValueStore.getItem(key).then(
      text => decodeVersioned(text, schema),
      () => ({ status: 'unreadable' }),
    );
    isWritable = result.status !== 'newer' && result.status !== 'unreadable';
    return result;
  }

  async function writeNow(data) {
    // Data that this release has not loaded is kept until the user deletes it.
    isWritable ||= (await keyValueStore.getItem(key)) === null;
    if (!isWritable) {
      throw new Error(`Key "${key}" holds a newer or unread value.`);
    }
    await keyValueStore.setItem(key, encodeVersioned(data));
  }

  /** Rejects if the store fails or holds a value that must be kept. */
  function write(data) {
    const result = lastWrite.then(() => writeNow(data));
    lastWrite = result.catch(() => {});
    return result;
  }

  return { read, write, waitForWrites: () => lastWrite };
}

import { decodeFixes } from './fixCodec';
import { parseSessionKey } from './sessionKeys';
import {
  chunkSchema,
  storedLapSchema,
  storedRecordSchema,
} from './sessionSchemas';
import { decodeVersioned } from './versionedValue';

const SCHEMA_BY_PREFIX = {
  session: storedRecordSchema,
  lap: storedLapSchema,
  fixes: chunkSchema,
};

/** Returns `[key, text]` pairs, omitting the `keys` whose read fails. */
async function readItems(keyValueStore, keys) {
  try {
    return await keyValueStore.multiGet(keys);
  } catch {
    // One unreadable value rejects the whole batch.
    const results = await Promise.allSettled(
      keys.map(async key => [key, await keyValueStore.getItem(key)]),
    );
    return results
      .filter(result => result.status === 'fulfilled')
      .map(result => result.value);
  }
}

/**
 * Reads session `keys` as `{ prefix, sessionId, status, data }`. The statuses
 * are those of `decodeVersioned`, and 'unreadable'. The `[key, text]` pairs in
 * `pendingItems` take precedence over the store.
 */
export async function readValues(keyValueStore, keys, pendingItems = []) {
  const storedItems =
    keys.length > 0 ? await readItems(keyValueStore, keys) : [];
  const textByKey = new Map([...storedItems, ...pendingItems]);
  return keys.map(key => {
    const { prefix, sessionId } = parseSessionKey(key);
    const { status, data } = textByKey.has(key)
      ? decodeVersioned(textByKey.get(key), SCHEMA_BY_PREFIX[prefix])
      : { status: 'unreadable' };
    return { prefix, sessionId, status, data };
  });
}

/** Sorts the intact `values` of one session into `{ laps, chunks }`. */
export function groupFixValues(values) {
  const listData = prefix =>
    values
      .filter(value => value.status === 'ok' && value.prefix === prefix)
      .map(value => value.data);
  return {
    laps: listData('lap').sort(
      (first, second) => first.summary.index - second.summary.index,
    ),
    chunks: listData('fixes').sort(
      (first, second) => first.blockIndex - second.blockIndex,
    ),
  };
}

/** Lists each block once, in order, with `fromIndex` <= index < `toIndex`. */
export function listBlocks(
  { laps, chunks },
  fromIndex = 0,
  toIndex = Infinity,
) {
  const blockByIndex = new Map(
    chunks.map(chunk => [chunk.blockIndex, chunk.block]),
  );
  for (const lap of laps) {
    lap.blocks.forEach((block, offset) =>
      blockByIndex.set(lap.firstBlockIndex + offset, block),
    );
  }
  return [...blockByIndex.keys()]
    .filter(index => index >= fromIndex && index < toIndex)
    .sort((first, second) => first - second)
    .map(index => blockByIndex.get(index));
}

/** Decodes `blocks` in order. A malformed block leaves a gap in the fixes. */
export function decodeBlocks(blocks) {
  return blocks.flatMap(block => {
    try {
      return decodeFixes(block);
    } catch {
      return [];
    }
  });
}

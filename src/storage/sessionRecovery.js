import { filterFixKeys, getRecordKey, listSessionIds } from './sessionKeys';
import {
  decodeBlocks,
  groupFixValues,
  listBlocks,
  readValues,
} from './sessionReader';
import { resumeBulkRemoval } from './sessionRemoval';
import { TOMBSTONE } from './sessionSchemas';

// Distance only grows, so the largest marks the latest totals.
function findLatestTotals(values) {
  return values
    .map(value => value.totals)
    .reduce((latest, totals) =>
      totals.distanceM >= latest.distanceM ? totals : latest,
    );
}

function mergeLapSummaries(record, laps) {
  const summaries = [...record.laps, ...laps.map(lap => lap.summary)];
  const summaryByIndex = new Map(
    summaries.map(summary => [summary.index, summary]),
  );
  return [...summaryByIndex.values()];
}

/** Ends `record` at its last stored fix, with any lap that it did not list. */
function closeRecord(record, { laps, chunks }) {
  const lastFix = decodeBlocks(listBlocks({ laps, chunks }).slice(-1)).pop();
  const summaries = mergeLapSummaries(record, laps);
  return {
    ...record,
    endedAtMs: lastFix?.t ?? record.startedAtMs,
    totals: findLatestTotals([record, ...laps, ...chunks]),
    noLapReason: summaries.length > 0 ? null : record.noLapReason,
    laps: summaries,
  };
}

/** Returns an open, unnamed record in place of a lost one, or null. */
function createReplacementRecord(fixValues) {
  const [firstFix] = decodeBlocks(listBlocks(fixValues).slice(0, 1));
  const startedAtMs = firstFix?.t ?? fixValues.laps[0]?.summary.startedAtMs;
  if (startedAtMs === undefined) {
    return null;
  }
  return {
    name: '',
    startedAtMs,
    endedAtMs: null,
    totals: { topSpeedKmh: 0, distanceM: 0 },
    noLapReason: 'unfinished',
    laps: [],
  };
}

async function recoverRecord(keyValueStore, keys, recordValue) {
  const fixKeys = filterFixKeys(keys, recordValue.sessionId);
  const values = [recordValue, ...(await readValues(keyValueStore, fixKeys))];
  if (values.some(value => value.status === 'newer')) {
    return { status: 'newer', record: null };
  }
  const fixValues = groupFixValues(values);
  const record = recordValue.data ?? createReplacementRecord(fixValues);
  const isPartial = values.some(value => value.status === 'unreadable');
  return {
    status: isPartial ? 'partial' : 'recovered',
    record: record && closeRecord(record, fixValues),
  };
}

/**
 * Reads each stored session for which `shouldLoad(id)` holds, as
 * `{ id, status, record }`. `record` is null if there is nothing to show.
 * `status` is 'ok', 'recovered' (closed or rebuilt), 'partial' (recovered
 * although a read failed), 'newer' or 'tombstone'.
 */
export async function readSessionRecords(keyValueStore, shouldLoad) {
  await resumeBulkRemoval(keyValueStore);
  const keys = await keyValueStore.getAllKeys();
  const recordKeys = listSessionIds(keys).filter(shouldLoad).map(getRecordKey);
  const results = [];
  for (const value of await readValues(keyValueStore, recordKeys)) {
    const { sessionId: id, status, data } = value;
    if (status === 'newer') {
      results.push({ id, status, record: null });
    } else if (data === TOMBSTONE) {
      results.push({ id, status: 'tombstone', record: null });
    } else if (status === 'ok' && data.endedAtMs !== null) {
      results.push({ id, status, record: data });
    } else {
      results.push({
        id,
        ...(await recoverRecord(keyValueStore, keys, value)),
      });
    }
  }
  return results;
}

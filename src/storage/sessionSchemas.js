import * as v from 'valibot';
import { createLapId, SESSION_ID_PATTERN } from './sessionKeys';
import { VARINT_TEXT_PATTERN } from './varintText';

export const MAX_SESSION_NAME_LENGTH = 60;
export const SEALED_BLOCK_LENGTH = 4000;
// With both margins, a lap value stays below Android's read limit of 2 MB.
export const MAX_LAP_BLOCK_COUNT = 250;
const MAX_MARGIN_LENGTH = 400000;
// A block is sealed by the fix that takes it to SEALED_BLOCK_LENGTH.
const MAX_BLOCK_LENGTH = SEALED_BLOCK_LENGTH + 100;
const MAX_DATE_MS = 8.64e15;

/** Replaces a record while its session is being added or deleted. */
export const TOMBSTONE = 'tombstone';

const quantitySchema = v.pipe(v.number(), v.finite(), v.minValue(0));
const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const epochSchema = v.pipe(
  v.number(),
  v.minValue(-MAX_DATE_MS),
  v.maxValue(MAX_DATE_MS),
);
const sessionIdSchema = v.pipe(v.string(), v.regex(SESSION_ID_PATTERN));

function createBlockSchema(maxLength) {
  return v.pipe(
    v.string(),
    v.maxLength(maxLength),
    v.regex(VARINT_TEXT_PATTERN),
  );
}

const totalsSchema = v.object({
  topSpeedKmh: quantitySchema,
  distanceM: quantitySchema,
});

const lapSummarySchema = v.object({
  index: countSchema,
  layout: v.picklist(['full', 'btg']),
  startedAtMs: epochSchema,
  timeMs: countSchema,
  sectorMs: v.array(countSchema),
  invalidReason: v.nullable(v.picklist(['leftCircuit', 'signalGap'])),
  topSpeedKmh: quantitySchema,
  topSpeedDistM: v.nullable(quantitySchema),
});

const recordSchema = v.object({
  name: v.pipe(v.string(), v.maxLength(MAX_SESSION_NAME_LENGTH)),
  startedAtMs: epochSchema,
  endedAtMs: v.nullable(epochSchema),
  totals: totalsSchema,
  noLapReason: v.nullable(
    v.picklist(['noFix', 'offCircuit', 'noStart', 'unfinished', 'timingOff']),
  ),
  laps: v.array(lapSummarySchema),
});

export const storedRecordSchema = v.union([recordSchema, v.literal(TOMBSTONE)]);

export const storedLapSchema = v.object({
  summary: lapSummarySchema,
  totals: totalsSchema,
  firstBlockIndex: countSchema,
  blockCount: countSchema,
  leadIn: createBlockSchema(MAX_MARGIN_LENGTH),
  blocks: v.pipe(
    v.array(createBlockSchema(MAX_BLOCK_LENGTH)),
    v.maxLength(MAX_LAP_BLOCK_COUNT),
  ),
  leadOut: createBlockSchema(MAX_MARGIN_LENGTH),
});

export const chunkSchema = v.object({
  blockIndex: countSchema,
  totals: totalsSchema,
  block: createBlockSchema(MAX_BLOCK_LENGTH),
});

export const deletedIdsSchema = v.array(sessionIdSchema);

/** One ended session with all of its fixes, as plain JSON. */
export const sessionArchiveSchema = v.object({
  id: sessionIdSchema,
  record: v.object({ ...recordSchema.entries, endedAtMs: epochSchema }),
  laps: v.array(storedLapSchema),
  chunks: v.array(chunkSchema),
});

function toIsoString(epochMs) {
  return new Date(epochMs).toISOString();
}

/** Expands a stored `record` to the Session that screens and selectors read. */
export function toSession({ id, record }) {
  const isActive = record.endedAtMs === null;
  return {
    id,
    name: record.name,
    state: isActive ? 'active' : 'ended',
    startedAtMs: record.startedAtMs,
    startedAt: toIsoString(record.startedAtMs),
    endedAt: isActive ? null : toIsoString(record.endedAtMs),
    ...record.totals,
    noLapReason: record.noLapReason,
    lapCount: record.laps.length,
    laps: record.laps.map(summary => ({
      ...summary,
      id: createLapId(id, summary.index),
      sessionId: id,
      startedAt: toIsoString(summary.startedAtMs),
      valid: summary.invalidReason === null,
    })),
  };
}

import * as v from 'valibot';
import { createVersionedValue } from './versionedValue';

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const measurementSchema = v.nullable(v.number());

const conditionEntries = {
  time: timestampSchema,
  tempC: measurementSchema,
  windKmh: measurementSchema,
  weatherCode: measurementSchema,
};

export const timetableSchema = v.array(
  v.object({
    date: v.pipe(v.string(), v.isoDate()),
    periods: v.array(
      v.object({ start: timestampSchema, end: timestampSchema }),
    ),
    message: v.object({ en: v.string(), de: v.string() }),
  }),
);

export const forecastSchema = v.object({
  current: v.nullable(v.object(conditionEntries)),
  hours: v.array(
    v.object({ ...conditionEntries, precipPct: measurementSchema }),
  ),
});

export const rainSchema = v.record(
  v.string(),
  v.array(v.object({ start: timestampSchema, precipMm: measurementSchema })),
);

export const webcamSchema = v.object({
  id: v.string(),
  title: v.string(),
  imageUrl: v.string(),
  capturedAt: timestampSchema,
  aspectRatio: v.number(),
  imageDataUri: v.pipe(v.string(), v.startsWith('data:image/')),
});

/** The stored `{ data, fetchedAt }` of one feed. */
export function createFeedCache({ keyValueStore, feedKey, dataSchema }) {
  return createVersionedValue({
    keyValueStore,
    key: `cache:${feedKey}`,
    schema: v.object({ data: dataSchema, fetchedAt: timestampSchema }),
  });
}

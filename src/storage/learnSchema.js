import * as v from 'valibot';
import { GRADES } from '../engine/learning/ownNotes';

export const OWN_NOTES_KEY = 'learn:notes';
export const QUIZ_PROGRESS_KEY = 'learn:quiz';

const MAX_ID_LENGTH = 64;
const MAX_BACKUP_ENTRY_COUNT = 1000;

// Corner and caution ids of other releases are valid, so that they are kept.
const idSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_ID_LENGTH),
  v.regex(/^[a-z][\w-]*$/),
);
const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

// A missing field keeps the bundled value; `caution: null` removes the caution.
const ownNoteSchema = v.object({
  severity: v.optional(v.picklist(GRADES)),
  caution: v.optional(v.nullable(idSchema)),
});

const quizEntrySchema = v.object({
  streak: countSchema,
  correctCount: countSchema,
  answeredAtMs: v.pipe(v.number(), v.finite()),
});

/** Entries by corner id. A damaged entry is dropped, and the others load. */
function createStoredEntriesSchema(entrySchema) {
  return v.pipe(
    v.record(v.string(), v.fallback(entrySchema, null)),
    v.transform(entries =>
      Object.fromEntries(
        Object.entries(entries).filter(
          ([cornerId, entry]) => entry !== null && v.is(idSchema, cornerId),
        ),
      ),
    ),
  );
}

function createBackupEntriesSchema(entrySchema) {
  return v.pipe(
    v.record(idSchema, entrySchema),
    v.maxEntries(MAX_BACKUP_ENTRY_COUNT),
  );
}

export const ownNotesSchema = createStoredEntriesSchema(ownNoteSchema);
export const quizProgressSchema = createStoredEntriesSchema(quizEntrySchema);

export const learnBackupSchema = v.object({
  ownNotes: createBackupEntriesSchema(ownNoteSchema),
  quizProgress: createBackupEntriesSchema(quizEntrySchema),
});

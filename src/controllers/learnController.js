import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import {
  applyOwnNotes,
  createOwnNote,
  getBundledCorner,
} from '../engine/learning/ownNotes';
import { applyAnswer } from '../engine/learning/quizProgress';
import {
  learnBackupSchema,
  OWN_NOTES_KEY,
  ownNotesSchema,
  QUIZ_PROGRESS_KEY,
  quizProgressSchema,
} from '../storage/learnSchema';
import { createVersionedValue } from '../storage/versionedValue';
import { corners as bundledCorners } from '../track';
import { createLearnVoice } from './learnVoice';

/** Owns the driver's own notes and quiz progress, both by corner id. */
export function createLearnController(runtime) {
  const { services, drive, showToast } = runtime;
  const { clock, keyValueStore } = services;
  const store = createStore(() => ({
    corners: bundledCorners,
    ownNotes: {},
    quizProgress: {},
  }));
  const voice = createLearnVoice(runtime);
  const storedNotes = createVersionedValue({
    keyValueStore,
    key: OWN_NOTES_KEY,
    schema: ownNotesSchema,
  });
  const storedProgress = createVersionedValue({
    keyValueStore,
    key: QUIZ_PROGRESS_KEY,
    schema: quizProgressSchema,
  });

  function publishOwnNotes(ownNotes) {
    const corners = applyOwnNotes(ownNotes);
    drive.setOptions({ corners });
    store.setState({ ownNotes, corners });
  }

  async function readEntries(storedValue, failureMessageKey) {
    const { status, data = {} } = await storedValue.read();
    if (status !== 'ok' && status !== 'missing') {
      showToast(failureMessageKey);
    }
    return data;
  }

  async function load() {
    const [quizProgress, ownNotes] = await Promise.all([
      readEntries(storedProgress, 'learn.storage.quizNotLoaded'),
      readEntries(storedNotes, 'learn.storage.notesNotLoaded'),
    ]);
    store.setState({ quizProgress });
    publishOwnNotes(ownNotes);
  }

  /** Sets `note`, which is `{ severity, caution }`, as the corner's call. */
  async function setOwnNote(cornerId, note) {
    const ownNote = createOwnNote(getBundledCorner(cornerId), note);
    const ownNotes = { ...store.getState().ownNotes, [cornerId]: ownNote };
    if (ownNote === null) {
      delete ownNotes[cornerId];
    }
    publishOwnNotes(ownNotes);
    await storedNotes
      .write(ownNotes)
      .catch(() => showToast('learn.storage.noteNotSaved'));
  }

  function resetOwnNote(cornerId) {
    return setOwnNote(cornerId, getBundledCorner(cornerId));
  }

  async function recordAnswer(cornerId, isCorrect) {
    const previous = store.getState().quizProgress;
    const entry = applyAnswer(
      previous[cornerId],
      isCorrect,
      clock.getEpochMs(),
    );
    const quizProgress = { ...previous, [cornerId]: entry };
    store.setState({ quizProgress });
    await storedProgress
      .write(quizProgress)
      .catch(() => showToast('learn.storage.quizNotSaved'));
  }

  function exportBackup() {
    const { ownNotes, quizProgress } = store.getState();
    return { ownNotes, quizProgress };
  }

  /**
   * Adds the entries of `data` for corners that have none, and returns how
   * many. Rejects if `data` fails `learnBackupSchema` or a write fails.
   */
  async function restoreBackup(data) {
    const backup = v.parse(learnBackupSchema, data, { abortEarly: true });
    const current = exportBackup();
    const ownNotes = { ...backup.ownNotes, ...current.ownNotes };
    const quizProgress = { ...backup.quizProgress, ...current.quizProgress };
    const noteCount = countAddedKeys(current.ownNotes, ownNotes);
    const quizCount = countAddedKeys(current.quizProgress, quizProgress);
    if (noteCount > 0) {
      await storedNotes.write(ownNotes);
      publishOwnNotes(ownNotes);
    }
    if (quizCount > 0) {
      await storedProgress.write(quizProgress);
      store.setState({ quizProgress });
    }
    return { noteCount, quizCount };
  }

  async function reset() {
    await storedNotes.waitForWrites();
    await storedProgress.waitForWrites();
    store.setState({ quizProgress: {} });
    publishOwnNotes({});
  }

  return {
    store,
    voice,
    load,
    setOwnNote,
    resetOwnNote,
    recordAnswer,
    exportBackup,
    restoreBackup,
    reset,
    dispose: voice.dispose,
  };
}

function countAddedKeys(before, after) {
  return Object.keys(after).length - Object.keys(before).length;
}

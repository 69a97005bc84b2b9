import * as v from 'valibot';
import { createSessionId } from '../storage/sessionKeys';
import { createSessionRepository } from '../storage/sessionRepository';
import { sessionArchiveSchema } from '../storage/sessionSchemas';
import { createSessionList } from './sessionList';
import { getDefaultSessionName, normalizeSessionName } from './sessionName';
import { startSessionRecorder } from './sessionRecorder';
import { SESSION_TIMEOUT_MINUTES, watchFixTimeout } from './sessionTimeout';
import { createWriteMonitor } from './sessionWriteMonitor';

/**
 * Owns the session lifecycle. An action changes the store at once; its promise
 * resolves after the first attempt to write, and failed writes are retried.
 */
export function createSessionController(runtime) {
  const { services, drive, settings, i18n, showToast } = runtime;
  const { clock, keyValueStore } = services;
  const list = createSessionList(settings);
  const { store } = list;
  const writeMonitor = createWriteMonitor({
    clock,
    store,
    showToast,
    retryWrites: () => repository.retryWrites(),
  });
  const repository = createSessionRepository({
    keyValueStore,
    onWriteStatus: writeMonitor.handleWriteStatus,
  });
  // Includes deleted sessions and those of a newer format.
  const knownIds = new Set();
  let recording = null;
  let lastAddition = Promise.resolve();

  function applyDefaultName(record) {
    return record.name
      ? record
      : { ...record, name: getDefaultSessionName(record.startedAtMs, i18n) };
  }

  async function updateRecord(id, patch) {
    const record = applyDefaultName({ ...list.getRecord(id), ...patch });
    const write = repository.getWriter(id).saveRecord(record);
    list.setRecords([{ id, record }]);
    await write;
  }

  async function load() {
    const isUnknown = id => !knownIds.has(id);
    const results = await repository.readRecords(isUnknown).catch(() => null);
    let hasLoadError = results === null;
    const entries = [];
    for (const { id, status, record } of results ?? []) {
      if (status === 'partial' && record === null) {
        hasLoadError = true;
        continue;
      }
      knownIds.add(id);
      if (record) {
        entries.push({ id, record: applyDefaultName(record) });
      }
      if (status === 'tombstone') {
        repository.deleteSession(id);
      } else if (status === 'recovered' && record) {
        repository.getWriter(id).saveRecord(record);
      }
    }
    list.setRecords(entries);
    store.setState({ hasLoadError });
  }

  function reserveSessionId(startedAtMs) {
    let offsetMs = 0;
    while (knownIds.has(createSessionId(startedAtMs + offsetMs))) {
      offsetMs += 1;
    }
    const id = createSessionId(startedAtMs + offsetMs);
    knownIds.add(id);
    return id;
  }

  /** Does nothing while a session is active. */
  async function startSession() {
    if (recording) {
      return;
    }
    const startedAtMs = clock.getEpochMs();
    const id = reserveSessionId(startedAtMs);
    const recorder = startSessionRecorder({
      drive,
      writer: repository.getWriter(id),
      shouldRecordLaps: () => settings.store.getState().lapTimes !== 'off',
      onRecordChange: patch => updateRecord(id, patch),
    });
    const cancelTimeout = watchFixTimeout({
      services,
      drive,
      onTimeout: handleFixTimeout,
    });
    recording = { id, startedAtMs, recorder, cancelTimeout };
    await updateRecord(id, {
      name: '',
      startedAtMs,
      endedAtMs: null,
      ...recorder.getProgress(),
    });
  }

  function stopRecording() {
    recording?.cancelTimeout();
    recording?.recorder.stop();
    recording = null;
  }

  async function endSessionAt(endedAtMs) {
    const { id, recorder } = recording;
    stopRecording();
    await updateRecord(id, { ...recorder.getProgress(), endedAtMs });
    return id;
  }

  function handleFixTimeout() {
    const { lastFixAtMs } = recording.recorder.getFixTimeRange();
    endSessionAt(lastFixAtMs ?? recording.startedAtMs);
    showToast('sessions.timedOut', { minutes: SESSION_TIMEOUT_MINUTES });
  }

  /** Resolves to the id of the ended session, or null if none was active. */
  async function endSession() {
    return recording ? endSessionAt(clock.getEpochMs()) : null;
  }

  /** An empty `name` restores the default name. */
  async function renameSession(sessionId, name) {
    if (list.getRecord(sessionId)) {
      await updateRecord(sessionId, { name: normalizeSessionName(name) });
    }
  }

  async function deleteSession(sessionId) {
    if (recording?.id === sessionId) {
      stopRecording();
    }
    if (list.getRecord(sessionId)) {
      list.removeRecord(sessionId);
      await repository.deleteSession(sessionId);
    }
  }

  async function storeArchive(archive) {
    const { id, record, ...fixValues } = v.parse(sessionArchiveSchema, archive);
    const entry = { id, record: applyDefaultName(record) };
    const isAdded =
      !list.getRecord(id) &&
      (await repository.addArchive({ ...entry, ...fixValues }));
    if (isAdded) {
      knownIds.add(id);
      list.setRecords([entry]);
    }
    return isAdded;
  }

  /**
   * Adds the ended session in `archive`. Resolves to false if its id exists.
   * Rejects, and stores nothing, if `archive` is invalid or a write fails.
   */
  function addSession(archive) {
    const addition = lastAddition.then(() => storeArchive(archive));
    lastAddition = addition.catch(() => {});
    return addition;
  }

  async function readArchive(sessionId) {
    const record = list.getRecord(sessionId);
    if (!record || record.endedAtMs === null) {
      throw new Error(`Session ${sessionId} is not an ended session.`);
    }
    const fixValues = await repository.readFixValues(sessionId);
    return { id: sessionId, record, ...fixValues };
  }

  async function reset() {
    stopRecording();
    await lastAddition;
    list.removeAllRecords();
    // The caller removes every key next, and reports a failure to do so.
    await repository.deleteAllSessions().catch(() => {});
    knownIds.clear();
    store.setState({ hasLoadError: false });
  }

  function dispose() {
    stopRecording();
    repository.cancelWrites();
    writeMonitor.cancelRetry();
  }

  return {
    store,
    load,
    startSession,
    endSession,
    renameSession,
    deleteSession,
    addSession,
    readArchive,
    loadLapFixes: repository.loadLapFixes,
    loadSessionFixes: repository.loadSessionFixes,
    reset,
    dispose,
  };
}

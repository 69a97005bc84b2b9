import { createStore } from 'zustand/vanilla';
import { toSession } from '../storage/sessionSchemas';

/** Holds the records in memory, and publishes them as Sessions, newest first. */
export function createSessionList(settings) {
  const store = createStore(() => ({
    activeSession: null,
    sessions: [],
    hasUnsavedChanges: false,
    hasLoadError: false,
  }));
  const recordById = new Map();

  // Withholding the laps here keeps hidden times off every screen.
  function toVisibleSession(entry) {
    const session = toSession(entry);
    const areTimesHidden =
      session.state === 'active' &&
      settings.store.getState().lapTimes !== 'shown';
    return areTimesHidden ? { ...session, laps: [] } : session;
  }

  function compareSessions(first, second) {
    if (first.state !== second.state) {
      return first.state === 'active' ? -1 : 1;
    }
    return second.startedAtMs - first.startedAtMs;
  }

  function publishSessions(sessions) {
    const activeSession = sessions[0]?.state === 'active' ? sessions[0] : null;
    store.setState({ activeSession, sessions });
  }

  /** Adds or replaces `entries`, each `{ id, record }`. */
  function setRecords(entries) {
    const changedIds = new Set(entries.map(({ id }) => id));
    entries.forEach(({ id, record }) => recordById.set(id, record));
    publishSessions(
      [
        ...entries.map(toVisibleSession),
        ...store.getState().sessions.filter(({ id }) => !changedIds.has(id)),
      ].sort(compareSessions),
    );
  }

  function removeRecord(sessionId) {
    recordById.delete(sessionId);
    publishSessions(
      store.getState().sessions.filter(({ id }) => id !== sessionId),
    );
  }

  function removeAllRecords() {
    recordById.clear();
    publishSessions([]);
  }

  settings.store.subscribe(({ lapTimes }, previousSettings) => {
    const id = store.getState().activeSession?.id;
    if (id && lapTimes !== previousSettings.lapTimes) {
      setRecords([{ id, record: recordById.get(id) }]);
    }
  });

  return {
    store,
    getRecord: sessionId => recordById.get(sessionId),
    setRecords,
    removeRecord,
    removeAllRecords,
  };
}

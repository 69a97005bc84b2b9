import { createSessionController } from '../../src/controllers/sessionController';
import {
  findBestLap,
  selectSession,
} from '../../src/controllers/sessionSelectors';
import { createSettingsController } from '../../src/controllers/settingsController';
import { listSectionDeltas } from '../../src/engine/comparison';
import { createI18n } from '../../src/i18n';
import { createMemoryStore } from '../standIns/memoryStore';
import { createScriptedBackground } from '../standIns/scriptedBackground';
import { createVirtualClock } from '../standIns/virtualClock';
import { createReplay } from './replayDrive';

export function createSessions({ drive, keyValueStore, startEpochMs }) {
  const runtime = {
    // This clock stands still, so that a long gap does not end the session.
    services: {
      clock: createVirtualClock({ startEpochMs }),
      keyValueStore,
      background: createScriptedBackground(),
    },
    drive,
    i18n: createI18n('en'),
    showToast(translationKey) {
      console.error(runtime.i18n.t(translationKey));
    },
  };
  return createSessionController({
    ...runtime,
    settings: createSettingsController(runtime),
  });
}

function countStoredBytes({ values }) {
  return [...values]
    .flat()
    .reduce((byteCount, text) => byteCount + Buffer.byteLength(text), 0);
}

async function describeLaps(laps, sessions) {
  const recordings = await Promise.all(
    laps.map(async lap => ({
      lap,
      fixes: await sessions.loadLapFixes(lap.id),
    })),
  );
  return recordings.map(recording => {
    const { layout, timeMs, sectorMs, valid, invalidReason } = recording.lap;
    const bestRecording = recordings[laps.indexOf(findBestLap(laps, layout))];
    const isComparable = bestRecording && invalidReason !== 'leftCircuit';
    return {
      layout,
      timeMs,
      sectorMs,
      valid,
      againstBest: isComparable
        ? listSectionDeltas(recording, bestRecording)
        : [],
    };
  });
}

/**
 * Records `fixes` as one session through the app's controllers and storage.
 * Returns the `report`, and `loadRecording()` for the stored session's fixes.
 */
export async function replaySession(fixes, options) {
  const { drive, play } = createReplay(fixes, options);
  const keyValueStore = createMemoryStore();
  const sessions = createSessions({
    drive,
    keyValueStore,
    startEpochMs: Math.round(fixes[0].t),
  });
  await sessions.load();
  await sessions.startSession();
  const { calls, modes } = await play();
  const sessionId = await sessions.endSession();
  const { name, laps, topSpeedKmh, distanceM } = selectSession(
    sessions.store.getState(),
    sessionId,
  );
  return {
    report: {
      fixes: fixes.length,
      calls,
      modes,
      laps: await describeLaps(laps, sessions),
      topSpeedKmh,
      distanceM,
      storedBytes: countStoredBytes(keyValueStore),
    },
    loadRecording: async () => ({
      name,
      fixes: await sessions.loadSessionFixes(sessionId),
    }),
  };
}

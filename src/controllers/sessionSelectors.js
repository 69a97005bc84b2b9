import { parseLapId } from '../storage/sessionKeys';

/** Returns the fastest valid lap of `layout` among `laps`, or null. */
export function findBestLap(laps, layout) {
  let bestLap = null;
  for (const lap of laps) {
    const isCandidate = lap.valid && lap.layout === layout;
    if (isCandidate && (bestLap === null || lap.timeMs < bestLap.timeMs)) {
      bestLap = lap;
    }
  }
  return bestLap;
}

/** Returns the best lap of the layout with more valid laps in `session`. */
export function findSessionBestLap(session) {
  const validLaps = session.laps.filter(lap => lap.valid);
  const fullLapCount = validLaps.filter(lap => lap.layout === 'full').length;
  const layout = 2 * fullLapCount >= validLaps.length ? 'full' : 'btg';
  return findBestLap(validLaps, layout);
}

export function listLaps(sessions) {
  return sessions.flatMap(session => session.laps);
}

// Drive runs its selectors on every render, and a season has thousands of laps.
const personalBestsBySessions = new WeakMap();

export function selectPersonalBest({ sessions }, layout) {
  if (!personalBestsBySessions.has(sessions)) {
    const laps = listLaps(sessions);
    personalBestsBySessions.set(sessions, {
      full: findBestLap(laps, 'full'),
      btg: findBestLap(laps, 'btg'),
    });
  }
  return personalBestsBySessions.get(sessions)[layout] ?? null;
}

export function selectSession({ sessions }, sessionId) {
  return sessions.find(session => session.id === sessionId) ?? null;
}

export function selectLap(state, lapId) {
  const session = lapId && selectSession(state, parseLapId(lapId).sessionId);
  return session?.laps.find(lap => lap.id === lapId) ?? null;
}

/** Returns the fastest other valid lap with the layout of `lap`, or null. */
export function selectReferenceLap({ sessions }, lap) {
  const otherLaps = listLaps(sessions).filter(({ id }) => id !== lap.id);
  return findBestLap(otherLaps, lap.layout);
}

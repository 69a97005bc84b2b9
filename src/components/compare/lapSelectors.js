import { findBestLap, listLaps } from '../../controllers/sessionSelectors';

/** Returns every other lap with the layout of `lap`, valid or not. */
export function listComparableLaps(sessions, lap) {
  return listLaps(sessions).filter(
    ({ id, layout }) => layout === lap.layout && id !== lap.id,
  );
}

/** Returns the best comparable lap, or else an invalid one, or else null. */
export function findDefaultReference(sessions, lap) {
  const laps = listComparableLaps(sessions, lap);
  return findBestLap(laps, lap.layout) ?? laps[0] ?? null;
}

/** Returns each session's best lap of `layout`, oldest first. */
export function listSessionBests(sessions, layout) {
  return sessions
    .map(session => findBestLap(session.laps, layout))
    .filter(lap => lap !== null)
    .sort((first, second) => first.startedAtMs - second.startedAtMs);
}

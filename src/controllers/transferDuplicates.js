// One logger's exports of a drive differ by rounding and by up to a second.
const START_TOLERANCE_MS = 1500;
const DURATION_TOLERANCE_MS = 50;
const DISTANCE_TOLERANCE_FRACTION = 0.01;
const TOP_SPEED_TOLERANCE_KMH = 1;

function isWithin(first, second, tolerance) {
  return Math.abs(first - second) <= tolerance;
}

// The sector times tell a drive from that of a car following closely.
function hasSameTimes(lap, other) {
  return (
    lap.layout === other.layout &&
    isWithin(lap.timeMs, other.timeMs, DURATION_TOLERANCE_MS) &&
    lap.sectorMs.every((sectorMs, index) =>
      isWithin(sectorMs, other.sectorMs[index], DURATION_TOLERANCE_MS),
    )
  );
}

function containsLaps(session, laps, hasDate) {
  return laps.every(lap =>
    session.laps.some(
      other =>
        (!hasDate ||
          isWithin(lap.startedAtMs, other.startedAtMs, START_TOLERANCE_MS)) &&
        hasSameTimes(lap, other),
    ),
  );
}

function overlapsInTime(session, other) {
  return (
    session.startedAt <= other.endedAt && other.startedAt <= session.endedAt
  );
}

function hasSameTimeRange(session, other) {
  return ['startedAt', 'endedAt'].every(key =>
    isWithin(
      Date.parse(session[key]),
      Date.parse(other[key]),
      START_TOLERANCE_MS,
    ),
  );
}

function hasSameTotals(session, other) {
  const toleranceM = session.distanceM * DISTANCE_TOLERANCE_FRACTION;
  return (
    isWithin(session.distanceM, other.distanceM, toleranceM) &&
    isWithin(session.topSpeedKmh, other.topSpeedKmh, TOP_SPEED_TOLERANCE_KMH)
  );
}

/**
 * Returns the one of `sessions` that already holds the drive `candidate`, or
 * undefined. If `hasDate` is false, the times of day are not compared.
 */
export function findSameDrive(sessions, candidate, { hasDate = true } = {}) {
  if (candidate.laps.length > 0) {
    return sessions.find(session =>
      containsLaps(session, candidate.laps, hasDate),
    );
  }
  return sessions.find(
    session =>
      (hasDate && hasSameTimeRange(session, candidate)) ||
      ((!hasDate || overlapsInTime(session, candidate)) &&
        hasSameTotals(session, candidate)),
  );
}

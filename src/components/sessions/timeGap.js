import { formatDelta } from '../../utils/format';

const DISPLAY_STEP_MS = 10;

function truncateTime(timeMs) {
  return timeMs - (timeMs % DISPLAY_STEP_MS);
}

/** Formats the gap between two times so that it matches their shown digits. */
export function formatTimeGap(timeMs, referenceTimeMs) {
  return formatDelta(truncateTime(timeMs) - truncateTime(referenceTimeMs));
}

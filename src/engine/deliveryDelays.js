// Stale fixes come singly or in short bursts.
const LOOKAHEAD_FIX_COUNT = 5;

/**
 * Returns, for each of the recorded `fixes`, the milliseconds between the
 * previous delivery and its own. A fix stamped in the past, or ahead of the
 * fixes that follow it, takes no time.
 */
export function getDeliveryDelays(fixes) {
  let clockMs = fixes[0]?.t;
  return fixes.map(({ t }, index) => {
    const nextTimeMs = fixes[index + 1]?.t;
    const laterTimeMs = fixes[index + LOOKAHEAD_FIX_COUNT]?.t;
    const isAheadOfSequence = nextTimeMs < t && nextTimeMs > clockMs;
    if (isAheadOfSequence || t <= clockMs) {
      // If the step back persists, the receiver's clock was corrected.
      clockMs =
        t < laterTimeMs && laterTimeMs < clockMs && nextTimeMs < clockMs
          ? t
          : clockMs;
      return 0;
    }
    const delayMs = t - clockMs;
    clockMs = t;
    return delayMs;
  });
}

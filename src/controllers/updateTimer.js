import { clamp } from '../utils/math';
import { MS_PER_SECOND } from '../utils/units';

// A timer this much overdue when a fix arrives counts as stalled.
const STALL_THRESHOLD_MS = 250;
// Short enough to fire between two fixes, which proves that timers run.
const PROBE_DELAY_MS = 500;
const MAX_FIX_INTERVAL_MS = 1000;
// Without timers, a note is at most this late, and otherwise early.
const ACCEPTED_DELAY_MS = 280;

/**
 * The drive controller's single timer. A locked Android phone can stall
 * timers while fixes still arrive; this detects that, and then asks for notes
 * to be fired ahead of the next fix.
 */
export function createUpdateTimer(clock, onTimeout) {
  let timerId = null;
  let probeId = null;
  let probeDueAtMs = Infinity;
  let lastFixAtMs = -Infinity;
  let fixIntervalMs = MAX_FIX_INTERVAL_MS;

  function schedule(dueAtMs, nowMs) {
    clock.clearTimeout(timerId);
    timerId =
      dueAtMs === Infinity
        ? null
        : clock.setTimeout(onTimeout, Math.max(1, Math.ceil(dueAtMs - nowMs)));
  }

  function handleProbe() {
    probeDueAtMs = Infinity;
  }

  function recordFix(nowMs) {
    // The decay keeps one repeated fix from shortening the interval.
    fixIntervalMs = clamp(
      nowMs - lastFixAtMs,
      0.9 * fixIntervalMs,
      MAX_FIX_INTERVAL_MS,
    );
    lastFixAtMs = nowMs;
    if (probeDueAtMs === Infinity) {
      probeDueAtMs = nowMs + PROBE_DELAY_MS;
      probeId = clock.setTimeout(handleProbe, PROBE_DELAY_MS);
    }
  }

  function getLookaheadSec(nowMs) {
    const isStalled = nowMs - probeDueAtMs > STALL_THRESHOLD_MS;
    return isStalled
      ? Math.max(0, lastFixAtMs + fixIntervalMs - ACCEPTED_DELAY_MS - nowMs) /
          MS_PER_SECOND
      : 0;
  }

  function cancel() {
    clock.clearTimeout(timerId);
    clock.clearTimeout(probeId);
  }

  return { schedule, recordFix, getLookaheadSec, cancel };
}

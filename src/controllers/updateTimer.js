import { MAX_PREDICTION_MS } from '../engine/locator';
import { NO_LOOKAHEAD } from '../engine/noteScheduler';
import { clamp } from '../utils/math';
import { MS_PER_SECOND } from '../utils/units';

// A timer this much overdue when a fix arrives counts as stalled.
const STALL_THRESHOLD_MS = 250;
// Short enough to fire between two fixes, which proves that timers run.
const PROBE_DELAY_MS = 500;
const MAX_FIX_INTERVAL_MS = 1000;
// Without timers, a note is at most this late, and otherwise early.
const ACCEPTED_DELAY_MS = 280;
// For this long after a dropout, another one is expected.
const DROPOUT_MEMORY_MS = 120000;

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
  let lastDropout = { atMs: -Infinity, durationMs: 0 };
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
    const durationMs = nowMs - lastFixAtMs;
    if (
      durationMs > 1.5 * MAX_FIX_INTERVAL_MS &&
      durationMs < MAX_PREDICTION_MS
    ) {
      lastDropout = { atMs: nowMs, durationMs };
    }
    // The decay keeps one repeated fix from shortening the interval.
    fixIntervalMs = clamp(durationMs, 0.9 * fixIntervalMs, MAX_FIX_INTERVAL_MS);
    lastFixAtMs = nowMs;
    if (probeDueAtMs === Infinity) {
      probeDueAtMs = nowMs + PROBE_DELAY_MS;
      probeId = clock.setTimeout(handleProbe, PROBE_DELAY_MS);
    }
  }

  function getLookahead(nowMs) {
    if (nowMs - probeDueAtMs <= STALL_THRESHOLD_MS) {
      return NO_LOOKAHEAD;
    }
    const getSecondsUntil = delayMs =>
      Math.max(0, lastFixAtMs + delayMs - nowMs) / MS_PER_SECOND;
    const expectsDropout = nowMs - lastDropout.atMs < DROPOUT_MEMORY_MS;
    return {
      leadSec: getSecondsUntil(fixIntervalMs - ACCEPTED_DELAY_MS),
      deadlineSec: getSecondsUntil(
        expectsDropout ? lastDropout.durationMs : fixIntervalMs,
      ),
    };
  }

  function cancel() {
    clock.clearTimeout(timerId);
    clock.clearTimeout(probeId);
  }

  return { schedule, recordFix, getLookahead, cancel };
}

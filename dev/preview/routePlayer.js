import { getDeliveryDelays } from '../../src/engine/deliveryDelays';
import {
  simulateDemoLaps,
  simulateRemoteDrive,
  simulateRoad,
  simulateShortcutLap,
  simulateTouristLaps,
} from '../simulator';

const WATCH_POLL_INTERVAL_MS = 100;

const ROUTE_SIMULATORS = {
  flying: simulateDemoLaps,
  tourist: simulateTouristLaps,
  shortcut: simulateShortcutLap,
  road: simulateRoad,
  remote: simulateRemoteDrive,
};

/** Plays fixes into `location`, restamped to `clock`, while the app watches. */
export function createRoutePlayer({ clock, location }) {
  let timerId = null;
  let progress = 0;

  function playFixes(fixes) {
    const delaysMs = getDeliveryDelays(fixes);
    let timeOffsetMs = null;

    function deliverFix(index) {
      if (!location.isWatching()) {
        timeOffsetMs = null;
        timerId = clock.setTimeout(
          () => deliverFix(index),
          WATCH_POLL_INTERVAL_MS,
        );
        return;
      }
      progress = (index + 1) / fixes.length;
      timeOffsetMs ??= clock.getEpochMs() - fixes[index].t;
      if (index + 1 < fixes.length) {
        timerId = clock.setTimeout(
          () => deliverFix(index + 1),
          delaysMs[index + 1],
        );
      }
      location.emitFix({ ...fixes[index], t: fixes[index].t + timeOffsetMs });
    }

    clock.clearTimeout(timerId);
    progress = 0;
    if (fixes.length > 0) {
      deliverFix(0);
    }
  }

  /** Plays a key of ROUTE_SIMULATORS; any other name stops playback. */
  function playRoute(routeName) {
    playFixes(ROUTE_SIMULATORS[routeName]?.().fixes ?? []);
  }

  return { playFixes, playRoute, getProgress: () => progress };
}

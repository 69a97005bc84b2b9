import { createDriveController } from '../../src/controllers/driveController';
import { getDeliveryDelays } from '../../src/engine/deliveryDelays';
import { createTimedSpeech } from '../standIns/timedSpeech';
import { createVirtualClock } from '../standIns/virtualClock';

/**
 * Sets up the app's drive controller on a virtual clock. `play()` delivers
 * `fixes` and returns the calls, modes and laps, with times in epoch ms.
 */
export function createReplay(fixes, { hasTimers = true, ...options } = {}) {
  const startEpochMs = fixes[0].t;
  const clock = createVirtualClock({ startEpochMs });
  // Speech events come from the system, so they arrive without timers too.
  const speech = createTimedSpeech(clock);
  const appClock = hasTimers ? clock : { ...clock, setTimeout: () => null };
  const drive = createDriveController({ clock: appClock, speech, options });
  const spokenCalls = [];
  const modes = [{ t: startEpochMs, mode: drive.store.getState().mode }];
  const laps = [];

  drive.subscribeToEvents(event => {
    if (event.type === 'call') {
      spokenCalls.push({
        call: event.call,
        utterance: speech.utterances.at(-1),
      });
    } else if (event.type === 'mode') {
      modes.push({ t: clock.getEpochMs(), mode: event.mode });
    } else if (event.type === 'lapFinished') {
      laps.push(event.lap);
    }
  });

  async function play() {
    const delaysMs = getDeliveryDelays(fixes);
    for (let index = 0; index < fixes.length; index++) {
      await clock.advance(delaysMs[index]);
      drive.handleFix(fixes[index]);
    }
    const calls = spokenCalls.map(({ call, utterance }) => ({
      cornerIds: call.cornerIds,
      dueAt: startEpochMs + call.dueAtMs,
      spokenAt: utterance.startedAt,
      endedAt: utterance.endedAt,
      text: call.text,
    }));
    return {
      calls,
      modes,
      laps,
      utterances: speech.utterances,
      ...drive.getTotals(),
    };
  }

  return { clock: appClock, drive, play };
}

/** Replays `fixes` with lap timing on and without storage. */
export function replayDrive(fixes, options) {
  const { drive, play } = createReplay(fixes, options);
  drive.startTiming();
  return play();
}

import { createFixJournal } from '../storage/fixJournal';

/**
 * Records the fixes and laps of `drive` as one session. `writer` receives the
 * fixes, and `onRecordChange(patch)` each change of the session's record.
 */
export function startSessionRecorder({
  drive,
  writer,
  shouldRecordLaps,
  onRecordChange,
}) {
  const journal = createFixJournal({ writer, getTotals: () => totals });
  let totals = { topSpeedKmh: 0, distanceM: 0 };
  let laps = [];
  let noLapReason = 'noFix';
  let firstFixAtMs = null;
  let lastFixAtMs = null;

  function reportProgress(nextNoLapReason) {
    noLapReason = nextNoLapReason;
    onRecordChange({ totals, noLapReason, laps });
  }

  function handleFix(fix) {
    totals = drive.getTotals();
    firstFixAtMs ??= fix.t;
    lastFixAtMs = fix.t;
    journal.addFix(fix);
    if (noLapReason === 'noFix') {
      reportProgress(fix.distM === null ? 'offCircuit' : 'noStart');
    } else if (noLapReason === 'offCircuit' && fix.distM !== null) {
      reportProgress('noStart');
    }
  }

  function handleLapStarted(layout) {
    const isRecorded = shouldRecordLaps();
    if (isRecorded) {
      journal.startLap(layout);
    }
    if (laps.length === 0) {
      reportProgress(isRecorded ? 'unfinished' : 'timingOff');
    }
  }

  function handleLapFinished(lap) {
    if (!shouldRecordLaps() || !journal.hasRunningLap(lap.layout)) {
      journal.dropLap(lap.layout);
      reportProgress(laps.length === 0 ? 'timingOff' : null);
      return;
    }
    const summary = {
      index: laps.length + 1,
      layout: lap.layout,
      startedAtMs: lap.startedAtMs,
      timeMs: lap.timeMs,
      sectorMs: lap.sectorMs,
      invalidReason: lap.invalidReason,
      topSpeedKmh: lap.topSpeedKmh,
      topSpeedDistM: lap.topSpeedDistM,
    };
    journal.finishLap(summary);
    laps = [...laps, summary];
    reportProgress(null);
  }

  function handleEvent(event) {
    if (event.type === 'fix') {
      handleFix(event.fix);
    } else if (event.type === 'lapStarted') {
      handleLapStarted(event.layout);
    } else if (event.type === 'lapFinished') {
      handleLapFinished(event.lap);
    } else if (event.type === 'lapDropped') {
      journal.dropLap(event.layout);
    }
  }

  drive.startTiming();
  const unsubscribeFromEvents = drive.subscribeToEvents(handleEvent);

  function stop() {
    drive.stopTiming();
    unsubscribeFromEvents();
    journal.close();
  }

  return {
    getProgress: () => ({ totals, noLapReason, laps }),
    getFixTimeRange: () => ({ firstFixAtMs, lastFixAtMs }),
    stop,
  };
}

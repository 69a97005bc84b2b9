import {
  corners,
  getForwardDistance,
  getSignedDistance,
  track,
} from '../../src/track';
import { WORD_DURATION_MS } from '../standIns/timedSpeech';

// A corner this soon after the first fix can be too near to be called.
const ACQUISITION_MS = 6000;
// Until then, a note can already be overdue when the car is first located.
const SETTLING_MS = 12000;

const cornerById = new Map(corners.map(corner => [corner.id, corner]));

export function getPercentile(values, fraction) {
  const sorted = [...values].sort((first, second) => first - second);
  return sorted[
    Math.min(sorted.length - 1, Math.floor(sorted.length * fraction))
  ];
}

/** Returns the time at which each grade of an English `call` has been said. */
function listGradeEndTimes({ text, spokenAt }) {
  const words = text.split(' ');
  return words.flatMap((word, index) =>
    /^(left|right)$/.test(word)
      ? [spokenAt + (index + 2) * WORD_DURATION_MS]
      : [],
  );
}

function listCornerPassages(drive) {
  const passages = [];
  for (const corner of corners) {
    for (
      let atM = getForwardDistance(drive.startDistM, corner.entryDistM);
      atM < drive.distanceM;
      atM += track.lengthM
    ) {
      passages.push({
        id: corner.id,
        atM,
        enteredAt: drive.getTimeAt(atM),
        callCount: 0,
      });
    }
  }
  return passages;
}

/**
 * Compares the `calls` of a replay with the truth of a simulated `drive`.
 * Returns the ids of the faulty corners, and each note's lead error in
 * seconds, positive when early.
 */
export function auditCalls(drive, calls, leadSec) {
  const startTimeMs = drive.fixes[0].t;
  const passages = listCornerPassages(drive);
  const faults = { missed: [], doubled: [], late: [], overlapping: [] };
  const leadErrorsSec = [];

  calls.forEach((call, callIndex) => {
    const truth = drive.getTruthAt(call.dueAt);
    const gradeEndTimes = listGradeEndTimes(call);
    call.cornerIds.forEach((id, position) => {
      const distanceM = getSignedDistance(
        truth.distM,
        cornerById.get(id).entryDistM,
      );
      const passage = passages.find(
        other =>
          other.id === id &&
          Math.abs(other.atM - truth.travelledM - distanceM) < 1,
      );
      if (!passage) {
        return;
      }
      passage.callCount += 1;
      if (
        !(gradeEndTimes[position] <= Math.min(passage.enteredAt, call.endedAt))
      ) {
        faults.late.push(id);
      }
      if (position === 0 && call.dueAt > startTimeMs + SETTLING_MS) {
        leadErrorsSec.push(distanceM / Math.max(truth.speedMps, 5) - leadSec);
      }
    });
    if (call.spokenAt < calls[callIndex - 1]?.endedAt) {
      faults.overlapping.push(call.cornerIds[0]);
    }
  });

  for (const { id, enteredAt, callCount } of passages) {
    if (callCount === 0 && enteredAt > startTimeMs + ACQUISITION_MS) {
      faults.missed.push(id);
    } else if (callCount > 1) {
      faults.doubled.push(id);
    }
  }
  return { faults, leadErrorsSec };
}

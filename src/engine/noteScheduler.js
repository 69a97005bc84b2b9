import { getForwardDistance } from '../track';
import { createCardQueue } from './cardQueue';
import {
  getDeadlineSec,
  getEntryDistanceM,
  getMinSecondsUntilDue,
  getSecondsUntilDue,
} from './noteTiming';
import {
  composeNote,
  createCornerPhrases,
  getSpareSeconds,
} from './noteWording';

const LINK_DISTANCE_M = 150;
const MAX_CORNERS_PER_NOTE = 3;
// A run of corners this close together is checked for time to say them all.
const RUN_DISTANCE_M = 220;
const MAX_RUN_LENGTH = 7;
// No run needs its first note longer than this before its first entry.
const PLANNING_HORIZON_SEC = 6;
// More than the longest lead at top speed plus a note's own length.
const CALL_MEMORY_DISTANCE_M = 1400;

/**
 * How far ahead to fire: a note fires now if it reaches its lead within
 * `leadSec`, or its last chance to be said in time within `deadlineSec`.
 */
export const NO_LOOKAHEAD = { leadSec: 0, deadlineSec: 0 };

/** Tracks which corners were called, and decides when the next note fires. */
export function createNoteScheduler() {
  const cardQueue = createCardQueue(listLinkedCorners);
  let entries = [];
  let leadSec = 0;
  let lastCalledIndex = null;
  let lastSpokenIndex = null;
  let lastSpokenName = null;

  function configure(options) {
    const { corners, vocabulary, detail } = options;
    leadSec = options.leadSec;
    entries = corners.map((corner, index) => {
      const previous = corners[(index || corners.length) - 1];
      const gapM = getForwardDistance(previous.entryDistM, corner.entryDistM);
      return {
        index,
        corner,
        gapM,
        phrases: createCornerPhrases(corner, vocabulary, detail),
        followsClosely: gapM < LINK_DISTANCE_M,
      };
    });
  }

  function getEntry(index) {
    return entries[index % entries.length];
  }

  /** Returns `firstEntry` and the entries that follow within `maxGapM` each. */
  function listRun(firstEntry, maxGapM, maxLength) {
    const run = [firstEntry];
    while (
      run.length < maxLength &&
      getEntry(firstEntry.index + run.length).gapM < maxGapM
    ) {
      run.push(getEntry(firstEntry.index + run.length));
    }
    return run;
  }

  function listNoteEntries(firstEntry) {
    return listRun(firstEntry, LINK_DISTANCE_M, MAX_CORNERS_PER_NOTE);
  }

  function listLinkedCorners(entry) {
    return listNoteEntries(entry)
      .slice(1)
      .map(({ corner }) => corner);
  }

  function findEntryAhead({ distM }) {
    let low = 0;
    let high = entries.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (entries[middle].corner.entryDistM > distM) {
        high = middle;
      } else {
        low = middle + 1;
      }
    }
    return getEntry(low);
  }

  function clearCalls() {
    lastCalledIndex = null;
    lastSpokenIndex = null;
    lastSpokenName = null;
    cardQueue.clear();
  }

  function canSayBeforeEntry({ corner, phrases }, motion) {
    // Just after joining, the position has not been smoothed yet.
    const marginM = lastCalledIndex === null ? motion.errorRadiusM : 0;
    return (
      getEntryDistanceM(corner, motion) - marginM >
      phrases.call.durationSec * motion.speedMps
    );
  }

  function findUncalledEntry(motion) {
    if (lastCalledIndex !== null) {
      const distanceM = getEntryDistanceM(
        getEntry(lastCalledIndex).corner,
        motion,
      );
      if (Math.abs(distanceM) > CALL_MEMORY_DISTANCE_M) {
        clearCalls();
      } else if (distanceM > 0) {
        return getEntry(lastCalledIndex + 1);
      }
    }
    const entry = findEntryAhead(motion);
    return canSayBeforeEntry(entry, motion) ? entry : getEntry(entry.index + 1);
  }

  function createItems(noteEntries, previousIndex, motion) {
    const isContinuation =
      previousIndex !== null && getEntry(previousIndex + 1) === noteEntries[0];
    return noteEntries.map(({ corner, phrases, followsClosely }, position) => ({
      phrases,
      isLinked: followsClosely && (position > 0 || isContinuation),
      deadlineSec: getDeadlineSec(corner, motion),
    }));
  }

  /** Returns how long speech may wait and still fit the corners from `entry` on. */
  function getLatestStartSec(entry, previousIndex, motion) {
    const plannedEntries = listRun(entry, RUN_DISTANCE_M, MAX_RUN_LENGTH);
    return getSpareSeconds(
      createItems(plannedEntries, previousIndex, motion),
      Infinity,
    )[0];
  }

  /** A note fires at its lead, or earlier if its words would not fit then. */
  function getSecondsUntilNote(motion, lookahead) {
    const entry = findUncalledEntry(motion);
    const untilDueSec =
      getSecondsUntilDue(entry.corner, motion, leadSec) - lookahead.leadSec;
    return untilDueSec + leadSec > PLANNING_HORIZON_SEC + lookahead.deadlineSec
      ? untilDueSec
      : Math.min(
          untilDueSec,
          getLatestStartSec(entry, lastCalledIndex, motion) -
            lookahead.deadlineSec,
        );
  }

  /** Marks the next note's corners as called, and returns their indices. */
  function fireNote(motion) {
    const noteEntries = listNoteEntries(findUncalledEntry(motion));
    lastCalledIndex = noteEntries[noteEntries.length - 1].index;
    cardQueue.addEntries(noteEntries, motion);
    return noteEntries.map(entry => entry.index);
  }

  /** Words a fired note for speaking now; null if it has expired. */
  function wordNote(cornerIndices, motion, lookahead) {
    const noteEntries = cornerIndices
      .map(getEntry)
      .filter(entry => canSayBeforeEntry(entry, motion));
    if (noteEntries.length === 0) {
      return null;
    }
    const lastIndex = noteEntries[noteEntries.length - 1].index;
    const following = getEntry(lastIndex + 1);
    const namedEntry = noteEntries.find(
      entry => entry.corner.name !== lastSpokenName,
    );
    const { text, hasName } = composeNote({
      items: createItems(noteEntries, lastSpokenIndex, motion),
      name: namedEntry?.phrases.name,
      endSec: Math.min(
        getMinSecondsUntilDue(following.corner, motion, leadSec) -
          lookahead.leadSec,
        getLatestStartSec(following, lastIndex, motion),
      ),
    });
    lastSpokenIndex = lastIndex;
    lastSpokenName = hasName ? namedEntry.corner.name : lastSpokenName;
    return { text, cornerIds: noteEntries.map(entry => entry.corner.id) };
  }

  return {
    configure,
    clearCalls,
    getSecondsUntilNote,
    fireNote,
    wordNote,
    getCard: cardQueue.getCard,
    getCornerAhead: motion => findEntryAhead(motion).corner,
  };
}

import { getForwardDistance, getSignedDistance } from '../track';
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
// How many corners ahead are checked for enough time to say them all.
const PLANNED_CORNER_COUNT = 7;
// More than the longest lead at top speed plus a note's own length.
const CALL_MEMORY_DISTANCE_M = 1400;

/** Tracks which corners were called, and decides when the next note fires. */
export function createNoteScheduler() {
  let entries = [];
  let leadSec = 0;
  let lastCalledIndex = null;
  let lastSpokenIndex = null;
  let lastSpokenName = null;
  let calledCorners = [];
  let card = null;

  function configure(options) {
    const { corners, vocabulary, detail } = options;
    leadSec = options.leadSec;
    entries = corners.map((corner, index) => {
      const previous = corners[(index || corners.length) - 1];
      return {
        index,
        corner,
        phrases: createCornerPhrases(corner, vocabulary, detail),
        followsClosely:
          getForwardDistance(previous.entryDistM, corner.entryDistM) <
          LINK_DISTANCE_M,
      };
    });
  }

  function getEntry(index) {
    return entries[index % entries.length];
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
    calledCorners = [];
    card = null;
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
    const plannedEntries = [];
    for (let offset = 0; offset < PLANNED_CORNER_COUNT; offset++) {
      plannedEntries.push(getEntry(entry.index + offset));
    }
    return getSpareSeconds(
      createItems(plannedEntries, previousIndex, motion),
      Infinity,
    )[0];
  }

  /** A note fires at its lead, or earlier if its words would not fit then. */
  function getSecondsUntilNote(motion) {
    const entry = findUncalledEntry(motion);
    return Math.min(
      getSecondsUntilDue(entry.corner, motion, leadSec),
      getLatestStartSec(entry, lastCalledIndex, motion),
    );
  }

  function updateCard(motion) {
    const [corner, ...laterCorners] = calledCorners;
    const breakIndex = laterCorners.findIndex(
      (later, index) =>
        getForwardDistance(calledCorners[index].entryDistM, later.entryDistM) >=
        LINK_DISTANCE_M,
    );
    card = corner
      ? {
          corner,
          linkedCorners:
            breakIndex < 0 ? laterCorners : laterCorners.slice(0, breakIndex),
          calledAtDistanceM:
            corner === card?.corner
              ? card.calledAtDistanceM
              : getEntryDistanceM(corner, motion),
        }
      : null;
  }

  /** Marks the next note's corners as called, and returns their indices. */
  function fireNote(motion) {
    const noteEntries = [findUncalledEntry(motion)];
    const getFollowing = () =>
      getEntry(noteEntries[0].index + noteEntries.length);
    while (
      noteEntries.length < MAX_CORNERS_PER_NOTE &&
      getFollowing().followsClosely
    ) {
      noteEntries.push(getFollowing());
    }
    lastCalledIndex = noteEntries[noteEntries.length - 1].index;
    calledCorners.push(...noteEntries.map(entry => entry.corner));
    updateCard(motion);
    return noteEntries.map(entry => entry.index);
  }

  /** Words a fired note for speaking now; null if it has expired. */
  function wordNote(cornerIndices, motion, marginSec) {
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
      endSec:
        Math.min(
          getMinSecondsUntilDue(following.corner, motion, leadSec),
          getLatestStartSec(following, lastIndex, motion),
        ) - marginSec,
    });
    lastSpokenIndex = lastIndex;
    lastSpokenName = hasName ? namedEntry.corner.name : lastSpokenName;
    return { text, cornerIds: noteEntries.map(entry => entry.corner.id) };
  }

  /** The card steps on at a corner's entry; its last corner stays to the apex. */
  function getCard(motion) {
    while (
      card &&
      getSignedDistance(
        motion.distM,
        calledCorners.length > 1
          ? card.corner.entryDistM
          : card.corner.apexDistM,
      ) <= 0
    ) {
      calledCorners.shift();
      updateCard(motion);
    }
    return card;
  }

  return {
    configure,
    clearCalls,
    getSecondsUntilNote,
    fireNote,
    wordNote,
    getCard,
    getCornerAhead: motion => findEntryAhead(motion).corner,
  };
}

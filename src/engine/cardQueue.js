import { getSignedDistance } from '../track';
import { getEntryDistanceM } from './noteTiming';

/**
 * Holds the called corners that are still ahead, and derives the card.
 * `listLinkedCorners(entry)` gives the corners that the card shows after "into".
 */
export function createCardQueue(listLinkedCorners) {
  let entries = [];
  let card = null;

  function createCard(motion) {
    const { corner } = entries[0];
    return {
      corner,
      linkedCorners: listLinkedCorners(entries[0]),
      calledAtDistanceM:
        corner === card?.corner
          ? card.calledAtDistanceM
          : getEntryDistanceM(corner, motion),
    };
  }

  /** The card steps on at a corner's entry; its last corner stays to the apex. */
  function hasPassedCard(motion) {
    const { entryDistM, apexDistM } = card.corner;
    return (
      getSignedDistance(
        motion.distM,
        entries.length > 1 ? entryDistM : apexDistM,
      ) <= 0
    );
  }

  return {
    addEntries(newEntries, motion) {
      entries.push(...newEntries);
      card = createCard(motion);
    },
    getCard(motion) {
      while (card && hasPassedCard(motion)) {
        entries.shift();
        card = entries.length > 0 ? createCard(motion) : null;
      }
      return card;
    },
    clear() {
      entries = [];
      card = null;
    },
  };
}

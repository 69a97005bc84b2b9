import { getSignedDistance } from '../track';
import { getEntryDistanceM } from './noteTiming';

/** Holds the called corners that are still ahead, and derives the card. */
export function createCardQueue() {
  let entries = [];
  let card = null;

  function createCard(motion) {
    const [{ corner }, ...laterEntries] = entries;
    const breakIndex = laterEntries.findIndex(entry => !entry.followsClosely);
    const linkedEntries =
      breakIndex < 0 ? laterEntries : laterEntries.slice(0, breakIndex);
    return {
      corner,
      linkedCorners: linkedEntries.map(entry => entry.corner),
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

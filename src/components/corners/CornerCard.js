import { useLiveStore } from '../../hooks/useLiveStore';
import { CalledCorner } from './CalledCorner';
import { NextCornerLine } from './NextCornerLine';

/** The corner that the controller `drive` has called, or else its next one. */
export function CornerCard({ drive, isCompact = false }) {
  const card = useLiveStore(drive.store, state => state.card);
  const nextCorner = useLiveStore(drive.store, state => state.nextCorner);
  if (card) {
    return <CalledCorner drive={drive} card={card} isCompact={isCompact} />;
  }
  return nextCorner ? (
    <NextCornerLine drive={drive} corner={nextCorner} />
  ) : null;
}

import { useCallback } from 'react';
import { PolledText } from '../ui';
import { getRemainingDistanceM } from './remainingDistance';

// Single metres change too fast to be read.
const DISTANCE_STEP_M = 10;

/** The metres to `corner`, counting down between fixes. */
export function CornerDistance({ drive, corner, variant }) {
  const readDistanceM = useCallback(
    () =>
      Math.round(getRemainingDistanceM(drive, corner) / DISTANCE_STEP_M) *
      DISTANCE_STEP_M,
    [drive, corner],
  );
  return (
    <PolledText
      testID="corner-distance"
      variant={variant}
      readValue={readDistanceM}
    />
  );
}

import { useCallback } from 'react';
import { usePolledValue } from '../../hooks/usePolling';
import { InstrumentText } from '../ui/InstrumentText';
import { getRemainingDistanceM } from './remainingDistance';

// Single metres change too fast to be read.
const DISTANCE_STEP_M = 10;

/** The metres to `corner`, counting down between fixes. */
export function CornerDistance({ drive, corner, variant }) {
  const distanceM = usePolledValue(
    useCallback(
      () =>
        Math.round(getRemainingDistanceM(drive, corner) / DISTANCE_STEP_M) *
        DISTANCE_STEP_M,
      [drive, corner],
    ),
  );
  return (
    <InstrumentText
      testID="corner-distance"
      variant={variant}
      allowFontScaling={false}
    >
      {distanceM}
    </InstrumentText>
  );
}

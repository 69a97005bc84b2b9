import { useCallback, useEffect, useState } from 'react';
import { selectIsOnCircuit } from '../../controllers/driveSelectors';
import { useSetting } from '../../hooks/useSetting';
import { useDriveState } from './useDriveState';

/** The state that the map shares with its buttons. */
export function useMapControls() {
  const racingLineDefault = useSetting('racingLineDefault');
  const isOnCircuit = useDriveState(selectIsOnCircuit);
  const [showRacingLine, setShowRacingLine] = useState(racingLineDefault);
  const [isPanned, setIsPanned] = useState(false);
  const handlePan = useCallback(() => setIsPanned(true), []);

  useEffect(() => setShowRacingLine(racingLineDefault), [racingLineDefault]);

  // A pan in the car park must not leave the lap without a moving map.
  useEffect(() => {
    if (isOnCircuit) {
      setIsPanned(false);
    }
  }, [isOnCircuit]);

  return {
    showRacingLine,
    isPanned,
    handlePan,
    recenterMap: () => setIsPanned(false),
    toggleRacingLine: () => setShowRacingLine(!showRacingLine),
  };
}

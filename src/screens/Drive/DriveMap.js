import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { TrackMap } from '../../components/map/TrackMap';
import { useRuntime } from '../../contexts/RuntimeContext';
import {
  selectHasPosition,
  selectIsMoving,
  selectIsOnCircuit,
} from '../../controllers/driveSelectors';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useLocationStatus } from '../../hooks/useLocationStatus';
import { useSetting } from '../../hooks/useSetting';
import { track } from '../../track';
import { useDriveState } from './useDriveState';

function getCamera({ isPanned, hasArrow }) {
  if (isPanned) {
    return 'free';
  }
  return hasArrow ? 'follow' : 'overview';
}

export function DriveMap({ padding, mapControls }) {
  const { drive, learn } = useRuntime();
  const navigation = useNavigation();
  const isActive = useIsScreenActive();
  const orientation = useSetting('orientation');
  const corners = useStore(learn.store, state => state.corners);
  const isGranted = useLocationStatus() === 'granted';
  const hasArrow = useDriveState(selectHasPosition) && isGranted;
  const isOnCircuit = useDriveState(selectIsOnCircuit);
  const isMoving = useDriveState(selectIsMoving);

  const openCorner = useCallback(
    corner => navigation.navigate('CornerDetail', { cornerId: corner.id }),
    [navigation],
  );
  const openPlace = useCallback(
    place => navigation.navigate('Places', { placeId: place.id }),
    [navigation],
  );

  return (
    <TrackMap
      interactive
      useBaseMap
      style={StyleSheet.absoluteFill}
      padding={padding}
      isActive={isActive}
      camera={getCamera({ isPanned: mapControls.isPanned, hasArrow })}
      orientation={orientation}
      getPose={hasArrow ? drive.getPose : undefined}
      onPan={mapControls.handlePan}
      showRacingLine={mapControls.showRacingLine}
      corners={corners}
      onCornerPress={isMoving ? undefined : openCorner}
      places={isOnCircuit ? undefined : track.places}
      onPlacePress={openPlace}
    />
  );
}

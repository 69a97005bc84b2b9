import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { toCoordinate } from './googleCamera';

export const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
// A marker's zIndex must not change: React Native would remove and re-add it.
export const Z_INDEX = { label: 1, marker: 2, arrow: 3 };
// Android has no `tappable`, so a hidden marker would take its neighbour's taps.
const ANDROID_HIDDEN_POSITION = { lat: -80, lon: 0 };

/**
 * A marker that shows a snapshot of `children`. A new snapshot is taken when
 * `contentKey` changes; view tracking would take one on every frame.
 */
export function SymbolMarker({
  position,
  isVisible,
  contentKey,
  onPress,
  children,
  ...markerProps
}) {
  const markerRef = useRef(null);
  const isMovedAway = !isVisible && Platform.OS === 'android';

  useEffect(() => {
    if (isVisible) {
      markerRef.current?.redraw();
    }
  }, [isVisible, contentKey]);

  return (
    <Marker
      {...markerProps}
      ref={markerRef}
      coordinate={toCoordinate(
        isMovedAway ? ANDROID_HIDDEN_POSITION : position,
      )}
      anchor={CENTER_ANCHOR}
      opacity={isVisible ? 1 : 0}
      tappable={isVisible && Boolean(onPress)}
      tracksViewChanges={false}
      onPress={isVisible ? onPress : undefined}
    >
      {children}
    </Marker>
  );
}

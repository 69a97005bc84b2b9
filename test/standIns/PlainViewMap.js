import { useSyncExternalStore } from 'react';
import { Text, View } from 'react-native';
import { useRuntime } from '../../src/contexts/RuntimeContext';

/**
 * Renders TrackMap's props as plain views. The root view carries all the
 * props, so a test can read `camera` from it or fire its `pan` event.
 */
export function PlainViewMap({ accessibilityLabel, ...props }) {
  const { getPose, showRacingLine, trace, corners, places, markers } = props;
  const { drive, i18n } = useRuntime();
  // The pose is read on each render and each fix, so tests need no timer.
  const hasArrow = useSyncExternalStore(drive.store.subscribe, () =>
    Boolean(getPose?.()),
  );

  return (
    <View testID="circuit-map" {...props}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel ?? i18n.t('map.label')}
      />
      <View testID="map-outline" />
      {showRacingLine ? <View testID="map-racingLine" /> : null}
      {trace?.length > 1 ? <View testID="map-trace" /> : null}
      {corners?.map(corner => (
        <View
          key={corner.id}
          testID={`map-corner-${corner.id}`}
          onPress={() => props.onCornerPress?.(corner)}
        />
      ))}
      {places?.map(place => (
        <View
          key={place.id}
          testID={`map-place-${place.id}`}
          onPress={() => props.onPlacePress?.(place)}
        />
      ))}
      {markers?.map(marker => (
        <View key={marker.id} testID={`map-marker-${marker.id}`}>
          {marker.label ? <Text>{marker.label}</Text> : null}
        </View>
      ))}
      {hasArrow ? <View testID="position-arrow" /> : null}
    </View>
  );
}

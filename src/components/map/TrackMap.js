import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useSetting } from '../../hooks/useSetting';
import { BaseMapConsent } from './BaseMapConsent';

function LayeredMap({ style, ...mapProps }) {
  const { CircuitMap, BaseMap } = useRuntime().services.map;
  const consent = useSetting('baseMapConsent');
  // Android's map loses its lines and markers when its screen is detached.
  const isFocused = useIsFocused();
  const [isBaseMapLoaded, setIsBaseMapLoaded] = useState(false);
  const hasBaseMap = consent === true && isFocused;
  if (isBaseMapLoaded && !hasBaseMap) {
    setIsBaseMapLoaded(false);
  }

  return (
    <View style={[styles.layers, style]}>
      {hasBaseMap ? (
        <View
          collapsable={false}
          aria-hidden={!isBaseMapLoaded}
          style={StyleSheet.absoluteFill}
        >
          <BaseMap
            {...mapProps}
            style={StyleSheet.absoluteFill}
            onLoad={() => setIsBaseMapLoaded(true)}
          />
        </View>
      ) : null}
      {isBaseMapLoaded ? null : (
        <CircuitMap {...mapProps} style={StyleSheet.absoluteFill} />
      )}
      {consent === null ? <BaseMapConsent padding={mapProps.padding} /> : null}
    </View>
  );
}

/**
 * The map that screens render; docs/map.md lists its props. With `useBaseMap`
 * the base map replaces the circuit map once it is allowed and has loaded.
 */
export function TrackMap({ useBaseMap, ...mapProps }) {
  const { CircuitMap, BaseMap } = useRuntime().services.map;
  return useBaseMap && BaseMap ? (
    <LayeredMap {...mapProps} />
  ) : (
    <CircuitMap {...mapProps} />
  );
}

const styles = StyleSheet.create({
  layers: { overflow: 'hidden' },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';
import { DriveControls } from './Drive/DriveControls';
import { DriveMap } from './Drive/DriveMap';
import { DriveOverlay } from './Drive/DriveOverlay';
import { useMapControls } from './Drive/useMapControls';

/** Returns the margins of `area` within a screen of `size`. */
function getMapPadding(size, area) {
  return {
    top: area.y,
    right: Math.max(0, size.width - area.x - area.width),
    bottom: Math.max(0, size.height - area.y - area.height),
    left: area.x,
  };
}

// Only leaf components subscribe to values that change with every fix.
export function DriveScreen() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [mapArea, setMapArea] = useState(null);
  const mapControls = useMapControls();

  // A hidden tab can report an empty layout.
  function createLayoutHandler(setLayout) {
    return ({ nativeEvent: { layout } }) => {
      if (layout.width > 0) {
        setLayout(layout);
      }
    };
  }

  return (
    <View
      testID="drive-screen"
      style={styles.screen}
      onLayout={createLayoutHandler(setSize)}
    >
      <DriveMap
        padding={mapArea ? getMapPadding(size, mapArea) : undefined}
        mapControls={mapControls}
      />
      <DriveOverlay
        size={size}
        controls={<DriveControls mapControls={mapControls} />}
        onMapAreaLayout={createLayoutHandler(setMapArea)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.panel },
});

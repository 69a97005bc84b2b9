import { useRef, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';

/** Fills the available height with `webcam`, and pans it from its centre. */
export function Panorama({ webcam, label }) {
  const scrollViewRef = useRef(null);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const pictureSize = {
    width: viewport.height * webcam.aspectRatio,
    height: viewport.height,
  };

  function centerPicture(pictureWidth) {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, (pictureWidth - viewport.width) / 2),
      animated: false,
    });
  }

  return (
    <View
      onLayout={event => setViewport(event.nativeEvent.layout)}
      style={styles.viewport}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        persistentScrollbar
        tabIndex={0}
        indicatorStyle="white"
        onContentSizeChange={centerPicture}
        style={StyleSheet.absoluteFill}
      >
        <Image
          accessible
          aria-label={label}
          source={{ uri: webcam.imageDataUri }}
          style={pictureSize}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    marginHorizontal: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: colors.panel,
  },
});

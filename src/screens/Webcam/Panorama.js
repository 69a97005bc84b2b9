import { useRef, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { radii, spacing } from '../../constants/theme';
import { PanoramaOverview } from './PanoramaOverview';

// The height of the downloaded picture; above it, the picture only blurs.
const MAX_PICTURE_HEIGHT = 450;

/** Pans `webcam` from its centre, above an overview if there is room for one. */
export function Panorama({ webcam, label }) {
  const scrollViewRef = useRef(null);
  const scrollX = useSharedValue(0);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const hasOverview = viewport.height > viewport.width;
  const reservedHeight = hasOverview
    ? viewport.width / webcam.aspectRatio + spacing.sm
    : 0;
  const height = Math.min(MAX_PICTURE_HEIGHT, viewport.height - reservedHeight);
  const width = height * webcam.aspectRatio;

  function centerPicture(contentWidth) {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, (contentWidth - viewport.width) / 2),
      animated: false,
    });
  }

  return (
    <View
      onLayout={event => setViewport(event.nativeEvent.layout)}
      style={styles.viewport}
    >
      <View style={styles.picture}>
        <ScrollView
          ref={scrollViewRef}
          horizontal
          tabIndex={0}
          indicatorStyle="white"
          scrollEventThrottle={16}
          onScroll={event => scrollX.set(event.nativeEvent.contentOffset.x)}
          onContentSizeChange={centerPicture}
        >
          <Image
            accessible
            aria-label={label}
            source={{ uri: webcam.imageDataUri }}
            style={{ width, height }}
          />
        </ScrollView>
      </View>
      {hasOverview ? (
        <PanoramaOverview
          webcam={webcam}
          scrollX={scrollX}
          visibleFraction={viewport.width / width}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.sm,
    overflow: 'hidden',
  },
  picture: { overflow: 'hidden', borderRadius: radii.xl },
});

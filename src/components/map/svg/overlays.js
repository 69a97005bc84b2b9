import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { mapSizes } from '../../../constants/mapTheme';
import { toLocalPoint } from '../../../track';
import { ArrowIcon } from '../ArrowIcon';
import { toScreenPoint } from '../camera';
import { getLabelPoint, NO_OFFSET } from '../labels';
import { MapLabel, MarkerDot } from '../MapLabel';
import { SYMBOL_BOX } from '../MapSymbol';

/** Near a side of the map a caption extends inwards, so it is not cut off. */
export function getCaptionAlign({ camera, viewport }, point) {
  const { x } = toScreenPoint(camera, point);
  if (x < SYMBOL_BOX.width / 2) {
    return 'left';
  }
  return x > viewport.width - SYMBOL_BOX.width / 2 ? 'right' : 'center';
}

/** Keeps `children` upright and centred on a local point. */
function Overlay({ sharedCamera, x, y, offsetPt = NO_OFFSET, children }) {
  const positionStyle = useAnimatedStyle(() => {
    const camera = sharedCamera.get();
    const point = toScreenPoint(
      camera,
      getLabelPoint({ x, y, offsetPt }, camera.zoom),
    );
    return { transform: [{ translateX: point.x }, { translateY: point.y }] };
  });
  return (
    <Animated.View style={[styles.symbol, positionStyle]}>
      {children}
    </Animated.View>
  );
}

export const LabelOverlay = memo(function LabelOverlayView({
  sharedCamera,
  ...labelProps
}) {
  const { x, y, offsetPt } = labelProps.label;
  return (
    <Overlay sharedCamera={sharedCamera} x={x} y={y} offsetPt={offsetPt}>
      <MapLabel {...labelProps} />
    </Overlay>
  );
});

export function MarkerOverlay({ sharedCamera, snapshot, marker }) {
  const point = toLocalPoint(marker);
  return (
    <Overlay sharedCamera={sharedCamera} {...point}>
      <MarkerDot
        marker={marker}
        captionAlign={getCaptionAlign(snapshot, point)}
      />
    </Overlay>
  );
}

export const ArrowOverlay = memo(function ArrowOverlayView({
  sharedCamera,
  sharedArrow,
}) {
  const { t } = useTranslation();
  const poseStyle = useAnimatedStyle(() => {
    const camera = sharedCamera.get();
    const arrow = sharedArrow.get();
    const point = toScreenPoint(camera, arrow);
    return {
      transform: [
        { translateX: point.x },
        { translateY: point.y },
        { rotate: `${arrow.headingDeg - camera.headingDeg}deg` },
      ],
    };
  });
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('map.position')}
      testID="position-arrow"
      style={[styles.arrow, poseStyle]}
    >
      <ArrowIcon />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  symbol: {
    ...SYMBOL_BOX,
    position: 'absolute',
    left: -SYMBOL_BOX.width / 2,
    top: -SYMBOL_BOX.height / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  arrow: {
    position: 'absolute',
    left: -mapSizes.arrow / 2,
    top: -mapSizes.arrow / 2,
    pointerEvents: 'none',
  },
});

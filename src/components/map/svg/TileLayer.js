import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { toScreenPoint } from '../camera';
import { createTileDrawing, listTiles } from './tiles';

// A view is transformed about its centre, so the tiles hang on a tiny view
// that is centred on the local origin.
const ORIGIN_RADIUS_PT = 1;

const Tile = memo(function TileView({ layers, zoom, column, row }) {
  const drawing = createTileDrawing(layers, zoom, { column, row });
  if (!drawing) {
    return null;
  }
  const { left, right, top, bottom } = drawing.box;
  return (
    <View
      style={[
        styles.tile,
        { left: left + ORIGIN_RADIUS_PT, top: top + ORIGIN_RADIUS_PT },
      ]}
    >
      <Svg width={right - left} height={bottom - top}>
        {drawing.paths.map(({ layer, color, data }) => (
          <Path
            key={`${layer.id} ${layer.offsetPt} ${color}`}
            testID={`map-${layer.id}`}
            d={data}
            fill="none"
            stroke={color}
            strokeWidth={layer.widthPt}
            strokeLinecap={layer.lineCap}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
});

/**
 * Draws the lines as small, static SVG tiles and moves them with one view
 * transform. Any prop change inside an Svg makes react-native-svg rasterise
 * all of it on the CPU, which is too slow to do on every frame.
 */
export const TileLayer = memo(function TileLayerView({
  sharedCamera,
  layers,
  rasterZoom,
  snapshot,
}) {
  const cameraStyle = useAnimatedStyle(() => {
    const camera = sharedCamera.get();
    const origin = toScreenPoint(camera, { x: 0, y: 0 });
    return {
      transform: [
        { translateX: origin.x },
        { translateY: origin.y },
        { rotate: `${-camera.headingDeg}deg` },
        { scale: 2 ** (camera.zoom - rasterZoom) },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden
      testID="map-tiles"
      style={[styles.origin, cameraStyle]}
    >
      {listTiles(layers, rasterZoom, snapshot).map(({ key, column, row }) => (
        <Tile
          key={key}
          layers={layers}
          zoom={rasterZoom}
          column={column}
          row={row}
        />
      ))}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  origin: {
    position: 'absolute',
    left: -ORIGIN_RADIUS_PT,
    top: -ORIGIN_RADIUS_PT,
    width: 2 * ORIGIN_RADIUS_PT,
    height: 2 * ORIGIN_RADIUS_PT,
    pointerEvents: 'none',
  },
  tile: { position: 'absolute' },
});

import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getSectionAt } from '../../track';
import { clamp } from '../../utils/math';
import { ChartCursor } from './ChartCursor';
import { createScales } from './chartLayout';
import { ChartPlot } from './ChartPlot';

const DEFAULT_HEIGHT = 180;
// A drag that starts vertically scrolls the screen instead.
const SCRUB_OFFSET_X = [-4, 4];
const SCROLL_OFFSET_Y = [-12, 12];
const ACCESSIBILITY_STEP_M = 250;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Plots values over the distance of a lap, with a cursor that the parent holds.
 * Each of the memoised `series` is `{ id, color, isFilled, points }`; `points`
 * are `{ distanceM, value }` in order of distance, and a null value is a gap.
 * `startDistM`, the lap's start on the centreline, adds the section names.
 * `valueText` describes the cursor to a screen reader.
 */
export function DistanceChart({
  series,
  lengthM,
  startDistM,
  cursorM = null,
  onCursorChange,
  formatValue = String,
  height = DEFAULT_HEIGHT,
  label,
  valueText,
}) {
  const { haptics } = useRuntime().services;
  const [width, setWidth] = useState(0);
  const scales = useMemo(
    () => createScales({ series, lengthM, width, height }),
    [series, lengthM, width, height],
  );

  function moveCursor(distanceM) {
    const originM = startDistM ?? 0;
    const isNewSection =
      cursorM === null ||
      getSectionAt(originM + cursorM) !== getSectionAt(originM + distanceM);
    if (isNewSection) {
      haptics.playTick();
    }
    onCursorChange(distanceM);
  }

  function handleTouch(event) {
    moveCursor(scales.scaleX.invert(event.x));
  }

  function handleAccessibilityAction({ nativeEvent }) {
    const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
    moveCursor(clamp((cursorM ?? 0) + sign * ACCESSIBILITY_STEP_M, 0, lengthM));
  }

  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      activeOffsetX: SCRUB_OFFSET_X,
      failOffsetY: SCROLL_OFFSET_Y,
      onActivate: handleTouch,
      onUpdate: handleTouch,
    }),
    useTapGesture({ runOnJS: true, onActivate: handleTouch }),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.round(lengthM)}
        aria-valuenow={Math.round(cursorM ?? 0)}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height }}
      >
        {width > 0 ? (
          <View style={styles.plot}>
            <ChartPlot
              series={series}
              scales={scales}
              startDistM={startDistM}
              tickLabels={scales.valueTicks.map(value => formatValue(value))}
              width={width}
              height={height}
            />
            {cursorM === null ? null : (
              <ChartCursor series={series} scales={scales} cursorM={cursorM} />
            )}
          </View>
        ) : null}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Out of the flow, so that the plot's width does not hold the chart open.
  plot: { position: 'absolute', pointerEvents: 'none' },
});

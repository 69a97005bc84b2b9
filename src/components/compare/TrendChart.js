import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { colors, fonts, spacing } from '../../constants/theme';
import { formatLapTime } from '../../utils/format';
import { AXIS_FONT_SIZE } from '../charts/chartLayout';

const HEIGHT = 88;
const AXIS_WIDTH = 48;
const LINE_WIDTH = 2;
const DOT_RADIUS = 3;
const BEST_DOT_RADIUS = 5;
// More dots than this merge into the line.
const MAX_DOT_COUNT = 40;

function Plot({ laps, bestLap, width }) {
  const slowestMs = Math.max(...laps.map(lap => lap.timeMs));
  const scaleX = scaleLinear(
    [laps[0].startedAtMs, laps[laps.length - 1].startedAtMs],
    [AXIS_WIDTH + spacing.sm, width - spacing.sm],
  );
  const scaleY = scaleLinear(
    [bestLap.timeMs, slowestMs],
    [HEIGHT - spacing.sm, spacing.sm],
  );
  const getX = lap => scaleX(lap.startedAtMs);
  const getY = lap => scaleY(lap.timeMs);
  const ticksMs = [...new Set(scaleY.domain())];
  const dottedLaps = laps.length <= MAX_DOT_COUNT ? laps : [];
  return (
    <Svg width={width} height={HEIGHT} style={styles.plot}>
      {ticksMs.map(timeMs => (
        <G key={timeMs} transform={`translate(0 ${scaleY(timeMs)})`}>
          <Line x1={AXIS_WIDTH} x2={width} stroke={colors.hairline} />
          <Text
            y={AXIS_FONT_SIZE / 3}
            fill={colors.textSecondary}
            fontFamily={fonts.regular}
            fontSize={AXIS_FONT_SIZE}
          >
            {formatLapTime(timeMs, 1)}
          </Text>
        </G>
      ))}
      <Path
        d={line(getX, getY).digits(1)(laps)}
        fill="none"
        stroke={colors.lightBlue}
        strokeWidth={LINE_WIDTH}
        strokeLinejoin="round"
      />
      {dottedLaps.map(lap => (
        <Circle
          key={lap.id}
          cx={getX(lap)}
          cy={getY(lap)}
          r={DOT_RADIUS}
          fill={colors.lightBlue}
        />
      ))}
      <Circle
        cx={getX(bestLap)}
        cy={getY(bestLap)}
        r={BEST_DOT_RADIUS}
        fill={colors.green}
      />
    </Svg>
  );
}

function MeasuredChart({ laps, bestLap, label }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 ? <Plot laps={laps} bestLap={bestLap} width={width} /> : null}
    </View>
  );
}

/** Plots the times of `laps`, which are oldest first, over their dates. */
export const TrendChart = memo(MeasuredChart);

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  plot: { position: 'absolute' },
});

import { StyleSheet, View } from 'react-native';
import { InstrumentText } from '../../components/ui';
import { colors, spacing } from '../../constants/theme';
import { formatBerlinTime } from '../../trackInfo/berlinTime';

const CHART_WIDTH = '42%';
const BASELINE_HEIGHT = 2;
const BAR_GAP = 2;

const BAR_STYLES = {
  unknown: { height: 0 },
  dry: { height: BASELINE_HEIGHT, backgroundColor: colors.textFaded },
  light: { height: spacing.md, backgroundColor: colors.lightBlue },
  heavy: { height: spacing.xl, backgroundColor: colors.lightBlue },
};

/** One bar for each quarter hour of `intervals`. */
export function RainBars({ intervals }) {
  return (
    <View style={styles.chart}>
      {intervals.map(({ start, intensity }) => (
        <View key={start} style={[styles.column, BAR_STYLES[intensity]]} />
      ))}
    </View>
  );
}

/** Labels the start and the middle of the RainBars below it. */
export function RainTimeAxis({ intervals }) {
  return (
    <View aria-hidden style={styles.axis}>
      {[intervals[0], intervals[intervals.length / 2]].map(({ start }) => (
        <InstrumentText key={start} variant="label" style={styles.column}>
          {formatBerlinTime(start)}
        </InstrumentText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: BAR_GAP,
    width: CHART_WIDTH,
    height: spacing.xl,
  },
  axis: { flexDirection: 'row', width: CHART_WIDTH },
  column: { flex: 1 },
});

import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import {
  compareAt,
  compareByDistance,
  compareSections,
} from '../../engine/comparison';
import { ComparisonCharts } from './ComparisonCharts';
import { GainLossMap } from './GainLossMap';

// About 40 m: one fix at 1 Hz, and less than a pixel of the charts.
const INTERVAL_COUNT = 500;

/** The gain-and-loss map and the charts, which share one cursor. */
export function TraceComparison({ profile, reference, losses }) {
  const isLandscape = useIsLandscape();
  const [cursorM, setCursorM] = useState(null);
  const { points, sectionResults } = useMemo(
    () => ({
      points: compareByDistance(profile, reference, INTERVAL_COUNT),
      sectionResults: compareSections(profile, reference),
    }),
    [profile, reference],
  );
  const cursor =
    cursorM === null ? null : compareAt(profile, reference, cursorM);
  return (
    <View style={[styles.container, isLandscape && styles.landscape]}>
      <View style={isLandscape && styles.mapColumn}>
        <GainLossMap
          points={points}
          sectionResults={sectionResults}
          losses={losses}
          cursor={cursor}
        />
      </View>
      <View style={isLandscape && styles.chartColumn}>
        <ComparisonCharts
          profile={profile}
          reference={reference}
          points={points}
          cursor={cursor}
          onCursorChange={setCursorM}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  landscape: { flexDirection: 'row' },
  mapColumn: { flex: 2 },
  chartColumn: { flex: 3 },
});

import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useTranslation } from 'react-i18next';
import { SpeedLegend } from '../../components/map/SpeedLegend';
import { TrackMap } from '../../components/map/TrackMap';
import { selectLapFixes } from '../../components/sessions/traceFixes';
import { useSpeedTrace } from '../../components/sessions/useSpeedTrace';
import { Button, EmptyState, LoadingState } from '../../components/ui';
import { colors, spacing } from '../../constants/theme';
import { LAYOUTS } from '../../engine/layouts';
import { useLapFixes } from '../../hooks/useFixes';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { getPointAt, toLatLon } from '../../track';
import { SpeedChart } from './SpeedChart';

const MAP_HEIGHT = { portrait: 240, landscape: 200 };
// Reserved while loading, so that the sectors below do not jump.
const MIN_HEIGHT = { portrait: 478, landscape: 216 };

function createMarker(id, distM, label) {
  return { id, label, color: colors.text, ...toLatLon(getPointAt(distM)) };
}

/** Marks the cursor or, until the chart is touched, the top speed. */
function listMarkers(lap, cursorM, t) {
  if (cursorM !== null) {
    return [createMarker('cursor', LAYOUTS[lap.layout].startDistM + cursorM)];
  }
  return lap.topSpeedDistM === null
    ? []
    : [createMarker('topSpeed', lap.topSpeedDistM, t('sessions.topSpeed'))];
}

/** The speed-coloured map and the chart that moves its marker. */
export function LapTrace({ lap }) {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const [cursorM, setCursorM] = useState(null);
  const { status, fixes: storedFixes, retry } = useLapFixes(lap.id);
  const fixes = useMemo(
    () => selectLapFixes(lap, storedFixes),
    [lap, storedFixes],
  );
  const { trace, minSpeedKmh, maxSpeedKmh } = useSpeedTrace(fixes);
  const containerStyle = isLandscape ? styles.landscape : styles.portrait;

  if (status === 'error') {
    return (
      <EmptyState icon={RouteOff} message={t('sessions.trace.unavailable')}>
        <Button title={t('common.retry')} variant="secondary" onPress={retry} />
      </EmptyState>
    );
  }
  if (status === 'loading') {
    return (
      <View style={containerStyle}>
        <LoadingState />
      </View>
    );
  }
  return (
    <View style={containerStyle}>
      <View style={isLandscape && styles.mapColumn}>
        <TrackMap
          trace={trace}
          markers={listMarkers(lap, cursorM, t)}
          accessibilityLabel={t('sessions.trace.map')}
          style={isLandscape ? styles.landscapeMap : styles.portraitMap}
        />
        <SpeedLegend
          minSpeedKmh={minSpeedKmh}
          maxSpeedKmh={maxSpeedKmh}
          style={styles.legend}
        />
      </View>
      <View style={isLandscape && styles.chartColumn}>
        <SpeedChart
          lap={lap}
          fixes={fixes}
          cursorM={cursorM}
          onCursorChange={setCursorM}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: {
    gap: spacing.sm,
    minHeight: MIN_HEIGHT.portrait,
    marginBottom: spacing.sm,
  },
  landscape: {
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: MIN_HEIGHT.landscape,
    marginBottom: spacing.sm,
  },
  mapColumn: { flex: 2 },
  chartColumn: { flex: 3 },
  portraitMap: { height: MAP_HEIGHT.portrait },
  landscapeMap: { height: MAP_HEIGHT.landscape },
  legend: { paddingHorizontal: spacing.sm },
});

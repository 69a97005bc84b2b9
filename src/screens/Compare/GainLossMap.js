import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { TrackMap } from '../../components/map/TrackMap';
import { colors, spacing } from '../../constants/theme';
import { getPointAt, toLatLon } from '../../track';
import { createGainLossTrace, GAIN_LOSS_COLORS } from './gainLossTrace';
import { LegendEntry } from './LegendEntry';

const MAP_HEIGHT = 220;

export function GainLossMap({ points, sectionResults, losses, cursor }) {
  const { t } = useTranslation();
  const trace = useMemo(
    () => createGainLossTrace(points, sectionResults),
    [points, sectionResults],
  );
  // More labels would overlap: large losses are often in adjacent sections.
  const markers = losses.slice(0, 1).map(({ section }) => ({
    id: section.id,
    label: section.name,
    color: colors.lightRed,
    ...toLatLon(getPointAt((section.startM + section.endM) / 2)),
  }));
  if (cursor) {
    markers.push({
      id: 'cursor',
      color: colors.text,
      ...toLatLon(getPointAt(cursor.distM)),
    });
  }
  return (
    <>
      <TrackMap
        trace={trace}
        markers={markers}
        accessibilityLabel={t('compare.map.description')}
        style={styles.map}
      />
      <View style={styles.legend}>
        {Object.entries(GAIN_LOSS_COLORS).map(([kind, color]) => (
          <LegendEntry
            key={kind}
            color={color}
            label={t(`compare.map.${kind}`)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
});

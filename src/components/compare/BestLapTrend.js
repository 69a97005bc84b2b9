import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { colors, spacing } from '../../constants/theme';
import { findBestLap } from '../../controllers/sessionSelectors';
import { LAYOUTS } from '../../engine/layouts';
import { useFormat } from '../../hooks/useFormat';
import { useSessions } from '../../hooks/useSessions';
import { formatLapTime } from '../../utils/format';
import { formatTimeGap } from '../sessions/timeGap';
import { AppText, Card, SegmentedControl } from '../ui';
import { listSessionBests } from './lapSelectors';
import { TrendChart } from './TrendChart';

const MIN_SESSION_COUNT = 2;

// The layout driven most recently comes first.
function listTrends(sessions) {
  return Object.keys(LAYOUTS)
    .map(layout => listSessionBests(sessions, layout))
    .filter(laps => laps.length >= MIN_SESSION_COUNT)
    .map(laps => ({
      laps,
      layout: laps[0].layout,
      firstLap: laps[0],
      lastLap: laps[laps.length - 1],
    }))
    .sort(
      (first, second) => second.lastLap.startedAtMs - first.lastLap.startedAtMs,
    );
}

/** Charts the best lap of each session, once a layout has two sessions. */
export function BestLapTrend() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const sessions = useSessions(state => state.sessions);
  const trends = useMemo(() => listTrends(sessions), [sessions]);
  const [selectedLayout, setSelectedLayout] = useState(null);
  if (trends.length === 0) {
    return null;
  }

  const { laps, layout, firstLap, lastLap } =
    trends.find(trend => trend.layout === selectedLayout) ?? trends[0];
  const bestLap = findBestLap(laps, layout);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="bodyStrong">{t('compare.trend.title')}</AppText>
        {bestLap === firstLap ? null : (
          <AppText variant="captionStrong" color={colors.green}>
            {t('compare.trend.improvement', {
              gap: formatTimeGap(bestLap.timeMs, firstLap.timeMs),
            })}
          </AppText>
        )}
      </View>
      <TrendChart
        laps={laps}
        bestLap={bestLap}
        label={t('compare.trend.description', {
          sessionCount: laps.length,
          first: formatLapTime(firstLap.timeMs),
          last: formatLapTime(lastLap.timeMs),
          best: formatLapTime(bestLap.timeMs),
        })}
      />
      <View style={styles.row}>
        <AppText variant="label">{formatDate(firstLap.startedAt)}</AppText>
        <AppText variant="label">{formatDate(lastLap.startedAt)}</AppText>
      </View>
      {trends.length > 1 ? (
        <SegmentedControl
          label={t('compare.trend.layout')}
          options={Object.keys(LAYOUTS).map(value => ({
            value,
            label: t(`common.layouts.${value}`),
          }))}
          value={layout}
          onChange={setSelectedLayout}
        />
      ) : (
        <AppText variant="caption">{t(`common.layouts.${layout}`)}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { TrackMap } from '../../components/map/TrackMap';
import { FeedPlaceholder } from '../../components/trackInfo/FeedPlaceholder';
import { SourceNote } from '../../components/trackInfo/SourceNote';
import { AppText, Card } from '../../components/ui';
import { colors, spacing } from '../../constants/theme';
import { useFeed } from '../../hooks/useFeed';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { formatBerlinTime } from '../../trackInfo/berlinTime';
import { getRainOutlook, hasRain } from '../../trackInfo/rain';
import { RainBars, RainTimeAxis } from './RainBars';

const MAP_HEIGHT = 220;

function describeTrend({ trend, changesAt }, t) {
  return t(`trackInfo.rain.trends.${trend}`, {
    time: changesAt && formatBerlinTime(changesAt),
  });
}

function getMarkerColor({ trend, intervals }) {
  if (trend === 'unknown') {
    return colors.grey;
  }
  return intervals.some(hasRain) ? colors.lightBlue : colors.green;
}

export function RainOutlook({ nowMs }) {
  const { t } = useTranslation();
  const isActive = useIsScreenActive();
  const feed = useFeed('rain');
  const points = getRainOutlook(feed.data ?? {}, nowMs);
  if (points.every(point => point.trend === 'unknown')) {
    return (
      <Card>
        <FeedPlaceholder feed={feed} />
      </Card>
    );
  }
  const markers = points.map(point => ({
    id: point.id,
    lat: point.lat,
    lon: point.lon,
    color: getMarkerColor(point),
    label: describeTrend(point, t),
  }));

  return (
    <View>
      <Card style={styles.card}>
        <TrackMap
          accessibilityLabel={t('trackInfo.rain.mapLabel')}
          isActive={isActive}
          markers={markers}
          style={styles.map}
        />
        <View style={styles.table}>
          <View style={styles.row}>
            <AppText variant="label" style={styles.description}>
              {t('trackInfo.rain.period')}
            </AppText>
            <RainTimeAxis intervals={points[0].intervals} />
          </View>
          {points.map(point => (
            <View key={point.id} accessible style={styles.row}>
              <View style={styles.description}>
                <AppText variant="captionStrong">{point.name}</AppText>
                <AppText variant="label">
                  {point.intervals.some(item => item.intensity === 'heavy')
                    ? t('trackInfo.rain.heavy', {
                        trend: describeTrend(point, t),
                      })
                    : describeTrend(point, t)}
                </AppText>
              </View>
              <RainBars intervals={point.intervals} />
            </View>
          ))}
        </View>
      </Card>
      <SourceNote provider="weather" fetchedAt={feed.fetchedAt} nowMs={nowMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  map: { height: MAP_HEIGHT },
  table: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  description: { flex: 1 },
});

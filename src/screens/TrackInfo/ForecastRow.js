import { ScrollView, StyleSheet, View } from 'react-native';
import { FeedPlaceholder } from '../../components/trackInfo/FeedPlaceholder';
import { SourceNote } from '../../components/trackInfo/SourceNote';
import { Card } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useFeed } from '../../hooks/useFeed';
import {
  applyCurrentConditions,
  hasForecastValue,
  listForecastHours,
} from '../../trackInfo/forecast';
import { ForecastCard } from './ForecastCard';

function listKnownHours(forecast, nowMs) {
  return listForecastHours(forecast, nowMs)
    .map(hour => applyCurrentConditions(hour, forecast.current))
    .filter(hasForecastValue);
}

export function ForecastRow({ nowMs }) {
  const feed = useFeed('forecast');
  const hours = feed.data ? listKnownHours(feed.data, nowMs) : [];
  if (hours.length === 0) {
    return (
      <Card>
        <FeedPlaceholder feed={feed} />
      </Card>
    );
  }
  return (
    <View>
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.cards}
      >
        {hours.map(hour => (
          <ForecastCard
            key={hour.time}
            hour={hour}
            isCurrentHour={Date.parse(hour.time) <= nowMs}
          />
        ))}
      </ScrollView>
      <SourceNote provider="weather" fetchedAt={feed.fetchedAt} nowMs={nowMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.sm },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.sm },
});

import { useEffect, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTranslation } from 'react-i18next';
import { LearnSection } from '../components/learn/LearnSection';
import { RefreshButton } from '../components/trackInfo/RefreshButton';
import { Screen, SectionHeading } from '../components/ui';
import { colors } from '../constants/theme';
import { useRuntime } from '../contexts/RuntimeContext';
import { useCurrentMinute } from '../hooks/useCurrentMinute';
import { useIsScreenActive } from '../hooks/useIsScreenActive';
import { FEED_KEYS } from '../trackInfo/feedCatalog';
import { ForecastRow } from './TrackInfo/ForecastRow';
import { RainOutlook } from './TrackInfo/RainOutlook';
import { StatusCard } from './TrackInfo/StatusCard';
import { WebcamGrid } from './TrackInfo/WebcamGrid';

export function TrackInfoScreen() {
  const { t } = useTranslation();
  const { trackInfo } = useRuntime();
  const isActive = useIsScreenActive();
  const nowMs = useCurrentMinute();
  const [isPullRefreshing, setIsPullRefreshing] = useState(false);

  useEffect(() => {
    if (isActive) {
      trackInfo.refreshFeeds(FEED_KEYS, { onlyIfStale: true });
    }
  }, [isActive, trackInfo]);

  async function handlePullRefresh() {
    setIsPullRefreshing(true);
    await trackInfo.refreshFeeds(FEED_KEYS);
    setIsPullRefreshing(false);
  }

  return (
    <Screen
      title={t('common.tabs.trackInfo')}
      actions={<RefreshButton feedKeys={FEED_KEYS} />}
      refreshControl={
        <RefreshControl
          refreshing={isPullRefreshing}
          onRefresh={handlePullRefresh}
          tintColor={colors.lightBlue}
          colors={[colors.lightBlue]}
          progressBackgroundColor={colors.control}
        />
      }
    >
      <StatusCard nowMs={nowMs} />
      <SectionHeading title={t('trackInfo.weather.title')} />
      <ForecastRow nowMs={nowMs} />
      <SectionHeading title={t('trackInfo.webcams.title')} />
      <WebcamGrid nowMs={nowMs} />
      <LearnSection />
      <SectionHeading title={t('trackInfo.rain.title')} />
      <RainOutlook nowMs={nowMs} />
    </Screen>
  );
}

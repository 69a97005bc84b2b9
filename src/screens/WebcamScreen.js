import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { FeedPlaceholder } from '../components/trackInfo/FeedPlaceholder';
import { RefreshButton } from '../components/trackInfo/RefreshButton';
import { SourceNote } from '../components/trackInfo/SourceNote';
import { Figure, Screen } from '../components/ui';
import { spacing } from '../constants/theme';
import { useCircuitDates } from '../hooks/useCircuitDates';
import { useCurrentMinute } from '../hooks/useCurrentMinute';
import { useFeed } from '../hooks/useFeed';
import { CAMERAS } from '../trackInfo/feedCatalog';
import { Panorama } from './Webcam/Panorama';

export function WebcamScreen({ route }) {
  const { t } = useTranslation();
  const camera = CAMERAS.find(({ id }) => id === route.params.cameraId);
  const feed = useFeed(camera.feedKey);
  const nowMs = useCurrentMinute();
  const { formatDayAndTime } = useCircuitDates(nowMs);
  const title = t(`trackInfo.webcams.cameras.${camera.id}`);
  const webcam = feed.data;

  return (
    <Screen
      hasBackButton
      scrollable={false}
      title={title}
      actions={<RefreshButton feedKeys={[camera.feedKey]} />}
    >
      {webcam ? (
        <Panorama
          webcam={webcam}
          label={t('trackInfo.webcams.pictureLabel', { title })}
        />
      ) : (
        <FeedPlaceholder feed={feed} />
      )}
      <View style={styles.footer}>
        {webcam ? (
          <Figure
            label={t('trackInfo.webcams.captured')}
            value={formatDayAndTime(webcam.capturedAt)}
            variant="figureSmall"
            style={styles.captureTime}
          />
        ) : null}
        <SourceNote provider="webcams" nowMs={nowMs} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
  captureTime: { flexShrink: 1, paddingHorizontal: spacing.sm },
});

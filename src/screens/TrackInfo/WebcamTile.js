import { Image, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FeedPlaceholder } from '../../components/trackInfo/FeedPlaceholder';
import { AppText, Card } from '../../components/ui';
import { colors, radii, spacing } from '../../constants/theme';
import { useCircuitDates } from '../../hooks/useCircuitDates';
import { useFeed } from '../../hooks/useFeed';

const MIN_PICTURE_HEIGHT = 76;

export function WebcamTile({ camera, nowMs }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useCircuitDates(nowMs);
  const feed = useFeed(camera.feedKey);
  const webcam = feed.data;

  return (
    <Card
      onPress={() => navigation.navigate('Webcam', { cameraId: camera.id })}
      style={styles.tile}
    >
      {webcam ? (
        <Image
          source={{ uri: webcam.imageDataUri }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      <View style={styles.pictureArea}>
        {webcam ? null : <FeedPlaceholder feed={feed} />}
      </View>
      <View style={[styles.caption, webcam && styles.scrim]}>
        <AppText variant="captionStrong">
          {t(`trackInfo.webcams.cameras.${camera.id}`)}
        </AppText>
        {webcam ? (
          <AppText variant="label" color={colors.text}>
            {formatDayAndTime(webcam.capturedAt)}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: 0,
    overflow: 'hidden',
    borderRadius: radii.md,
  },
  pictureArea: { flexGrow: 1, minHeight: MIN_PICTURE_HEIGHT },
  caption: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  scrim: { backgroundColor: colors.scrim },
});

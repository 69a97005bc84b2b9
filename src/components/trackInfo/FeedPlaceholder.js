import { StyleSheet, View } from 'react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { colors, sizes, spacing } from '../../constants/theme';
import { AppText, LoadingState } from '../ui';

export function getPlaceholderKey(errorCode) {
  return errorCode === 'network' ? 'trackInfo.offline' : 'trackInfo.failed';
}

/** Shown instead of a `feed` that has nothing to display. */
export function FeedPlaceholder({ feed }) {
  const { t } = useTranslation();
  const isFirstLoad = feed.data === null && feed.errorCode === null;
  if (feed.isFetching || isFirstLoad) {
    return <LoadingState />;
  }
  const Icon = feed.errorCode === 'network' ? WifiOff : CircleAlert;
  return (
    <View style={styles.placeholder}>
      <Icon color={colors.grey} size={sizes.icon} />
      <AppText variant="caption" style={styles.message}>
        {t(
          feed.errorCode
            ? getPlaceholderKey(feed.errorCode)
            : 'trackInfo.expired',
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  message: { textAlign: 'center' },
});

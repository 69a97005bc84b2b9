import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui';
import { colors, spacing } from '../../constants/theme';
import { findSessionBestLap } from '../../controllers/sessionSelectors';
import { useFormat } from '../../hooks/useFormat';
import { formatLapTime } from '../../utils/format';

export function SessionRowContent({ session }) {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatSpeed, speedUnit } = useFormat();
  const bestLap = findSessionBestLap(session);
  const start = `${formatDate(session.startedAt)} · ${formatTime(session.startedAt)}`;
  const lapCount = t('sessions.lapCount', { count: session.lapCount });
  const totals = `${lapCount} · ${formatSpeed(session.topSpeedKmh)} ${speedUnit}`;
  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <AppText variant="label">{start}</AppText>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {session.name}
        </AppText>
        {session.state === 'active' ? (
          <AppText variant="captionStrong" color={colors.lightRed}>
            {`${t('sessions.recording')} · ${lapCount}`}
          </AppText>
        ) : (
          <AppText variant="caption">{totals}</AppText>
        )}
      </View>
      <View style={styles.bestLap}>
        <AppText variant="label">
          {t(`sessions.bestLap.${bestLap?.layout ?? 'full'}`)}
        </AppText>
        <AppText variant="figureSmall">
          {formatLapTime(bestLap?.timeMs)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text, the best lap wraps below the details.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  details: { flexGrow: 1, flexBasis: '55%' },
  bestLap: { alignItems: 'flex-end', marginLeft: 'auto' },
});

import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { formatTimeGap } from '../../components/sessions/timeGap';
import { AppText, Figure } from '../../components/ui';
import { colors, spacing } from '../../constants/theme';
import { selectPersonalBest } from '../../controllers/sessionSelectors';
import { useFormat } from '../../hooks/useFormat';
import { useSessions } from '../../hooks/useSessions';
import { getSectionAt } from '../../track';
import { formatLapTime } from '../../utils/format';

function describeResult(lap, personalBest, t) {
  if (!lap.valid) {
    return {
      text: t(`sessions.invalid.${lap.invalidReason}`),
      color: colors.amber,
    };
  }
  if (lap.id === personalBest.id) {
    return { text: t('sessions.personalBest'), color: colors.green };
  }
  const gap = formatTimeGap(lap.timeMs, personalBest.timeMs);
  return {
    text: t('sessions.gapToBest', { gap }),
    color: colors.textSecondary,
  };
}

export function LapFigures({ lap }) {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatSpeed, speedUnit } = useFormat();
  const personalBest = useSessions(state =>
    selectPersonalBest(state, lap.layout),
  );
  const result = describeResult(lap, personalBest, t);
  return (
    <View style={styles.container}>
      <AppText variant="caption">
        {`${formatDate(lap.startedAt)} · ${formatTime(lap.startedAt)}`}
      </AppText>
      <View style={styles.figures}>
        <View>
          <Figure
            label={t(`common.layouts.${lap.layout}`)}
            value={formatLapTime(lap.timeMs)}
          />
          <AppText variant="captionStrong" color={result.color}>
            {result.text}
          </AppText>
        </View>
        <View>
          <Figure
            label={t('sessions.topSpeed')}
            unit={speedUnit}
            value={formatSpeed(lap.topSpeedKmh || null)}
          />
          {lap.topSpeedDistM === null ? null : (
            <AppText variant="caption">
              {getSectionAt(lap.topSpeedDistM).name}
            </AppText>
          )}
        </View>
      </View>
      {lap.valid ? null : (
        <AppText variant="caption">
          {t(`sessions.invalidDetail.${lap.invalidReason}`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});

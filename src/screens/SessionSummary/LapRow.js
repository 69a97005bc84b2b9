import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatTimeGap } from '../../components/sessions/timeGap';
import { AppText, Card } from '../../components/ui';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { findBestLap } from '../../controllers/sessionSelectors';
import { formatLapTime } from '../../utils/format';

function describeResult(lap, bestLap, t) {
  if (!lap.valid) {
    const text = t(`sessions.invalid.${lap.invalidReason}`);
    return { text, variant: 'captionStrong', color: colors.amber };
  }
  if (lap.id === bestLap.id) {
    return {
      text: t('sessions.best'),
      variant: 'captionStrong',
      color: colors.green,
    };
  }
  return {
    text: formatTimeGap(lap.timeMs, bestLap.timeMs),
    variant: 'caption',
  };
}

export function LapRow({ lap, sessionLaps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const time = formatLapTime(lap.timeMs);
  const layout = t(`common.layouts.${lap.layout}`);
  const hasMixedLayouts = sessionLaps.some(
    other => other.layout !== lap.layout,
  );
  const result = describeResult(lap, findBestLap(sessionLaps, lap.layout), t);
  const title = t('sessions.lapTitle', { index: lap.index });

  function openLap() {
    navigation.navigate('LapDetail', {
      sessionId: lap.sessionId,
      lapId: lap.id,
    });
  }

  return (
    <Card
      aria-label={[title, time, result.text, layout].join(', ')}
      style={styles.row}
      onPress={openLap}
    >
      <AppText variant="figureSmall" color={colors.grey} style={styles.index}>
        {lap.index}
      </AppText>
      <View>
        <AppText variant="figureSmall">{time}</AppText>
        {hasMixedLayouts ? <AppText variant="label">{layout}</AppText> : null}
      </View>
      <AppText
        variant={result.variant}
        color={result.color}
        style={styles.result}
      >
        {result.text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.driveControl,
    marginBottom: spacing.sm,
    borderRadius: radii.md,
  },
  index: { minWidth: spacing.xl },
  result: { flexGrow: 1, flexBasis: '40%', textAlign: 'right' },
});

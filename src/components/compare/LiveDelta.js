import { StyleSheet, View } from 'react-native';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { colors, spacing, typography } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useLiveStore } from '../../hooks/useLiveStore';
import { formatDelta, formatLapTime } from '../../utils/format';
import { MS_PER_MINUTE } from '../../utils/units';
import { InstrumentText } from '../ui';
import { getDeltaColor } from './deltaColor';

const FLAG_SIZE = 16;
const MAX_HUNDREDTHS_MS = 10000;

// A large gap loses its decimals, so that the line keeps its width.
function getFractionDigits(deltaMs) {
  if (Math.abs(deltaMs) >= MS_PER_MINUTE) {
    return 0;
  }
  return Math.abs(deltaMs) >= MAX_HUNDREDTHS_MS ? 1 : 2;
}

/** The gap to the personal best, and the lap time that it predicts. */
export function LiveDelta() {
  const { t } = useTranslation();
  const { deltaMs, predictedMs, isFinal } = useLiveStore(
    useRuntime().liveDelta.store,
    state => state,
  );
  if (deltaMs === null) {
    return <View style={styles.row} />;
  }
  const delta = formatDelta(deltaMs, getFractionDigits(deltaMs));
  const time = formatLapTime(predictedMs, 1);
  return (
    <View
      accessible
      role="group"
      aria-label={t(isFinal ? 'compare.live.final' : 'compare.live.running', {
        delta,
        time,
      })}
      style={styles.row}
    >
      <InstrumentText
        testID="live-delta"
        variant="figureSmall"
        color={getDeltaColor(deltaMs)}
        allowFontScaling={false}
      >
        {delta}
      </InstrumentText>
      {isFinal ? (
        <Flag color={colors.textSecondary} size={FLAG_SIZE} />
      ) : (
        <InstrumentText
          testID="predicted-lap-time"
          variant="label"
          allowFontScaling={false}
          style={styles.prediction}
        >
          {t('compare.live.prediction', { time })}
        </InstrumentText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: typography.figureSmall.lineHeight,
  },
  prediction: { flex: 1 },
});

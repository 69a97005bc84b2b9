import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { STATE_COLORS } from '../../components/trackInfo/stateColors';
import { AppText } from '../../components/ui';
import { colors, spacing } from '../../constants/theme';
import { useCircuitDates } from '../../hooks/useCircuitDates';
import { formatBerlinTime } from '../../trackInfo/berlinTime';
import { listUpcomingDays } from '../../trackInfo/status';
import { ColorDot } from './ColorDot';

function formatPeriod({ start, end }) {
  return `${formatBerlinTime(start)}–${formatBerlinTime(end)}`;
}

function DayRow({ label, day: { state, periods, message } }) {
  const { t } = useTranslation();
  return (
    <View accessible role="listitem">
      <View style={styles.row}>
        <ColorDot color={STATE_COLORS[state]} />
        <AppText variant="captionStrong" style={styles.label}>
          {label}
        </AppText>
        <AppText
          variant={periods.length > 0 ? 'captionStrong' : 'caption'}
          style={styles.hours}
        >
          {periods.length > 0
            ? periods.map(formatPeriod).join(', ')
            : t(`trackInfo.upcoming.${state}`)}
        </AppText>
      </View>
      {message ? (
        <AppText
          variant="label"
          color={state === 'restricted' ? colors.amber : undefined}
          style={styles.message}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

export function UpcomingDays({ days, nowMs }) {
  const { i18n } = useTranslation();
  const { formatDay } = useCircuitDates(nowMs);
  return (
    <View role="list" style={styles.list}>
      {listUpcomingDays(days, nowMs, i18n.language).map(day => (
        <DayRow key={day.date} label={formatDay(day.date)} day={day} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { maxWidth: '45%' },
  hours: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  message: { marginLeft: spacing.lg },
});

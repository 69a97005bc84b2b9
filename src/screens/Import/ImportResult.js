import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OutcomeCard } from '../../components/transfer/OutcomeCard';
import { AppText, Button, Figure } from '../../components/ui';
import { spacing } from '../../constants/theme';
import {
  findSessionBestLap,
  selectSession,
} from '../../controllers/sessionSelectors';
import { useFormat } from '../../hooks/useFormat';
import { useSessions } from '../../hooks/useSessions';
import { formatLapTime } from '../../utils/format';

export function ImportResult({ sessionId, isDuplicate, hasDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDistance, formatSpeed, speedUnit } = useFormat();
  const session = useSessions(state => selectSession(state, sessionId));
  if (!session) {
    return null;
  }
  const bestLap = findSessionBestLap(session);
  return (
    <OutcomeCard
      variant={isDuplicate ? 'info' : 'success'}
      title={t(
        isDuplicate ? 'transfer.import.duplicate' : 'transfer.import.added',
      )}
      message={hasDate || isDuplicate ? null : t('transfer.import.undated')}
    >
      <View>
        <AppText variant="label">
          {`${formatDate(session.startedAt)} · ${formatDistance(session.distanceM)}`}
        </AppText>
        <AppText variant="heading">{session.name}</AppText>
      </View>
      <View style={styles.figures}>
        <Figure
          label={t(`sessions.bestLap.${bestLap?.layout ?? 'full'}`)}
          value={formatLapTime(bestLap?.timeMs)}
        />
        <Figure
          label={t('sessions.top')}
          unit={speedUnit}
          value={formatSpeed(session.topSpeedKmh)}
        />
        <Figure label={t('sessions.laps')} value={session.lapCount} />
      </View>
      <Button
        title={t('transfer.import.open')}
        onPress={() => navigation.replace('SessionSummary', { sessionId })}
      />
    </OutcomeCard>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});

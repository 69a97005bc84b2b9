import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Card, SectionHeading } from '../../components/ui';
import { radii, spacing } from '../../constants/theme';
import { selectPersonalBest } from '../../controllers/sessionSelectors';
import { LAYOUTS } from '../../engine/layouts';
import { useFormat } from '../../hooks/useFormat';
import { useSessions } from '../../hooks/useSessions';
import { formatLapTime } from '../../utils/format';

export function PersonalBests() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const state = useSessions();
  const bestLaps = Object.keys(LAYOUTS)
    .map(layout => selectPersonalBest(state, layout))
    .filter(lap => lap !== null);
  if (bestLaps.length === 0) {
    return null;
  }

  function openLap({ sessionId, id }) {
    navigation.navigate('LapDetail', { sessionId, lapId: id });
  }

  return (
    <>
      <SectionHeading title={t('sessions.personalBests')} />
      <View style={styles.row}>
        {bestLaps.map(lap => (
          <Card
            key={lap.layout}
            style={styles.card}
            onPress={() => openLap(lap)}
          >
            <AppText variant="captionStrong">
              {t(`common.layouts.${lap.layout}`)}
            </AppText>
            <AppText variant="figure">{formatLapTime(lap.timeMs)}</AppText>
            <AppText variant="label">{formatDate(lap.startedAt)}</AppText>
          </Card>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, borderRadius: radii.xl },
});

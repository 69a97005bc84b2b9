import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Figure, IconButton } from '../../components/ui';
import { colors, radii, spacing } from '../../constants/theme';
import { findSessionBestLap } from '../../controllers/sessionSelectors';
import { useFormat } from '../../hooks/useFormat';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { formatLapTime } from '../../utils/format';
import { HeroMap } from './HeroMap';

const MAP_ASPECT_RATIO = 10 / 7;

function describeSession(
  session,
  { formatDate, formatTime, formatDistance },
  t,
) {
  const date = formatDate(session.startedAt);
  const startTime = formatTime(session.startedAt);
  if (session.state === 'active') {
    return `${date} · ${startTime} · ${t('sessions.recording')}`;
  }
  const endTime = formatTime(session.endedAt);
  return `${date} · ${startTime}–${endTime} · ${formatDistance(session.distanceM)}`;
}

export function SessionHero({ session, onRename }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const isLandscape = useIsLandscape();
  const bestLap = findSessionBestLap(session);

  function openBestLap() {
    navigation.navigate('LapDetail', {
      sessionId: session.id,
      lapId: bestLap.id,
    });
  }

  return (
    <View style={[styles.hero, isLandscape && styles.landscapeHero]}>
      <HeroMap
        session={session}
        lap={bestLap ?? session.laps[0] ?? null}
        style={isLandscape ? styles.fill : styles.portraitMap}
      />
      <View style={[styles.panel, isLandscape && styles.landscapePanel]}>
        <View style={styles.titleRow}>
          <View style={styles.fill}>
            <AppText variant="label">
              {describeSession(session, format, t)}
            </AppText>
            <AppText role="heading" aria-level={2} variant="heading">
              {session.name}
            </AppText>
          </View>
          <IconButton
            icon={Pencil}
            label={t('sessions.rename.action')}
            onPress={onRename}
          />
        </View>
        <View style={styles.figures}>
          <Figure
            label={t(`sessions.bestLap.${bestLap?.layout ?? 'full'}`)}
            value={formatLapTime(bestLap?.timeMs)}
          />
          <Figure
            label={t('sessions.top')}
            unit={format.speedUnit}
            value={format.formatSpeed(session.topSpeedKmh || null)}
          />
          <Figure label={t('sessions.laps')} value={session.lapCount} />
        </View>
        {bestLap ? (
          <Button title={t('sessions.studyBestLap')} onPress={openBestLap} />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.card,
  },
  landscapeHero: { flexDirection: 'row' },
  fill: { flex: 1 },
  portraitMap: { width: '100%', aspectRatio: MAP_ASPECT_RATIO },
  panel: { gap: spacing.md, padding: spacing.lg + spacing.xs },
  landscapePanel: { width: '55%' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});

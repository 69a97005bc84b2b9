import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useBestLaps } from '../../components/learn/useLearnState';
import {
  AppText,
  Button,
  Card,
  Figure,
  LoadingState,
} from '../../components/ui';
import { spacing } from '../../constants/theme';
import { listLaps } from '../../controllers/sessionSelectors';
import {
  createLapProfile,
  getMinSpeed,
  getSpeedAt,
} from '../../engine/comparison';
import { useLapFixes } from '../../hooks/useFixes';
import { useFormat } from '../../hooks/useFormat';
import { useSessions } from '../../hooks/useSessions';
import { formatLapTime } from '../../utils/format';

function selectLatestValidLap({ sessions }) {
  return listLaps(sessions)
    .filter(lap => lap.valid)
    .sort((first, second) => second.startedAtMs - first.startedAtMs)[0];
}

function SpeedFigures({ lap, corner }) {
  const { t } = useTranslation();
  const { formatSpeed, speedUnit } = useFormat();
  const { status, fixes, retry } = useLapFixes(lap.id);
  const profile = useMemo(
    () => (status === 'ready' ? createLapProfile(lap, fixes) : null),
    [status, lap, fixes],
  );
  if (status === 'loading') {
    return <LoadingState />;
  }
  if (!profile) {
    return (
      <>
        <AppText variant="caption">{t('learn.detail.speedsNotLoaded')}</AppText>
        <Button title={t('common.retry')} variant="secondary" onPress={retry} />
      </>
    );
  }
  const speedsKmh = {
    entry: getSpeedAt(profile, corner.entryDistM),
    slowest: getMinSpeed(profile, corner.entryDistM, corner.exitDistM),
    exit: getSpeedAt(profile, corner.exitDistM),
  };
  return (
    <View style={styles.figures}>
      {Object.entries(speedsKmh).map(([labelKey, speedKmh]) => (
        <Figure
          key={labelKey}
          label={t(`learn.detail.${labelKey}`)}
          unit={speedUnit}
          value={formatSpeed(speedKmh)}
          style={styles.figure}
        />
      ))}
    </View>
  );
}

function LapSpeeds({ title, lap, corner }) {
  const { formatDate } = useFormat();
  return (
    <Card style={styles.card}>
      <View accessible>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="label">
          {`${formatLapTime(lap.timeMs)} · ${formatDate(lap.startedAtMs)}`}
        </AppText>
      </View>
      <SpeedFigures lap={lap} corner={corner} />
    </Card>
  );
}

/** The speeds through `corner` on the driver's best laps and latest lap. */
export function OwnSpeeds({ corner }) {
  const { t } = useTranslation();
  const bestLaps = useBestLaps();
  const latestLap = useSessions(selectLatestValidLap);
  if (!latestLap) {
    return (
      <Card>
        <AppText variant="caption">{t('learn.detail.noSpeeds')}</AppText>
      </Card>
    );
  }
  return (
    <>
      {bestLaps.map(lap => (
        <LapSpeeds
          key={lap.id}
          title={t(`learn.bestLap.${lap.layout}`)}
          lap={lap}
          corner={corner}
        />
      ))}
      {bestLaps.some(lap => lap.id === latestLap.id) ? null : (
        <LapSpeeds
          key={latestLap.id}
          title={t('learn.detail.latestLap')}
          lap={latestLap}
          corner={corner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  figures: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  figure: { flex: 1 },
});

import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { CornerHeadline } from '../../components/learn/CornerHeadline';
import { MapCard } from '../../components/learn/MapCard';
import { AppText, Figure } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { getLapDistance } from '../../engine/learning/cornerGuide';
import { useFormat } from '../../hooks/useFormat';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import {
  corners,
  getForwardDistance,
  getPointAt,
  wrapDistance,
} from '../../track';

const SURROUNDING_TRACK_M = 45;
// A hairpin's label lies above its apex.
const MAP_PADDING = { top: spacing.xl };

export function CornerHero({ corner }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const labelledCorners = useMemo(() => [corner], [corner]);
  const isActive = useIsScreenActive();
  // The arrow marks the entry and the driving direction.
  const getEntryPose = useCallback(
    () => ({
      ...getPointAt(corner.entryDistM),
      distM: corner.entryDistM,
      speedMps: 0,
    }),
    [corner],
  );
  const camera = {
    fromDistM: wrapDistance(corner.entryDistM - SURROUNDING_TRACK_M),
    toDistM: wrapDistance(corner.exitDistM + SURROUNDING_TRACK_M),
    headingUp: true,
  };
  const lengthM = getForwardDistance(corner.entryDistM, corner.exitDistM);

  return (
    <MapCard
      accessibilityLabel={t('learn.detail.map', { name: corner.name })}
      camera={camera}
      corners={labelledCorners}
      getPose={getEntryPose}
      isActive={isActive}
      padding={MAP_PADDING}
      showRacingLine
    >
      <AppText variant="label">
        {t('learn.detail.position', {
          seq: corner.seq,
          total: corners.length,
          distance: formatDistance(getLapDistance(corner)),
        })}
      </AppText>
      <CornerHeadline corner={corner} />
      <View style={styles.figures}>
        <Figure
          variant="figureSmall"
          label={t('learn.detail.radius')}
          unit="m"
          value={corner.radiusM}
          style={styles.figure}
        />
        <Figure
          variant="figureSmall"
          label={t('learn.detail.length')}
          unit="m"
          value={Math.round(lengthM)}
          style={styles.figure}
        />
        <Figure
          variant="figureSmall"
          label={t('learn.detail.angle')}
          value={`${corner.angleDeg}°`}
          style={styles.figure}
        />
      </View>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: spacing.sm },
  figure: { flex: 1 },
});

import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { formatCallWithCaution } from '../../components/learn/callText';
import { CornerRow } from '../../components/learn/CornerRow';
import { useCorners } from '../../components/learn/useLearnState';
import { MapCard } from '../../components/learn/MapCard';
import {
  AppText,
  Button,
  Chip,
  Figure,
  Screen,
  SectionHeading,
} from '../../components/ui';
import { colors, spacing } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getNeighbourCorner } from '../../engine/learning/cornerGuide';
import { countByMastery, getMastery } from '../../engine/learning/quizProgress';
import { ROUND_LENGTH } from '../../engine/learning/quizQuestions';
import { sampleLine } from '../../engine/trajectory';
import { getForwardDistance, toLatLon, track } from '../../track';

const MASTERY_COLORS = {
  known: colors.green,
  learning: colors.lightBlue,
  missed: colors.amber,
  new: colors.textFaded,
};

/** Colours each corner, with the track that leads to it, by its mastery. */
function createMasteryTrace(corners, quizProgress) {
  return corners.flatMap(corner => {
    const color = MASTERY_COLORS[getMastery(quizProgress[corner.id])];
    const startDistM = getNeighbourCorner(corners, corner, -1).exitDistM;
    const lengthM = getForwardDistance(startDistM, corner.exitDistM);
    return sampleLine(track, startDistM, lengthM).map(point => {
      const { lat, lon } = toLatLon(point);
      return { lat, lon, color };
    });
  });
}

/** What the driver knows, with the result of `finishedRound` if there is one. */
export function QuizOverview({ finishedRound, onStart }) {
  const { t } = useTranslation();
  const corners = useCorners();
  const quizProgress = useStore(
    useRuntime().learn.store,
    state => state.quizProgress,
  );
  const trace = useMemo(
    () => createMasteryTrace(corners, quizProgress),
    [corners, quizProgress],
  );
  const counts = countByMastery(corners, quizProgress);
  const missedCorners = corners.filter(
    ({ id }) => getMastery(quizProgress[id]) === 'missed',
  );

  return (
    <Screen
      title={t('learn.quiz.title')}
      hasBackButton
      footer={
        <Button
          title={t(finishedRound ? 'learn.quiz.nextRound' : 'learn.quiz.start')}
          onPress={onStart}
        />
      }
    >
      <MapCard accessibilityLabel={t('learn.quiz.outline')} trace={trace}>
        <View style={styles.row}>
          {finishedRound ? (
            <Figure
              label={t('learn.quiz.score')}
              value={t('learn.quiz.count', {
                part: ROUND_LENGTH - finishedRound.missCount,
                total: ROUND_LENGTH,
              })}
              style={styles.cell}
            />
          ) : null}
          <Figure
            label={t('learn.quiz.knownLabel')}
            value={t('learn.quiz.count', {
              part: counts.known,
              total: corners.length,
            })}
            style={styles.cell}
          />
        </View>
        <View style={styles.row}>
          {Object.entries(counts).map(([mastery, total]) => (
            <Chip
              key={mastery}
              color={MASTERY_COLORS[mastery]}
              label={t(`learn.quiz.mastery.${mastery}`, { total })}
              style={[styles.cell, styles.legendItem]}
            />
          ))}
        </View>
        {finishedRound ? null : (
          <AppText variant="caption">{t('learn.quiz.intro')}</AppText>
        )}
      </MapCard>
      {missedCorners.length > 0 ? (
        <SectionHeading title={t('learn.quiz.reviewHeading')} />
      ) : null}
      {missedCorners.map(corner => (
        <CornerRow
          key={corner.id}
          corner={corner}
          title={corner.name}
          description={formatCallWithCaution(t, corner)}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '45%' },
  legendItem: {
    paddingHorizontal: 0,
    paddingVertical: 0,
    backgroundColor: colors.transparent,
  },
});

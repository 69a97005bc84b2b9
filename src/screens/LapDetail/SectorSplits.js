import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { formatTimeGap } from '../../components/sessions/timeGap';
import { AppText, ListRow, SectionHeading } from '../../components/ui';
import { colors, spacing } from '../../constants/theme';
import { LAYOUTS } from '../../engine/layouts';
import { getSectionAt } from '../../track';
import { formatLapTime } from '../../utils/format';

function describeSectorRange(layout, sectorIndex) {
  const { startLine, sectorLines, finishLine } = LAYOUTS[layout];
  return [startLine, ...sectorLines, finishLine]
    .slice(sectorIndex, sectorIndex + 2)
    .map(line => getSectionAt(line.distM).name)
    .join(' – ');
}

function describeReference(lap, referenceLap, t) {
  if (lap.sectorMs.length === 0) {
    return t('sessions.sectors.missing');
  }
  if (referenceLap === null || referenceLap.sectorMs.length === 0) {
    return null;
  }
  const time = formatLapTime(referenceLap.timeMs);
  return lap.valid && lap.timeMs < referenceLap.timeMs
    ? t('sessions.sectors.againstNextBest', { time })
    : t('sessions.sectors.againstBest', { time });
}

function SectorTime({ timeMs, referenceTimeMs }) {
  return (
    <View style={styles.time}>
      <AppText variant="figureSmall">{formatLapTime(timeMs)}</AppText>
      {referenceTimeMs === undefined ? null : (
        <AppText
          variant="captionStrong"
          color={timeMs <= referenceTimeMs ? colors.green : colors.lightRed}
        >
          {formatTimeGap(timeMs, referenceTimeMs)}
        </AppText>
      )}
    </View>
  );
}

export function SectorSplits({ lap, referenceLap }) {
  const { t } = useTranslation();
  const caption = describeReference(lap, referenceLap, t);
  return (
    <>
      <SectionHeading title={t('sessions.sectors.title')} />
      {caption ? (
        <AppText variant="caption" style={styles.caption}>
          {caption}
        </AppText>
      ) : null}
      {lap.sectorMs.map((timeMs, index) => (
        <ListRow
          key={index}
          accessible
          title={t('sessions.sectors.name', { number: index + 1 })}
          description={describeSectorRange(lap.layout, index)}
          trailing={
            <SectorTime
              timeMs={timeMs}
              referenceTimeMs={referenceLap?.sectorMs[index]}
            />
          }
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { marginHorizontal: spacing.sm },
  time: { alignItems: 'flex-end' },
});

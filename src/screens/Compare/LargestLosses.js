import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { AppText, Card, SectionHeading } from '../../components/ui';
import { colors, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { formatDelta } from '../../utils/format';
import { LAP_COLORS } from './lapColors';
import { SpeedSparkline } from './SpeedSparkline';

function SpeedPair({ label, speedKmh, referenceSpeedKmh }) {
  const { t } = useTranslation();
  const { formatSpeed, speedUnit } = useFormat();
  return (
    <View style={styles.fill}>
      <AppText variant="label">{`${label}, ${speedUnit}`}</AppText>
      <View style={styles.speeds}>
        <AppText variant="figureSmall" color={LAP_COLORS.lap}>
          {formatSpeed(speedKmh)}
        </AppText>
        <AppText variant="captionStrong" color={LAP_COLORS.reference}>
          {t('compare.losses.against', {
            speed: formatSpeed(referenceSpeedKmh),
          })}
        </AppText>
      </View>
    </View>
  );
}

function LossCard({
  rank,
  loss: { section, deltaMs, speeds, referenceSpeeds },
}) {
  const { t } = useTranslation();
  return (
    <Card accessible testID={`loss-${rank}`} style={styles.card}>
      <View style={styles.row}>
        <AppText variant="figureSmall" color={colors.grey}>
          {rank}
        </AppText>
        <AppText variant="subheading" style={styles.fill}>
          {section.name}
        </AppText>
        <AppText variant="figureSmall" color={colors.lightRed}>
          {formatDelta(deltaMs, 1)}
        </AppText>
      </View>
      <SpeedSparkline
        speedsKmh={speeds.traceKmh}
        referenceSpeedsKmh={referenceSpeeds.traceKmh}
      />
      <View style={styles.row}>
        <SpeedPair
          label={t('compare.losses.entry')}
          speedKmh={speeds.entryKmh}
          referenceSpeedKmh={referenceSpeeds.entryKmh}
        />
        <SpeedPair
          label={t('compare.losses.minimum')}
          speedKmh={speeds.minKmh}
          referenceSpeedKmh={referenceSpeeds.minKmh}
        />
      </View>
    </Card>
  );
}

export function LargestLosses({ losses, hasInvalidLap }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('compare.losses.title')} />
      {hasInvalidLap ? (
        <AppText variant="caption" style={styles.caption}>
          {t('compare.losses.incomplete')}
        </AppText>
      ) : null}
      {losses.length === 0 ? (
        <AppText variant="caption" style={styles.caption}>
          {t('compare.losses.none')}
        </AppText>
      ) : null}
      {losses.map((loss, index) => (
        <LossCard key={loss.section.id} rank={index + 1} loss={loss} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { marginHorizontal: spacing.sm },
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  speeds: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});

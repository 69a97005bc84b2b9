import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { colors, radii, spacing } from '../../constants/theme';
import { Card, InstrumentText } from '../ui';
import { CallText } from './CallText';
import { CornerBadge } from './CornerBadge';
import { CornerDistance } from './CornerDistance';
import { formatCall } from './cornerText';
import { CountdownBar } from './CountdownBar';

export const CARD_HEIGHT = 172;
export const COMPACT_CARD_HEIGHT = 144;

const BADGE_SIZE = 80;
const COMPACT_BADGE_SIZE = 64;
// Fits three digits, so that the call keeps its size during the countdown.
const DISTANCE_WIDTH = 64;
// A longer direction word ("rechts") leaves no width for the distance.
const MAX_INLINE_DIRECTION_LENGTH = 5;

function LinkedCallText({ corner }) {
  const { t } = useTranslation();
  return corner ? (
    <InstrumentText variant="subheading" color={colors.textSecondary}>
      {`${t('notes.into')} ${formatCall(t, corner)}`}
    </InstrumentText>
  ) : null;
}

function DistanceFigure({ drive, corner, style }) {
  const { t } = useTranslation();
  return (
    <View style={style}>
      <CornerDistance
        key={corner.id}
        drive={drive}
        corner={corner}
        variant="figure"
      />
      <InstrumentText variant="label">{t('drive.metres')}</InstrumentText>
    </View>
  );
}

/** The large card of a corner whose note has fired. */
export function CalledCorner({ drive, card, isCompact }) {
  const { t } = useTranslation();
  const { corner, linkedCorners } = card;
  const isDistanceInline =
    t('notes.directions.R').length <= MAX_INLINE_DIRECTION_LENGTH;

  return (
    <Card
      accessible
      testID="corner-card"
      style={[styles.card, isCompact && styles.compactCard]}
    >
      <View style={styles.row}>
        <CornerBadge
          direction={corner.direction}
          severity={corner.severity}
          size={isCompact ? COMPACT_BADGE_SIZE : BADGE_SIZE}
        />
        <View style={styles.calls}>
          <CallText corner={corner} />
          <View style={styles.row}>
            <View style={styles.fill}>
              <LinkedCallText corner={linkedCorners[0]} />
            </View>
            {isDistanceInline ? null : (
              <DistanceFigure
                drive={drive}
                corner={corner}
                style={styles.distanceBelow}
              />
            )}
          </View>
        </View>
        {isDistanceInline ? (
          <DistanceFigure
            drive={drive}
            corner={corner}
            style={styles.distanceInline}
          />
        ) : null}
      </View>
      <View style={styles.row}>
        <InstrumentText variant="subheading" style={styles.fill}>
          {corner.name}
        </InstrumentText>
        {corner.caution ? (
          <InstrumentText
            variant="captionStrong"
            color={colors.amber}
            style={styles.caution}
          >
            {t(`cautions.${corner.caution}`)}
          </InstrumentText>
        ) : null}
      </View>
      <CountdownBar drive={drive} card={card} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    minHeight: CARD_HEIGHT,
    borderRadius: radii.xl,
  },
  compactCard: {
    minHeight: COMPACT_CARD_HEIGHT,
    padding: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  calls: { flex: 1, marginLeft: spacing.md },
  distanceInline: { alignItems: 'flex-end', minWidth: DISTANCE_WIDTH },
  distanceBelow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.xs,
    marginVertical: -spacing.xs,
  },
  caution: { marginLeft: spacing.sm, textTransform: 'uppercase' },
});

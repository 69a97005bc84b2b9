import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { Card, InstrumentText } from '../ui';
import { CornerBadge } from './CornerBadge';
import { CornerDistance } from './CornerDistance';
import { formatCall } from './cornerText';

const BADGE_SIZE = 36;

/** The next corner and its distance, shown between notes. */
export function NextCornerLine({ drive, corner }) {
  const { t } = useTranslation();
  return (
    <Card accessible testID="next-corner" style={styles.line}>
      <CornerBadge
        direction={corner.direction}
        severity={corner.severity}
        size={BADGE_SIZE}
      />
      <View style={styles.text}>
        <InstrumentText variant="subheading" style={styles.call}>
          {formatCall(t, corner)}
        </InstrumentText>
        <InstrumentText variant="captionStrong" color={colors.textSecondary}>
          {corner.name}
        </InstrumentText>
      </View>
      <View style={styles.distance}>
        <CornerDistance
          key={corner.id}
          drive={drive}
          corner={corner}
          variant="figureSmall"
        />
        <InstrumentText variant="label">{t('drive.metres')}</InstrumentText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.driveControl,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
  },
  text: { flex: 1 },
  call: { textTransform: 'uppercase' },
  distance: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});

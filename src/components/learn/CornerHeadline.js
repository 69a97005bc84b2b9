import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { colors, spacing } from '../../constants/theme';
import { CornerBadge } from '../corners/CornerBadge';
import { formatCall } from '../corners/cornerText';
import { AppText } from '../ui';

const BADGE_SIZE = 64;

/** The badge, call and caution of `corner`. */
export function CornerHeadline({ corner }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      <CornerBadge
        direction={corner.direction}
        severity={corner.severity}
        size={BADGE_SIZE}
      />
      <View style={styles.text}>
        <AppText variant="figure" style={styles.capitals}>
          {formatCall(t, corner)}
        </AppText>
        {corner.caution ? (
          <AppText
            variant="captionStrong"
            color={colors.amber}
            style={styles.capitals}
          >
            {t(`cautions.${corner.caution}`)}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  capitals: { textTransform: 'uppercase' },
});

import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { AppText, Touchable } from '../../components/ui';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { CAUTION_IDS } from '../../track/cautions';

const CAUTION_CHOICES = [null, ...CAUTION_IDS];

export function CautionPicker({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('learn.ownNote.caution')}
      style={styles.group}
    >
      {CAUTION_CHOICES.map(caution => (
        <Touchable
          key={String(caution)}
          role="radio"
          aria-checked={caution === value}
          onPress={() => onChange(caution)}
          style={[styles.choice, caution === value && styles.selected]}
        >
          <AppText variant="captionStrong">
            {t(caution ? `cautions.${caution}` : 'learn.ownNote.noCaution')}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.blue },
});

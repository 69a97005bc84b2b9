import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Dialog, Touchable } from '../../components/ui';
import { colors, radii, sizes, spacing } from '../../constants/theme';

function OptionRow({ option, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={option.isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong">{option.title}</AppText>
        {option.description ? (
          <AppText variant="label">{option.description}</AppText>
        ) : null}
      </View>
      {option.isSelected ? (
        <Check color={colors.lightBlue} size={sizes.icon} />
      ) : null}
    </Touchable>
  );
}

/**
 * Shows the selected one of `options`, and opens a dialog to change it. An
 * option is `{ value, title, description?, isSelected }`.
 */
export function ChoiceButton({ label, options, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = options.find(option => option.isSelected)?.title ?? label;

  function selectOption(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${title}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="captionStrong" numberOfLines={2} style={styles.text}>
          {title}
        </AppText>
        <ChevronDown color={colors.textSecondary} size={sizes.icon} />
      </Touchable>
      <Dialog visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={label}>
          {options.map(option => (
            <OptionRow
              key={option.title}
              option={option}
              onPress={() => selectOption(option)}
            />
          ))}
        </View>
        <Button
          title={t('common.cancel')}
          variant="secondary"
          onPress={() => setIsOpen(false)}
        />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.driveControl,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
  text: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui';
import { colors, sizes, spacing } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useSetting } from '../../hooks/useSetting';
import { clamp } from '../../utils/math';
import { SettingCard } from './SettingCard';

/** Edits the integer setting `name`, within `range`, in multiples of `step`. */
export function SliderSetting({ name, range, step, formatValue }) {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const value = useSetting(name);
  const title = t(`settings.${name}.title`);
  const valueText = formatValue(value);

  function saveValue(nextValue) {
    settings.update({
      [name]: clamp(Math.round(nextValue), range.min, range.max),
    });
  }

  return (
    <SettingCard
      title={title}
      description={t(`settings.${name}.description`)}
      valueText={valueText}
    >
      <View style={styles.row}>
        <IconButton
          icon={Minus}
          label={t('settings.decrease', { title })}
          disabled={value <= range.min}
          onPress={() => saveValue(value - step)}
        />
        <View style={styles.sliderFrame}>
          <Slider
            aria-label={title}
            aria-valuemin={range.min}
            aria-valuemax={range.max}
            aria-valuenow={value}
            aria-valuetext={valueText}
            minimumValue={range.min}
            maximumValue={range.max}
            step={step}
            value={value}
            onValueChange={saveValue}
            onSlidingComplete={saveValue}
            minimumTrackTintColor={colors.lightBlue}
            maximumTrackTintColor={colors.textFaded}
            thumbTintColor={colors.text}
            style={styles.slider}
          />
        </View>
        <IconButton
          icon={Plus}
          label={t('settings.increase', { title })}
          disabled={value >= range.max}
          onPress={() => saveValue(value + step)}
        />
      </View>
    </SettingCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sliderFrame: { flex: 1 },
  slider: { height: sizes.touchTarget },
});

import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/ui';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useSetting } from '../../hooks/useSetting';
import { SettingCard } from './SettingCard';

/** Edits the setting `name`, which takes one of `values`. */
export function ChoiceSetting({ name, values }) {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const selectedValue = useSetting(name);
  const title = t(`settings.${name}.title`);

  return (
    <SettingCard
      title={title}
      description={t(`settings.${name}.description`, {
        context: selectedValue,
      })}
    >
      <SegmentedControl
        label={title}
        options={values.map(value => ({
          value,
          label: t(`settings.${name}.options.${value}`),
        }))}
        value={selectedValue}
        onChange={value => settings.update({ [name]: value })}
      />
    </SettingCard>
  );
}

import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/ui';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useSetting } from '../../hooks/useSetting';

/** Edits the boolean setting `name`. */
export function SwitchSetting({ name }) {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const isOn = useSetting(name);
  return (
    <SwitchRow
      title={t(`settings.${name}.title`)}
      description={t(`settings.${name}.description`)}
      value={isOn}
      onValueChange={value => settings.update({ [name]: value })}
    />
  );
}

import { Pressable, Switch } from 'react-native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui';
import { colors } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useSetting } from '../../hooks/useSetting';

const TRACK_COLORS = { false: colors.textFaded, true: colors.blue };

/** Edits the boolean setting `name`. The whole row is the touch target. */
export function SwitchSetting({ name }) {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const isOn = useSetting(name);
  const title = t(`settings.${name}.title`);
  const toggleSetting = () => settings.update({ [name]: !isOn });

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={toggleSetting}>
      <ListRow
        title={title}
        description={t(`settings.${name}.description`)}
        trailing={
          <Switch
            aria-label={title}
            value={isOn}
            onValueChange={toggleSetting}
            thumbColor={colors.text}
            trackColor={TRACK_COLORS}
            ios_backgroundColor={TRACK_COLORS.false}
          />
        }
      />
    </Pressable>
  );
}

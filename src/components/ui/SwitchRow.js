import { Pressable, Switch } from 'react-native';
import { colors } from '../../constants/theme';
import { ListRow } from './ListRow';

const TRACK_COLORS = { false: colors.textFaded, true: colors.blue };

/** A row with a switch. The whole row is the touch target. */
export function SwitchRow({ title, description, value, onValueChange }) {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onValueChange(!value)}
    >
      <ListRow
        title={title}
        description={description}
        trailing={
          <Switch
            aria-label={title}
            value={value}
            onValueChange={onValueChange}
            thumbColor={colors.text}
            trackColor={TRACK_COLORS}
            ios_backgroundColor={TRACK_COLORS.false}
          />
        }
      />
    </Pressable>
  );
}

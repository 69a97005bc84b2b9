import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { Touchable } from './Touchable';

export function IconButton({
  icon: Icon,
  label,
  color = colors.text,
  size = sizes.touchTarget,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, { width: size, height: size }, style]}
    >
      <Icon color={color} size={sizes.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
});

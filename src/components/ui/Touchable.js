import { Pressable, StyleSheet } from 'react-native';
import { opacities } from '../../constants/theme';

/** A Pressable with the app's pressed and disabled feedback. */
export function Touchable({ style, disabled, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});

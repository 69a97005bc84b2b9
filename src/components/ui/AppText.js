import { StyleSheet, Text } from 'react-native';
import { colors, typography } from '../../constants/theme';

// Display sizes are legible already; full scaling would push them off screen.
const DISPLAY_FONT_SIZE = 24;
const MAX_DISPLAY_FONT_SCALE = 1.2;
const MAX_BODY_FONT_SCALE = 2;

export function AppText({ variant = 'body', color, style, ...textProps }) {
  const isDisplaySize = typography[variant].fontSize >= DISPLAY_FONT_SIZE;
  return (
    <Text
      maxFontSizeMultiplier={
        isDisplaySize ? MAX_DISPLAY_FONT_SCALE : MAX_BODY_FONT_SCALE
      }
      {...textProps}
      style={[styles.text, variantStyles[variant], color && { color }, style]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  text: { color: colors.text },
});

import { View } from 'react-native';
import { AppText } from './AppText';

/** A large value under its label and unit. */
export function Figure({
  label,
  unit,
  value,
  variant = 'figure',
  color,
  style,
}) {
  return (
    <View accessible style={style}>
      <AppText variant="label">{unit ? `${label}, ${unit}` : label}</AppText>
      <AppText variant={variant} color={color}>
        {value}
      </AppText>
    </View>
  );
}

import { View } from 'react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { colors, sizes } from '../../constants/theme';

/** Points along `bearingDeg`, with north up as on the map beside it. */
export function BearingArrow({ bearingDeg }) {
  return (
    <View style={{ transform: [{ rotate: `${Math.round(bearingDeg)}deg` }] }}>
      <ArrowUp color={colors.lightBlue} size={sizes.icon} />
    </View>
  );
}

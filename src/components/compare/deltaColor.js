import { colors } from '../../constants/theme';

export function getDeltaColor(deltaMs) {
  return deltaMs > 0 ? colors.lightRed : colors.green;
}

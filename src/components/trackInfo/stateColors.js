import { colors } from '../../constants/theme';

export const STATE_COLORS = {
  open: colors.green,
  restricted: colors.amber,
  closed: colors.red,
  unknown: colors.grey,
};

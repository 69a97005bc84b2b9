import { colors } from '../../constants/theme';

export const LAP_COLORS = { lap: colors.text, reference: colors.lightBlue };

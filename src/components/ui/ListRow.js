import { StyleSheet, View } from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { colors, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';

/** A card row. A pressable row without `trailing` ends in a chevron. */
export function ListRow({
  title,
  description,
  titleColor,
  leading,
  trailing,
  style,
  ...cardProps
}) {
  const chevron = cardProps.onPress ? (
    <ChevronRight color={colors.grey} size={sizes.icon} />
  ) : null;
  return (
    <Card {...cardProps} style={[styles.row, style]}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="caption">{description}</AppText>
        ) : null}
      </View>
      {trailing ?? chevron}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.driveControl,
  },
  text: { flex: 1 },
});

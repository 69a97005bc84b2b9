import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';

/** A titled paragraph beside an icon. */
export function IconParagraph({
  icon: Icon,
  iconColor = colors.lightBlue,
  title,
  text,
}) {
  return (
    <View accessible style={styles.row}>
      <Icon color={iconColor} size={sizes.icon} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption">{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});

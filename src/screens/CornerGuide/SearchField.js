import { StyleSheet, TextInput, View } from 'react-native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui';
import {
  colors,
  radii,
  sizes,
  spacing,
  typography,
} from '../../constants/theme';

const MAX_QUERY_LENGTH = 60;

export function SearchField({ query, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Search color={colors.textSecondary} size={sizes.icon} />
      <TextInput
        aria-label={t('learn.guide.search')}
        placeholder={t('learn.guide.searchPlaceholder')}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      {query ? (
        <IconButton
          icon={X}
          label={t('learn.guide.clearSearch')}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
});

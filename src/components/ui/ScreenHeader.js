import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

// The longest one-word German title just fits a 360-point screen at this scale.
const MAX_TITLE_FONT_SCALE = 1.1;

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

export function ScreenHeader({ title, hasBackButton, actions }) {
  return (
    <View style={styles.header}>
      {hasBackButton ? <BackButton /> : null}
      <AppText
        role="heading"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        variant={hasBackButton ? 'heading' : 'title'}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
});

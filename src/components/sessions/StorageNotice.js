import { StyleSheet } from 'react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { colors, spacing } from '../../constants/theme';
import { Button, Card, IconParagraph } from '../ui';

/** A lasting storage fault. `kind` is 'notSaved' or 'notLoaded'. */
export function StorageNotice({ kind, onRetry }) {
  const { t } = useTranslation();
  return (
    <Card role="alert" style={styles.notice}>
      <IconParagraph
        icon={TriangleAlert}
        iconColor={colors.amber}
        title={t(`sessions.${kind}.title`)}
        text={t(`sessions.${kind}.text`)}
      />
      {onRetry ? (
        <Button
          title={t('common.retry')}
          variant="secondary"
          onPress={onRetry}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md },
});

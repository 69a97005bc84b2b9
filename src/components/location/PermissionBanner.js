import { StyleSheet } from 'react-native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { colors, radii, spacing } from '../../constants/theme';
import { Card, IconParagraph } from '../ui';

/** Explains a location `status` other than 'granted'. */
export function PermissionBanner({ status, children }) {
  const { t } = useTranslation();
  return (
    <Card role="alert" aria-live="polite" style={styles.banner}>
      <IconParagraph
        icon={MapPinOff}
        iconColor={colors.amber}
        title={t(`onboarding.location.status.${status}.title`)}
        text={t(`onboarding.location.status.${status}.text`)}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md, borderRadius: radii.xl },
});

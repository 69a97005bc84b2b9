import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { Button } from '../ui';

/** Opens the system prompt or, once that is answered, the phone's settings. */
export function PermissionButton({ status }) {
  const { t } = useTranslation();
  const { location } = useRuntime();
  return status === 'undetermined' ? (
    <Button
      title={t('onboarding.location.allow')}
      onPress={() => location.requestPermission()}
    />
  ) : (
    <Button
      title={t('onboarding.location.openSettings')}
      onPress={() => location.openSettings()}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';

export function ConfirmDialog({
  confirmTitle,
  confirmVariant = 'danger',
  onConfirm,
  onClose,
  ...dialogProps
}) {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps} onClose={onClose}>
      <Button
        title={confirmTitle}
        variant={confirmVariant}
        onPress={onConfirm}
      />
      <Button
        title={t('common.cancel')}
        variant="secondary"
        onPress={onClose}
      />
    </Dialog>
  );
}

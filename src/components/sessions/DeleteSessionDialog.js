import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { ConfirmDialog } from '../ui';

export function DeleteSessionDialog({ session, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <ConfirmDialog
      visible
      title={t('sessions.delete.title')}
      message={t('sessions.delete.message', {
        name: session.name,
        date: formatDate(session.startedAt),
      })}
      confirmTitle={t('common.delete')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}

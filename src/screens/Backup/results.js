import { useTranslation } from 'react-i18next';
import { OutcomeCard } from '../../components/transfer/OutcomeCard';

export function BackupResult({ sessionCount, isComplete }) {
  const { t } = useTranslation();
  const countText = t('transfer.backup.sessionCount', { count: sessionCount });
  return (
    <OutcomeCard
      variant={isComplete ? 'success' : 'warning'}
      title={t('transfer.backup.created')}
      message={
        isComplete
          ? countText
          : `${countText}\n${t('transfer.backup.incomplete')}`
      }
    />
  );
}

export function RestoreResult(counts) {
  const { t } = useTranslation();
  const lines = Object.entries(counts)
    .filter(([name, count]) => count > 0 || name === 'addedSessionCount')
    .map(([name, count]) => t(`transfer.backup.${name}`, { count }));
  return (
    <OutcomeCard
      variant="success"
      title={t('transfer.backup.restored')}
      message={lines.join('\n')}
    />
  );
}

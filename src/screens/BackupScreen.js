import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { JobStatus } from '../components/transfer/JobStatus';
import { AppText, Button, Card, Screen } from '../components/ui';
import { colors, spacing } from '../constants/theme';
import { useTransfer } from '../hooks/useTransfer';
import { BackupResult, RestoreResult } from './Backup/results';

function ActionCard({ title, description, children }) {
  return (
    <Card style={styles.card}>
      <AppText role="heading" aria-level={2} variant="subheading">
        {title}
      </AppText>
      <AppText color={colors.textSecondary}>{description}</AppText>
      {children}
    </Card>
  );
}

export function BackupScreen() {
  const { t } = useTranslation();
  const { transfer, kind, isBusy, getResult } = useTransfer();

  if (kind === 'backup' || kind === 'restore') {
    const result = getResult(kind);
    const Result = kind === 'backup' ? BackupResult : RestoreResult;
    return (
      <Screen hasBackButton title={t('transfer.backup.title')}>
        {result ? <Result {...result} /> : <JobStatus kind={kind} />}
        {isBusy ? null : (
          <Button
            title={t('common.close')}
            variant="secondary"
            onPress={transfer.cancelJob}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen hasBackButton title={t('transfer.backup.title')}>
      <ActionCard
        title={t('transfer.backup.createTitle')}
        description={t('transfer.backup.createIntro')}
      >
        <Button
          title={t('transfer.backup.create')}
          disabled={isBusy}
          onPress={transfer.createBackup}
        />
      </ActionCard>
      <ActionCard
        title={t('transfer.backup.restoreTitle')}
        description={t('transfer.backup.restoreIntro')}
      >
        <Button
          title={t('transfer.backup.restore')}
          variant="secondary"
          disabled={isBusy}
          onPress={transfer.restoreBackup}
        />
      </ActionCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});

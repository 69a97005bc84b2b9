import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { spacing } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { AppText, Button, Card, ProgressBar } from '../ui';
import { OutcomeCard } from './OutcomeCard';

/** The progress or the failure of the current transfer, if it is of `kind`. */
export function JobStatus({ kind }) {
  const { t } = useTranslation();
  const { transfer } = useRuntime();
  const job = useStore(transfer.store);
  const { status, percent, error } = job;

  if (job.kind !== kind || status === 'done') {
    return null;
  }
  if (status === 'failed') {
    return (
      <OutcomeCard
        variant="warning"
        title={t(`transfer.jobs.${kind}.failed`)}
        message={t(`transfer.errors.${error.code}`, error.values)}
      />
    );
  }
  const title = t(`transfer.jobs.${kind}.running`);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="figureSmall">
          {t('transfer.percent', { percent })}
        </AppText>
      </View>
      <ProgressBar label={title} value={percent} maxValue={100} />
      <Button
        title={t('common.cancel')}
        variant="secondary"
        disabled={status === 'saving'}
        onPress={transfer.cancelJob}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});

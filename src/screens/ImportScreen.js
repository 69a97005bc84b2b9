import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { JobStatus } from '../components/transfer/JobStatus';
import {
  AppText,
  Button,
  ListRow,
  Screen,
  SectionHeading,
} from '../components/ui';
import { colors, spacing } from '../constants/theme';
import { MAX_FILE_SIZE_MB } from '../formats';
import { useTransfer } from '../hooks/useTransfer';
import { ImportResult } from './Import/ImportResult';

const SOURCES = ['raceChrono', 'trackAddict', 'raceBox', 'other'];

function ImportGuide() {
  const { t } = useTranslation();
  return (
    <>
      <AppText color={colors.textSecondary} style={styles.paragraph}>
        {t('transfer.import.intro')}
      </AppText>
      <SectionHeading title={t('transfer.import.sourcesTitle')} />
      {SOURCES.map(source => (
        <ListRow
          key={source}
          title={t(`transfer.import.sources.${source}.title`)}
          description={t(`transfer.import.sources.${source}.description`)}
        />
      ))}
      <AppText variant="caption" style={styles.paragraph}>
        {t('transfer.import.limit', { limitMb: MAX_FILE_SIZE_MB })}
      </AppText>
    </>
  );
}

export function ImportScreen() {
  const { t } = useTranslation();
  const { transfer, kind, isBusy, getResult } = useTransfer();
  const result = getResult('import');
  return (
    <Screen
      hasBackButton
      title={t('transfer.import.title')}
      tabIndex={0}
      footer={
        <Button
          title={t(
            result ? 'transfer.import.chooseAnother' : 'transfer.import.choose',
          )}
          variant={result ? 'secondary' : 'primary'}
          disabled={isBusy}
          onPress={transfer.importRecording}
        />
      }
    >
      {kind === 'import' ? <JobStatus kind="import" /> : <ImportGuide />}
      {result ? <ImportResult {...result} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  paragraph: { marginHorizontal: spacing.sm },
});

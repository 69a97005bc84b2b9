import { StyleSheet } from 'react-native';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { JobStatus } from '../components/transfer/JobStatus';
import {
  AppText,
  EmptyState,
  ListRow,
  Screen,
  SectionHeading,
} from '../components/ui';
import { colors, sizes, spacing } from '../constants/theme';
import { selectLap, selectSession } from '../controllers/sessionSelectors';
import { getExportName } from '../controllers/transferExport';
import { EXPORT_FORMATS } from '../formats';
import { useSessions } from '../hooks/useSessions';
import { useTransfer } from '../hooks/useTransfer';

export function ExportScreen({ navigation, route }) {
  const { sessionId, lapId } = route.params;
  const { t, i18n } = useTranslation();
  const { transfer, isBusy } = useTransfer();
  const session = useSessions(state => selectSession(state, sessionId));
  const lap = useSessions(state => selectLap(state, lapId));
  const title = t(
    lapId ? 'transfer.export.lapAction' : 'transfer.export.sessionAction',
  );

  if (!session || (lapId && !lap)) {
    return (
      <Screen hasBackButton title={title}>
        <EmptyState message={t('sessions.sessionMissing')} />
      </Screen>
    );
  }
  return (
    <Screen hasBackButton title={title} footer={<JobStatus kind="export" />}>
      <AppText color={colors.textSecondary} style={styles.paragraph}>
        {getExportName(i18n, { session, lap })}
      </AppText>
      {lap ? (
        <ListRow
          title={t('transfer.lapCard.title')}
          description={t('transfer.lapCard.description')}
          disabled={isBusy}
          onPress={() => navigation.navigate('LapCard', { sessionId, lapId })}
        />
      ) : null}
      <SectionHeading title={t('transfer.export.dataTitle')} />
      {EXPORT_FORMATS.map(format => (
        <ListRow
          key={format}
          title={t(`transfer.export.formats.${format}.title`)}
          description={t(`transfer.export.formats.${format}.description`)}
          trailing={<Share color={colors.lightBlue} size={sizes.icon} />}
          disabled={isBusy}
          onPress={() => transfer.exportRecording({ session, lap, format })}
        />
      ))}
      <AppText variant="caption" style={styles.paragraph}>
        {t(
          lap ? 'transfer.export.lapPrivacy' : 'transfer.export.sessionPrivacy',
        )}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  paragraph: { marginHorizontal: spacing.sm },
});

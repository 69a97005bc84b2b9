import { useCallback, useState } from 'react';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { BestLapTrend } from '../components/compare/BestLapTrend';
import { CardList } from '../components/sessions/CardList';
import { DeleteSessionDialog } from '../components/sessions/DeleteSessionDialog';
import { StorageNotice } from '../components/sessions/StorageNotice';
import { ImportButton } from '../components/transfer/ImportButton';
import { Button, EmptyState, Screen, SectionHeading } from '../components/ui';
import { useRuntime } from '../contexts/RuntimeContext';
import { useSessions } from '../hooks/useSessions';
import { PersonalBests } from './History/PersonalBests';
import { SessionRow } from './History/SessionRow';

export function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const { deleteSession, load } = useRuntime().sessions;
  const { sessions, hasLoadError, hasUnsavedChanges } = useSessions();
  const [sessionToDelete, setSessionToDelete] = useState(null);
  const isEmpty = sessions.length === 0;

  const renderSession = useCallback(
    ({ item }) => <SessionRow session={item} onDelete={setSessionToDelete} />,
    [],
  );

  function confirmDeletion() {
    deleteSession(sessionToDelete.id);
    setSessionToDelete(null);
  }

  const notices = (
    <>
      {hasUnsavedChanges ? <StorageNotice kind="notSaved" /> : null}
      {hasLoadError ? <StorageNotice kind="notLoaded" onRetry={load} /> : null}
    </>
  );

  return (
    <Screen
      title={t('common.tabs.history')}
      actions={<ImportButton />}
      scrollable={isEmpty}
    >
      {isEmpty ? (
        notices
      ) : (
        <CardList
          data={sessions}
          renderItem={renderSession}
          header={
            <>
              {notices}
              <PersonalBests />
              <BestLapTrend />
              <SectionHeading title={t('sessions.sessions')} />
            </>
          }
        />
      )}
      {isEmpty && !hasLoadError ? (
        <EmptyState icon={Timer} message={t('sessions.empty')}>
          <Button
            title={t('sessions.goToDrive')}
            onPress={() => navigation.navigate('Drive')}
          />
        </EmptyState>
      ) : null}
      {sessionToDelete ? (
        <DeleteSessionDialog
          session={sessionToDelete}
          onConfirm={confirmDeletion}
          onClose={() => setSessionToDelete(null)}
        />
      ) : null}
    </Screen>
  );
}

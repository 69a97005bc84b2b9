import { useState } from 'react';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { CardList } from '../components/sessions/CardList';
import { DeleteSessionDialog } from '../components/sessions/DeleteSessionDialog';
import { StorageNotice } from '../components/sessions/StorageNotice';
import { ExportButton } from '../components/transfer/ExportButton';
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  SectionHeading,
} from '../components/ui';
import { useRuntime } from '../contexts/RuntimeContext';
import { selectSession } from '../controllers/sessionSelectors';
import { useSessions } from '../hooks/useSessions';
import { LapRow } from './SessionSummary/LapRow';
import { NoLapCard } from './SessionSummary/NoLapCard';
import { RenameDialog } from './SessionSummary/RenameDialog';
import { SessionHero } from './SessionSummary/SessionHero';

export function SessionSummaryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const { deleteSession } = useRuntime().sessions;
  const storedSession = useSessions(state => selectSession(state, sessionId));
  const hasUnsavedChanges = useSessions(state => state.hasUnsavedChanges);
  // A deleted session stays visible during the screen's exit transition.
  const [deletedSession, setDeletedSession] = useState(null);
  const [openDialog, setOpenDialog] = useState(null);
  const session = storedSession ?? deletedSession;

  function openHistory() {
    navigation.popTo('Tabs', { screen: 'History' });
  }

  function confirmDeletion() {
    setOpenDialog(null);
    setDeletedSession(session);
    deleteSession(sessionId);
    openHistory();
  }

  const historyButton = (
    <Button
      title={t('sessions.goToHistory')}
      variant="secondary"
      onPress={openHistory}
    />
  );

  if (!session) {
    return (
      <Screen title={t('sessions.session')} hasBackButton>
        <EmptyState message={t('sessions.sessionMissing')}>
          {historyButton}
        </EmptyState>
      </Screen>
    );
  }

  const actions = (
    <>
      <ExportButton session={session} />
      <IconButton
        icon={Trash}
        label={t('sessions.delete.action')}
        onPress={() => setOpenDialog('delete')}
      />
    </>
  );

  return (
    <Screen
      title={t('sessions.session')}
      hasBackButton
      scrollable={false}
      actions={session.state === 'ended' ? actions : null}
    >
      <CardList
        data={session.laps}
        renderItem={({ item }) => (
          <LapRow lap={item} sessionLaps={session.laps} />
        )}
        header={
          <>
            {hasUnsavedChanges ? <StorageNotice kind="notSaved" /> : null}
            <SessionHero
              session={session}
              onRename={() => setOpenDialog('rename')}
            />
            <SectionHeading title={t('sessions.laps')} />
            {session.laps.length === 0 ? <NoLapCard session={session} /> : null}
          </>
        }
        footer={historyButton}
      />
      <RenameDialog
        key={sessionId}
        visible={openDialog === 'rename'}
        session={session}
        onClose={() => setOpenDialog(null)}
      />
      {openDialog === 'delete' ? (
        <DeleteSessionDialog
          session={session}
          onConfirm={confirmDeletion}
          onClose={() => setOpenDialog(null)}
        />
      ) : null}
    </Screen>
  );
}

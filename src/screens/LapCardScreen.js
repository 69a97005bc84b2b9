import { useRef } from 'react';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { JobStatus } from '../components/transfer/JobStatus';
import { Button, EmptyState, LoadingState, Screen } from '../components/ui';
import { selectLap, selectSession } from '../controllers/sessionSelectors';
import { useLapFixes } from '../hooks/useFixes';
import { useSessions } from '../hooks/useSessions';
import { useTransfer } from '../hooks/useTransfer';
import { CardPreview } from './LapCard/CardPreview';
import { LapCard } from './LapCard/LapCard';

export function LapCardScreen({ route }) {
  const { sessionId, lapId } = route.params;
  const { t } = useTranslation();
  const { transfer, isBusy } = useTransfer();
  const session = useSessions(state => selectSession(state, sessionId));
  const lap = useSessions(state => selectLap(state, lapId));
  const { status, fixes, retry } = useLapFixes(lap?.id);
  const cardRef = useRef(null);
  const title = t('transfer.lapCard.title');

  if (status !== 'ready') {
    return (
      <Screen hasBackButton title={title}>
        {status === 'loading' ? <LoadingState /> : null}
        {status === 'idle' ? (
          <EmptyState message={t('sessions.lapMissing')} />
        ) : null}
        {status === 'error' ? (
          <EmptyState message={t('transfer.errors.fixesUnreadable')}>
            <Button title={t('common.retry')} onPress={retry} />
          </EmptyState>
        ) : null}
      </Screen>
    );
  }
  return (
    <Screen
      hasBackButton
      title={title}
      scrollable={false}
      footer={
        <>
          {isBusy ? null : <JobStatus kind="lapCard" />}
          <Button
            title={t('transfer.lapCard.share')}
            icon={Share}
            disabled={isBusy}
            onPress={() =>
              transfer.shareLapCard({ session, lap, view: cardRef.current })
            }
          />
        </>
      }
    >
      <CardPreview>
        <LapCard ref={cardRef} session={session} lap={lap} fixes={fixes} />
      </CardPreview>
    </Screen>
  );
}

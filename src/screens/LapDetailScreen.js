import { useTranslation } from 'react-i18next';
import { CompareButton } from '../components/compare/CompareButton';
import { ExportButton } from '../components/transfer/ExportButton';
import { DeferredContent, EmptyState, Screen } from '../components/ui';
import { colors } from '../constants/theme';
import {
  selectLap,
  selectReferenceLap,
  selectSession,
} from '../controllers/sessionSelectors';
import { useSessions } from '../hooks/useSessions';
import { LapFigures } from './LapDetail/LapFigures';
import { LapTrace } from './LapDetail/LapTrace';
import { SectorSplits } from './LapDetail/SectorSplits';

export function LapDetailScreen({ route }) {
  const { t } = useTranslation();
  const { sessionId, lapId } = route.params;
  const state = useSessions();
  const session = selectSession(state, sessionId);
  const lap = selectLap(state, lapId);

  if (!lap) {
    return (
      <Screen title={t('sessions.laps')} hasBackButton>
        <EmptyState message={t('sessions.lapMissing')} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('sessions.lapTitle', { index: lap.index })}
      hasBackButton
      backgroundColor={colors.panel}
      actions={<ExportButton session={session} lap={lap} />}
    >
      <LapFigures lap={lap} />
      <LapTrace key={lap.id} lap={lap} />
      <CompareButton lap={lap} />
      <DeferredContent>
        <SectorSplits lap={lap} referenceLap={selectReferenceLap(state, lap)} />
      </DeferredContent>
    </Screen>
  );
}

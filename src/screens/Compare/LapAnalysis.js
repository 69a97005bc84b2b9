import { useMemo } from 'react';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DeferredContent,
  EmptyState,
  LoadingState,
} from '../../components/ui';
import { findLargestLosses } from '../../engine/comparison';
import { LargestLosses } from './LargestLosses';
import { OptimalLap } from './OptimalLap';
import { TraceComparison } from './TraceComparison';
import { useLapProfile } from './useLapProfile';

export function LapAnalysis({ lap, referenceLap }) {
  const { t } = useTranslation();
  const lapResult = useLapProfile(lap);
  const referenceResult = useLapProfile(referenceLap);
  const { profile } = lapResult;
  const reference = referenceResult.profile;
  const losses = useMemo(
    () => profile && reference && findLargestLosses(profile, reference),
    [profile, reference],
  );

  function retryLoading() {
    lapResult.retry();
    referenceResult.retry();
  }

  if (lapResult.isLoading || referenceResult.isLoading) {
    return <LoadingState />;
  }
  if (!profile || !reference) {
    return (
      <>
        <EmptyState icon={RouteOff} message={t('sessions.trace.unavailable')}>
          <Button
            title={t('common.retry')}
            variant="secondary"
            onPress={retryLoading}
          />
        </EmptyState>
        <OptimalLap lap={lap} referenceLap={referenceLap} />
      </>
    );
  }
  return (
    <>
      <TraceComparison
        profile={profile}
        reference={reference}
        losses={losses}
      />
      <DeferredContent>
        <LargestLosses
          losses={losses}
          hasInvalidLap={!lap.valid || !referenceLap.valid}
        />
        <OptimalLap lap={lap} referenceLap={referenceLap} />
      </DeferredContent>
    </>
  );
}

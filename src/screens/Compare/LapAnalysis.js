import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, LoadingState } from '../../components/ui';
import { findLargestLosses } from '../../engine/comparison';
import { LargestLosses } from './LargestLosses';
import { TraceComparison } from './TraceComparison';
import { useLapProfile } from './useLapProfile';

// Keeps the optimal lap from flashing into view while the fixes load.
const LOADING_HEIGHT = 640;

/** Everything that needs the fixes of both laps. */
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
    return (
      <View style={styles.loading}>
        <LoadingState />
      </View>
    );
  }
  if (!profile || !reference) {
    return (
      <EmptyState icon={RouteOff} message={t('sessions.trace.unavailable')}>
        <Button
          title={t('common.retry')}
          variant="secondary"
          onPress={retryLoading}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <TraceComparison
        profile={profile}
        reference={reference}
        losses={losses}
      />
      <LargestLosses
        losses={losses}
        hasInvalidLap={!lap.valid || !referenceLap.valid}
      />
    </>
  );
}

const styles = StyleSheet.create({
  loading: { height: LOADING_HEIGHT, paddingBottom: LOADING_HEIGHT / 2 },
});

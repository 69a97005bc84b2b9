import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Figure } from '../../components/ui';
import { colors, radii, spacing } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useLiveStore } from '../../hooks/useLiveStore';
import { useLocationStatus } from '../../hooks/useLocationStatus';
import { findCurrentSection, formatCoordinates } from '../../visitor/help';

/**
 * Returns the latest drive state that had a position. Dialling sends the app
 * to the background, where the drive controller forgets the position.
 */
function useLastLocatedState() {
  const currentState = useLiveStore(useRuntime().drive.store, state => state);
  const [locatedState, setLocatedState] = useState(currentState);
  if (currentState.position === null) {
    return { ...locatedState, isSignalLost: true };
  }
  if (currentState !== locatedState) {
    setLocatedState(currentState);
  }
  return currentState;
}

function UnknownPosition() {
  const { t } = useTranslation();
  const isGranted = useLocationStatus() === 'granted';
  return (
    <Card style={styles.card}>
      <AppText variant="heading">
        {t(`visitor.help.${isGranted ? 'waitingForGps' : 'noLocationAccess'}`)}
      </AppText>
      <AppText color={colors.textSecondary}>
        {t('visitor.help.describePosition')}
      </AppText>
    </Card>
  );
}

export function PositionCard() {
  const { t } = useTranslation();
  const { position, distM, isSignalLost, isWeakGps } = useLastLocatedState();
  if (position === null) {
    return <UnknownPosition />;
  }
  const section = findCurrentSection(position, distM);
  const isEstimate = section !== null && distM === null;
  const { latitude, longitude } = formatCoordinates(position);

  return (
    <Card style={styles.card}>
      <Figure
        label={t(`visitor.help.${isEstimate ? 'nearestSection' : 'section'}`)}
        value={section?.name ?? t('visitor.help.offCircuit')}
        variant={section ? 'title' : 'heading'}
      />
      <Figure label={t('visitor.help.latitude')} value={latitude} />
      <Figure label={t('visitor.help.longitude')} value={longitude} />
      {isSignalLost || isWeakGps ? (
        <AppText variant="captionStrong" color={colors.amber}>
          {t(`visitor.help.${isSignalLost ? 'signalLost' : 'weakGps'}`)}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, borderRadius: radii.xl },
});

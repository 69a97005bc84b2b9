import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText, Card, Figure } from '../../components/ui';
import { colors, radii, spacing } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useLiveStore } from '../../hooks/useLiveStore';
import { findCurrentSection, formatCoordinates } from '../../visitor/help';

function selectWarning({ isSignalLost, isWeakGps }) {
  if (isSignalLost) {
    return 'signalLost';
  }
  return isWeakGps ? 'weakGps' : null;
}

function UnknownPosition() {
  const { t } = useTranslation();
  const { location } = useRuntime();
  const isGranted = useStore(
    location.store,
    state => state.status === 'granted',
  );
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
  const { drive } = useRuntime();
  const position = useLiveStore(drive.store, state => state.position);
  const distM = useLiveStore(drive.store, state => state.distM);
  const warning = useLiveStore(drive.store, selectWarning);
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
        variant="title"
      />
      <Figure label={t('visitor.help.latitude')} value={latitude} />
      <Figure label={t('visitor.help.longitude')} value={longitude} />
      {warning ? (
        <AppText variant="captionStrong" color={colors.amber}>
          {t(`visitor.help.${warning}`)}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, borderRadius: radii.xl },
});

import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { PermissionBanner } from '../components/location/PermissionBanner';
import { PermissionButton } from '../components/location/PermissionButton';
import { TrackMap } from '../components/map/TrackMap';
import { Button, Card, IconParagraph, Screen } from '../components/ui';
import { colors, radii, spacing } from '../constants/theme';
import { useRuntime } from '../contexts/RuntimeContext';
import { useLocationStatus } from '../hooks/useLocationStatus';

const REASON_ICONS = {
  precision: LocateFixed,
  privacy: Lock,
  background: BatteryMedium,
};
const MIN_MAP_HEIGHT = 140;

function completePermissionStep(settings) {
  settings.update({ hasSeenPermissionStep: true });
}

export function LocationPermissionScreen() {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const status = useLocationStatus();

  // The permission can also be granted in the phone's settings.
  useEffect(() => {
    if (status === 'granted') {
      completePermissionStep(settings);
    }
  }, [settings, status]);

  if (status === 'granted') {
    return null;
  }
  return (
    <Screen
      title={t('onboarding.location.title')}
      tabIndex={0}
      footer={
        <>
          <PermissionButton status={status} />
          <Button
            title={t('onboarding.location.skip')}
            variant="secondary"
            onPress={() => completePermissionStep(settings)}
          />
        </>
      }
    >
      {status === 'undetermined' ? null : <PermissionBanner status={status} />}
      <View style={styles.mapFrame}>
        <TrackMap style={StyleSheet.absoluteFill} />
      </View>
      <Card style={styles.reasons}>
        {Object.entries(REASON_ICONS).map(([reasonId, icon]) => (
          <IconParagraph
            key={reasonId}
            icon={icon}
            title={t(`onboarding.location.${reasonId}.title`)}
            text={t(`onboarding.location.${reasonId}.text`)}
          />
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mapFrame: {
    flexGrow: 1,
    minHeight: MIN_MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.panel,
  },
  reasons: { gap: spacing.md, borderRadius: radii.xl },
});

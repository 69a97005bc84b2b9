import { ScrollView, StyleSheet, View } from 'react-native';
import {
  CARD_HEIGHT,
  COMPACT_CARD_HEIGHT,
} from '../../components/corners/CalledCorner';
import { CornerCard } from '../../components/corners/CornerCard';
import { PermissionBanner } from '../../components/location/PermissionBanner';
import { PermissionButton } from '../../components/location/PermissionButton';
import { NearbyPlacesCard } from '../../components/visitor/NearbyPlacesCard';
import { useRuntime } from '../../contexts/RuntimeContext';
import { selectIsOnCircuit } from '../../controllers/driveSelectors';
import { useLocationStatus } from '../../hooks/useLocationStatus';
import { useDriveState } from './useDriveState';

/** The corner card, the nearby places, or the reason why there is neither. */
export function GuidancePanel({ isCompact, style }) {
  const { drive } = useRuntime();
  const status = useLocationStatus();
  const isOnCircuit = useDriveState(selectIsOnCircuit);

  if (status === 'granted' && isOnCircuit) {
    // The card's height stays reserved between notes, so the map does not jump.
    const height = isCompact ? COMPACT_CARD_HEIGHT : CARD_HEIGHT;
    return (
      <View style={[styles.panel, { height }, style]}>
        <CornerCard drive={drive} isCompact={isCompact} />
      </View>
    );
  }
  return (
    <View style={[styles.panel, style]}>
      <ScrollView alwaysBounceVertical={false} style={styles.scrollView}>
        {status === 'granted' ? (
          <NearbyPlacesCard />
        ) : (
          <PermissionBanner status={status}>
            <PermissionButton status={status} />
          </PermissionBanner>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  scrollView: { flexGrow: 0 },
});

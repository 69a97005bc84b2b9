import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { TrackMap } from '../map/TrackMap';

const MAP_HEIGHT_FRACTION = 0.36;
const MIN_MAP_HEIGHT = 160;

/** A map above a panel that holds `children`. */
export function MapCard({ children, ...mapProps }) {
  const { height } = useWindowDimensions();
  const mapHeight = Math.max(MIN_MAP_HEIGHT, height * MAP_HEIGHT_FRACTION);
  return (
    <View style={styles.card}>
      <TrackMap {...mapProps} style={{ height: mapHeight }} />
      <View style={styles.panel}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: colors.card,
  },
  panel: { gap: spacing.md, padding: spacing.lg },
});

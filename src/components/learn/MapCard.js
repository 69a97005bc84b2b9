import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { TrackMap } from '../map/TrackMap';

const PORTRAIT_HEIGHT_FRACTION = 0.36;
const LANDSCAPE_HEIGHT_FRACTION = 0.56;

/** A map above, or in landscape beside, a panel that holds `children`. */
export function MapCard({ children, ...mapProps }) {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const mapStyle = isLandscape
    ? [styles.column, { minHeight: height * LANDSCAPE_HEIGHT_FRACTION }]
    : { height: height * PORTRAIT_HEIGHT_FRACTION };
  return (
    <View style={[styles.card, isLandscape && styles.row]}>
      <TrackMap {...mapProps} style={mapStyle} />
      <View style={[styles.panel, isLandscape && styles.column]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  panel: { gap: spacing.md, padding: spacing.lg },
});

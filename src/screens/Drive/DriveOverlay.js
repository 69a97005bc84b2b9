import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { selectIsDrivingOnCircuit } from '../../controllers/driveSelectors';
import { useTabBarHidden } from '../../navigation/tabBar';
import { GuidancePanel } from './GuidancePanel';
import { StatusRow } from './StatusRow';
import { TopStrip } from './TopStrip';
import { useDriveState } from './useDriveState';

// Below these sizes, inside the safe area, the panels use their compact form.
const PANEL_WIDTH = 374;
const MIN_PORTRAIT_HEIGHT = 660;
const MIN_LANDSCAPE_HEIGHT = 356;
const MAX_PANEL_WIDTH_FRACTION = 0.56;
// A tablet has the height for both the panels and the tab bar.
const MAX_PHONE_LANDSCAPE_HEIGHT = 500;

/** Returns the safe-area padding; a phone in landscape drives without tabs. */
function useOverlayPadding() {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isTabBarHidden =
    useDriveState(selectIsDrivingOnCircuit) &&
    frame.width > frame.height &&
    frame.height < MAX_PHONE_LANDSCAPE_HEIGHT;
  useTabBarHidden(isTabBarHidden);
  return {
    paddingTop: Math.max(spacing.sm, insets.top),
    paddingRight: Math.max(spacing.sm, insets.right),
    paddingBottom: Math.max(spacing.sm, isTabBarHidden ? insets.bottom : 0),
    paddingLeft: Math.max(spacing.sm, insets.left),
  };
}

/** Arranges the panels over the map, and reports the area they leave free. */
export function DriveOverlay({ size, controls, onMapAreaLayout }) {
  const padding = useOverlayPadding();
  const width = size.width - padding.paddingLeft - padding.paddingRight;
  const height = size.height - padding.paddingTop - padding.paddingBottom;
  const mapArea = (
    <View style={styles.mapArea} onLayout={onMapAreaLayout}>
      <StatusRow />
    </View>
  );

  if (size.width > size.height) {
    const panelWidth = Math.min(PANEL_WIDTH, width * MAX_PANEL_WIDTH_FRACTION);
    const isCompact = panelWidth < PANEL_WIDTH || height < MIN_LANDSCAPE_HEIGHT;
    return (
      <View style={[styles.overlay, styles.landscape, padding]}>
        <View style={[styles.panelColumn, { width: panelWidth }]}>
          <TopStrip width={panelWidth} isCompact={isCompact} />
          <GuidancePanel isCompact={isCompact} style={styles.grow} />
          {controls}
        </View>
        {mapArea}
      </View>
    );
  }

  const isCompact = width < PANEL_WIDTH || height < MIN_PORTRAIT_HEIGHT;
  return (
    <View style={[styles.overlay, padding]}>
      <TopStrip width={width} isCompact={isCompact} />
      {mapArea}
      <GuidancePanel isCompact={isCompact} />
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  landscape: { flexDirection: 'row' },
  panelColumn: { gap: spacing.sm, pointerEvents: 'box-none' },
  mapArea: { flex: 1, pointerEvents: 'box-none' },
  grow: { flexGrow: 1 },
});

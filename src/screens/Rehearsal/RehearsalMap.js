import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Headphones from 'lucide-react-native/icons/headphones';
import { useTranslation } from 'react-i18next';
import { useCorners } from '../../components/learn/useLearnState';
import { TrackMap } from '../../components/map/TrackMap';
import { Chip } from '../../components/ui';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useSetting } from '../../hooks/useSetting';

/** Follows the simulated car. `children` cover the bottom `overlayHeight`. */
export function RehearsalMap({ drive, overlayHeight = 0, children }) {
  const { t } = useTranslation();
  const corners = useCorners();
  const orientation = useSetting('orientation');
  const isActive = useIsScreenActive();
  const padding = useMemo(
    () => ({
      top: sizes.touchTarget,
      right: 0,
      bottom: overlayHeight,
      left: 0,
    }),
    [overlayHeight],
  );
  return (
    <View style={styles.frame}>
      <TrackMap
        accessibilityLabel={t('learn.rehearsal.map')}
        camera="follow"
        corners={corners}
        getPose={drive.getPose}
        isActive={isActive}
        orientation={orientation}
        padding={padding}
        showRacingLine
        style={StyleSheet.absoluteFill}
      />
      <Chip
        icon={Headphones}
        color={colors.amber}
        label={t('learn.rehearsal.marker')}
        style={styles.marker}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: colors.panel,
  },
  marker: {
    alignSelf: 'center',
    margin: spacing.sm,
    borderWidth: 1,
    borderColor: colors.amber,
  },
});

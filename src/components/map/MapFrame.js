import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { mapColors, mapSizes } from '../../constants/mapTheme';
import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from '../ui';

/**
 * Measures a map, applies the default props and shows the data credit.
 * `Scene` draws the map, and mounts once the size is known.
 */
export function MapFrame({
  Scene,
  style,
  padding: { top = 0, right = 0, bottom = 0, left = 0 } = {},
  camera = 'overview',
  orientation = 'heading',
  isActive = true,
  interactive = false,
  accessibilityLabel,
  testID,
  ...sceneProps
}) {
  const { t } = useTranslation();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const viewport = useMemo(
    () => ({ width, height, padding: { top, right, bottom, left } }),
    [width, height, top, right, bottom, left],
  );

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen reports no size; its map keeps the camera it had.
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  return (
    <View testID={testID} style={[styles.frame, style]} onLayout={handleLayout}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel ?? t('map.label')}
        style={StyleSheet.absoluteFill}
      />
      {width > 0 ? (
        <Scene
          {...sceneProps}
          camera={camera}
          orientation={orientation}
          isActive={isActive}
          interactive={interactive}
          viewport={viewport}
        />
      ) : null}
      <View style={[styles.credit, { right, bottom }]}>
        <AppText
          variant="label"
          color={colors.grey}
          allowFontScaling={false}
          style={styles.creditText}
        >
          {t('map.credit')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: mapColors.ground },
  credit: {
    position: 'absolute',
    marginHorizontal: spacing.md,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: mapColors.ground,
    pointerEvents: 'none',
  },
  creditText: { fontSize: mapSizes.creditFont },
});

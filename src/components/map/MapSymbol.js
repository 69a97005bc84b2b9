import { StyleSheet, View } from 'react-native';
import { mapSizes } from '../../constants/mapTheme';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { AppText, Touchable } from '../ui';

/** A captioned symbol's size. The symbol itself is at the centre. */
export const SYMBOL_BOX = { width: mapSizes.captionWidth, height: 76 };

const CAPTION_SHIFT = (SYMBOL_BOX.width - mapSizes.placePin) / 2;
const CAPTION_ALIGNMENTS = {
  left: { left: CAPTION_SHIFT, alignItems: 'flex-start' },
  center: { left: 0, alignItems: 'center' },
  right: { left: -CAPTION_SHIFT, alignItems: 'flex-end' },
};

/** Centres `children` in a box of fixed size, above an optional caption. */
export function MapSymbol({
  caption,
  captionAlign = 'center',
  label,
  onPress,
  testID,
  children,
}) {
  return (
    // The native map measures a marker's child, so it must not be flattened.
    <View
      collapsable={false}
      style={[styles.box, caption ? SYMBOL_BOX : styles.target]}
    >
      {onPress ? (
        <Touchable
          aria-label={label}
          testID={testID}
          style={styles.target}
          onPress={onPress}
        >
          {children}
        </Touchable>
      ) : (
        <View aria-hidden testID={testID}>
          {children}
        </View>
      )}
      {caption ? (
        <View
          aria-hidden={Boolean(onPress)}
          style={[styles.captionRow, CAPTION_ALIGNMENTS[captionAlign]]}
        >
          <View style={styles.caption}>
            <AppText
              variant="label"
              color={colors.text}
              allowFontScaling={false}
              numberOfLines={1}
            >
              {caption}
            </AppText>
          </View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  captionRow: {
    position: 'absolute',
    bottom: 0,
    width: SYMBOL_BOX.width,
    pointerEvents: 'none',
  },
  caption: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});

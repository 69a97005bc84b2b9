import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText, Touchable } from '../../components/ui';
import { colors, radii, sizes, spacing } from '../../constants/theme';

const ACTION_WIDTH = 104;
const MAX_FONT_SCALE = 1.4;

function DeleteButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable testID="swipe-delete" style={styles.button} onPress={onPress}>
      <Trash color={colors.textOnGrade} size={sizes.icon} />
      <AppText
        variant="captionStrong"
        color={colors.textOnGrade}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {t('common.delete')}
      </AppText>
    </Touchable>
  );
}

/** `isSwiped` holds from the start of a drag until the row has closed. */
export function SwipeToDelete({
  enabled,
  isSwiped,
  onSwipeChange,
  onDelete,
  children,
}) {
  const swipeableRef = useRef(null);
  // New callbacks would reconfigure the gesture in the middle of a drag.
  const handleDragStart = useCallback(
    () => onSwipeChange(true),
    [onSwipeChange],
  );
  const handleClose = useCallback(() => onSwipeChange(false), [onSwipeChange]);

  // Closes the row when the parent clears `isSwiped`.
  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isSwiped ? () => swipeable.reset() : undefined;
  }, [isSwiped]);

  function requestDeletion() {
    onSwipeChange(false);
    onDelete();
  }

  function renderAction() {
    return (
      <View style={styles.action}>
        {isSwiped ? <DeleteButton onPress={requestDeletion} /> : null}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={enabled}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={handleDragStart}
      onSwipeableClose={handleClose}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.sm },
  action: { width: ACTION_WIDTH, padding: spacing.xs },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.red,
  },
});

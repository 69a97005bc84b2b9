import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
// React Native's Pressable would also fire at the end of a swipe.
import { Pressable } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText, Touchable } from '../../components/ui';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { SessionRowContent } from './SessionRowContent';

const DELETE_ACTION_WIDTH = 96;

function Row({ session, onDelete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canDelete = session.state === 'ended';
  const deleteAction = { name: 'delete', label: t('sessions.delete.action') };

  // Screen readers use the row's action, so the button is hidden from them.
  function renderDeleteButton(progress, translation, swipeable) {
    return (
      <Touchable
        aria-hidden
        tabIndex={-1}
        testID="swipe-delete"
        style={styles.deleteButton}
        onPress={() => {
          swipeable.close();
          onDelete(session);
        }}
      >
        <Trash color={colors.textOnGrade} size={sizes.icon} />
        <AppText variant="captionStrong" color={colors.textOnGrade}>
          {t('common.delete')}
        </AppText>
      </Touchable>
    );
  }

  function handleAccessibilityAction({ nativeEvent }) {
    if (nativeEvent.actionName === deleteAction.name) {
      onDelete(session);
    }
  }

  return (
    // The key stops a recycled row from inheriting an open swipe.
    <Swipeable
      key={session.id}
      enabled={canDelete}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      containerStyle={styles.container}
    >
      <Pressable
        role="button"
        accessibilityActions={canDelete ? [deleteAction] : []}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() =>
          navigation.navigate('SessionSummary', { sessionId: session.id })
        }
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <SessionRowContent session={session} />
      </Pressable>
    </Swipeable>
  );
}

export const SessionRow = memo(Row);

const styles = StyleSheet.create({
  container: { marginBottom: spacing.sm },
  row: {
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.control },
  deleteButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: DELETE_ACTION_WIDTH,
    margin: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.red,
  },
});

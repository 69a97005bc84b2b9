import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { colors, radii, spacing } from '../../constants/theme';
import { SessionRowContent } from './SessionRowContent';
import { SwipeToDelete } from './SwipeToDelete';

function Row({ session, onDelete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [session.id]);
  const canDelete = session.state === 'ended';
  const deleteAction = { name: 'delete', label: t('sessions.delete.action') };

  function openSession() {
    if (!isSwiped) {
      navigation.navigate('SessionSummary', { sessionId: session.id });
    }
  }

  function handleAccessibilityAction({ nativeEvent }) {
    if (nativeEvent.actionName === deleteAction.name) {
      onDelete(session);
    }
  }

  return (
    <SwipeToDelete
      enabled={canDelete}
      isSwiped={isSwiped}
      onSwipeChange={setIsSwiped}
      onDelete={() => onDelete(session)}
    >
      <Pressable
        role="button"
        testID="session-row"
        accessibilityActions={canDelete ? [deleteAction] : []}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={openSession}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <SessionRowContent session={session} />
      </Pressable>
    </SwipeToDelete>
  );
}

export const SessionRow = memo(Row);

const styles = StyleSheet.create({
  row: {
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  // The usual translucent feedback would reveal the delete button.
  pressed: { backgroundColor: colors.control },
});

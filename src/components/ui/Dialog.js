import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';

// Without this list iOS rotates a modal to portrait.
const SUPPORTED_ORIENTATIONS = ['portrait', 'landscape'];

export function Dialog({ visible, title, message, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      visible={visible}
      supportedOrientations={SUPPORTED_ORIENTATIONS}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message ? (
              <AppText color={colors.textSecondary}>{message}</AppText>
            ) : null}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    maxHeight: '88%',
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.md, padding: spacing.xl },
});

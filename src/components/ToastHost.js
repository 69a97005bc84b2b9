import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useStore } from 'zustand';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { useRuntime } from '../contexts/RuntimeContext';
import { AppText } from './ui';

const TOAST_DURATION_MS = 5000;

const toastConfig = {
  info: ({ text1 }) => (
    <View style={styles.toast}>
      <AppText variant="captionStrong">{text1}</AppText>
    </View>
  ),
};

export function ToastHost() {
  const { toastStore } = useRuntime();
  const message = useStore(toastStore, state => state.message);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (message) {
      Toast.show({ text1: message });
      AccessibilityInfo.announceForAccessibility(message);
      toastStore.setState({ message: null });
    }
  }, [message, toastStore]);

  return (
    <Toast
      type="info"
      config={toastConfig}
      topOffset={insets.top + spacing.sm}
      visibilityTime={TOAST_DURATION_MS}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: sizes.maxDialogWidth,
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.md,
    backgroundColor: colors.control,
  },
});

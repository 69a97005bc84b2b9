import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { NavigationContext } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { sizes, spacing } from '../constants/theme';
import { useRuntime } from '../contexts/RuntimeContext';
import { Button, EmptyState, Screen } from './ui';

export function ScreenError({ onRetry }) {
  const { t } = useTranslation();
  const { sessions } = useRuntime();
  const hasSession = useStore(
    sessions.store,
    state => state.activeSession !== null,
  );
  // The outermost boundary is above the navigator, where useNavigation throws.
  const navigation = useContext(NavigationContext);
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        message={t(
          hasSession ? 'device.screenErrorInSession' : 'device.screenError',
        )}
      >
        <View style={styles.actions}>
          <Button title={t('common.retry')} onPress={onRetry} />
          {hasSession ? (
            <Button
              variant="secondary"
              title={t('device.endSession')}
              onPress={() => sessions.endSession()}
            />
          ) : null}
          {navigation?.canGoBack() ? (
            <Button
              variant="secondary"
              title={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          ) : null}
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { width: '100%', maxWidth: sizes.maxDialogWidth, gap: spacing.lg },
});

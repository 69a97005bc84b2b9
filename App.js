import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/ToastHost';
import { colors } from './src/constants/theme';
import { RuntimeContext } from './src/contexts/RuntimeContext';
import { getAppRuntime } from './src/controllers/appRuntime';
import { RootNavigator } from './src/navigation/RootNavigator';

export function App({ services }) {
  const runtime = getAppRuntime(services);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    runtime.loaded.finally(() => setIsLoaded(true));
  }, [runtime]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <I18nextProvider i18n={runtime.i18n}>
            <ErrorBoundary>{isLoaded ? <RootNavigator /> : null}</ErrorBoundary>
            <ToastHost />
          </I18nextProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});

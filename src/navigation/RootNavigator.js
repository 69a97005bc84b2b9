import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStore } from 'zustand';
import { colors } from '../constants/theme';
import { useRuntime } from '../contexts/RuntimeContext';
import { LocationPermissionScreen } from '../screens/LocationPermissionScreen';
import { SafetyNoticeScreen } from '../screens/SafetyNoticeScreen';
import { hasAcceptedDisclaimer } from '../storage/settingsSchema';
import { MAIN_ROUTES } from './mainRoutes';
import { renderScreenLayout } from './screenLayout';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.page,
    primary: colors.blue,
  },
};

const Stack = createNativeStackNavigator();

// An onboarding step is the only registered route, so it cannot be skipped.
function selectRoutes(isDisclaimerAccepted, hasSeenPermissionStep) {
  if (!isDisclaimerAccepted) {
    return { SafetyNotice: SafetyNoticeScreen };
  }
  if (!hasSeenPermissionStep) {
    return { LocationPermission: LocationPermissionScreen };
  }
  return MAIN_ROUTES;
}

export function RootNavigator() {
  const { store } = useRuntime().settings;
  const routes = selectRoutes(
    useStore(store, hasAcceptedDisclaimer),
    useStore(store, settings => settings.hasSeenPermissionStep),
  );
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
      >
        {Object.entries(routes).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

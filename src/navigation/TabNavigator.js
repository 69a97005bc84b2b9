import { StyleSheet } from 'react-native';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { colors, fonts, sizes } from '../constants/theme';
import { DriveScreen } from '../screens/DriveScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TrackInfoScreen } from '../screens/TrackInfoScreen';
import { renderScreenLayout } from './screenLayout';
import { tabBarStyles } from './tabBar';

const TAB_ICONS = {
  Drive: Navigation2,
  History: Clock,
  TrackInfo: Flag,
  Settings: SlidersHorizontal,
};

const Tab = createBottomTabNavigator();

function getScreenOptions({ route }) {
  const Icon = TAB_ICONS[route.name];
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.text,
    tabBarInactiveTintColor: colors.grey,
    tabBarStyle: tabBarStyles.visible,
    tabBarLabelStyle: styles.label,
    tabBarAllowFontScaling: false,
    tabBarIcon: ({ color }) => <Icon color={color} size={sizes.icon} />,
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      screenOptions={getScreenOptions}
      screenLayout={renderScreenLayout}
    >
      <Tab.Screen
        name="Drive"
        component={DriveScreen}
        options={{ title: t('common.tabs.drive') }}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={{ title: t('common.tabs.history') }}
      />
      <Tab.Screen
        name="TrackInfo"
        component={TrackInfoScreen}
        options={{ title: t('common.tabs.trackInfo') }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('common.tabs.settings') }}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: {
    fontFamily: fonts.regular,
    fontWeight: 'normal',
    fontSize: 11,
    lineHeight: 14,
    flexShrink: 0,
  },
});

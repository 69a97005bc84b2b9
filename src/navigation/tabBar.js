import { useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { colors } from '../constants/theme';

/** Hides the tab bar on the calling tab screen while `isHidden` is true. */
export function useTabBarHidden(isHidden) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      tabBarStyle: isHidden ? tabBarStyles.hidden : tabBarStyles.visible,
    });
  }, [navigation, isHidden]);
}

export const tabBarStyles = StyleSheet.create({
  visible: { backgroundColor: colors.tabBar, borderTopColor: colors.hairline },
  hidden: { display: 'none' },
});

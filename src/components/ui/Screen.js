import { useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../constants/theme';
import { ScreenHeader } from './ScreenHeader';

/**
 * The frame of a screen: safe area, header and a scrolling body.
 * Pass `scrollable={false}` when the children bring their own list.
 */
export function Screen({
  title,
  hasBackButton = false,
  actions,
  footer,
  scrollable = true,
  backgroundColor = colors.page,
  children,
  ...scrollViewProps
}) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const frameStyle = {
    backgroundColor,
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View style={[styles.fill, frameStyle]}>
      <View style={styles.column}>
        {title ? (
          <ScreenHeader
            title={title}
            hasBackButton={hasBackButton}
            actions={actions}
          />
        ) : null}
        {scrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            {...scrollViewProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
  },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

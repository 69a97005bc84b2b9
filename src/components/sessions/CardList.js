import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { spacing } from '../../constants/theme';

// Holding the scroll position would hide a row added at the top.
const FREE_SCROLL_POSITION = { disabled: true };

const DRAW_DISTANCE = 150;

function getItemId(item) {
  return item.id;
}

/** A list of items with an `id`, with the margins of a screen. */
export function CardList({ header, footer, ...listProps }) {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getItemId}
      maintainVisibleContentPosition={FREE_SCROLL_POSITION}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.section}>{header}</View>}
      ListFooterComponent={<View style={styles.section}>{footer}</View>}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
  section: { gap: spacing.sm, paddingBottom: spacing.sm },
});

import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { spacing } from '../../constants/theme';

// Holding the scroll position would hide a row added at the top.
const FREE_SCROLL_POSITION = { disabled: true };

const DRAW_DISTANCE = 150;

// As ListHeaderComponent, a tall header would not count against the rows that
// the first render mounts.
const HEADER_ITEM = { id: 'header' };

function getItemId(item) {
  return item.id;
}

function getItemType(item) {
  return item === HEADER_ITEM ? 'header' : 'card';
}

/** A list of items with an `id`, with the margins of a screen. */
export function CardList({ header, footer, data, renderItem }) {
  const items = useMemo(() => [HEADER_ITEM, ...data], [data]);

  function renderRow(row) {
    return row.item === HEADER_ITEM ? (
      <View style={styles.section}>{header}</View>
    ) : (
      renderItem(row)
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderRow}
      getItemType={getItemType}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getItemId}
      maintainVisibleContentPosition={FREE_SCROLL_POSITION}
      contentContainerStyle={styles.content}
      ListFooterComponent={<View style={styles.section}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
  section: { gap: spacing.sm, paddingBottom: spacing.sm },
});

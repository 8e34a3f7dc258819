import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import {
  filterByQuery,
  normalizeSearchText,
} from '../../domain/format/search-text';
import { commonStrings } from '../../strings/common';
import { colors, spacing } from '../../theme';
import { Divider } from '../Card';
import { SearchField } from '../fields/SearchField';
import { Text } from '../Text';
import { BottomSheet } from './BottomSheet';

const ROW_HEIGHT = 56;
// Half a row at the bottom shows that the list goes on.
const MAX_VISIBLE_ROW_COUNT = 10.5;
// The rows that fit on the smallest phone, under a search field.
const MIN_VISIBLE_ROW_COUNT = 7;
const ROW_COUNT_ABOVE_SELECTION = 2;

/**
 * A sheet with a virtualised list. With `getSearchText(item)`, a list too long to
 * see at once gains a search field. The list opens with `selectedIndex` in view.
 */
export function ListSheet({
  items,
  selectedIndex = 0,
  renderRow,
  getSearchText,
  searchLabel = commonStrings.search,
  ...sheetProps
}) {
  const { fontScale } = useWindowDimensions();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const matches = filterByQuery(items, query, item =>
    normalizeSearchText(getSearchText(item)),
  );
  const height =
    Math.min(items.length, MAX_VISIBLE_ROW_COUNT) * ROW_HEIGHT * fontScale;
  const initialScrollIndex =
    selectedIndex < MIN_VISIBLE_ROW_COUNT
      ? undefined
      : selectedIndex - ROW_COUNT_ABOVE_SELECTION;

  function changeQuery(text) {
    listRef.current.scrollToTop();
    setQuery(text);
  }

  return (
    <BottomSheet {...sheetProps}>
      {getSearchText && items.length > MAX_VISIBLE_ROW_COUNT && (
        <SearchField
          label={searchLabel}
          value={query}
          onChange={changeQuery}
          style={styles.search}
        />
      )}
      <View style={[styles.list, { height }]}>
        <FlashList
          ref={listRef}
          data={matches}
          initialScrollIndex={initialScrollIndex}
          renderItem={({ item }) => renderRow(item)}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <Text color="textSecondary" isCentered style={styles.emptyMessage}>
              {commonStrings.formatNoMatchesMessage(query)}
            </Text>
          }
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    backgroundColor: colors.background,
  },
  list: { flexShrink: 1 },
  emptyMessage: { padding: spacing.xl },
});

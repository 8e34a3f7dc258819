import { useState } from 'react';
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
const MAX_VISIBLE_ROW_COUNT = 10;

/**
 * A sheet with a virtualised list. With `getSearchText(item)`, a list too long to
 * see at once gains a search field.
 */
export function ListSheet({
  items,
  renderRow,
  getSearchText,
  searchLabel = commonStrings.search,
  ...sheetProps
}) {
  const { fontScale } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const matches = filterByQuery(items, query, item =>
    normalizeSearchText(getSearchText(item)),
  );
  const height =
    Math.min(items.length, MAX_VISIBLE_ROW_COUNT) * ROW_HEIGHT * fontScale;
  return (
    <BottomSheet {...sheetProps}>
      {getSearchText && items.length > MAX_VISIBLE_ROW_COUNT && (
        <SearchField
          label={searchLabel}
          value={query}
          onChange={setQuery}
          style={styles.search}
        />
      )}
      <View style={[styles.list, { height }]}>
        <FlashList
          data={matches}
          renderItem={({ item }) => renderRow(item)}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <Text color="textSecondary" isCentered style={styles.emptyMessage}>
              {commonStrings.noMatches(query)}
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

import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps, type ListRenderItemInfo, StyleSheet } from 'react-native';

import { loadNextPage, type PagedQueryState, type QueryState } from '@/api';
import { spacing } from '@/config';

import { Column } from '../Layout';
import { QueryFallback } from '../QueryFallback';
import { useContentStyle } from '../Screen/useContentStyle';
import { useRefreshControl } from '../Screen/useRefreshControl';
import { SectionHeader } from '../SectionHeader';
import { NextPageIndicator } from './NextPageIndicator';

export { NextPageIndicator };

interface DataListProps<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
  /** Undefined until the query has data. */
  items: Item[] | undefined;
  query: QueryState | PagedQueryState;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  /** Groups consecutive items that share a title under it. */
  getSectionTitle?: (item: Item) => string;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualised list with its loading, error and empty states, pull to refresh and paging. */
export function DataList<Item extends { id: string }>({
  items,
  query,
  renderItem,
  emptyState,
  getSectionTitle,
  ...listProps
}: DataListProps<Item>): ReactElement {
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(query);
  const hasNextPage = 'hasNextPage' in query && query.hasNextPage;

  function renderCell({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const previousItem = items?.[index - 1];
    const title = getSectionTitle?.(item);
    const startsSection = !previousItem || getSectionTitle?.(previousItem) !== title;

    return (
      <Column gap="sm" style={styles.cell}>
        {title && startsSection ? <SectionHeader title={title} /> : null}
        {renderItem(item)}
      </Column>
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderCell}
      ListEmptyComponent={items ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={hasNextPage && items ? <NextPageIndicator query={query} /> : null}
      onEndReached={hasNextPage ? () => void loadNextPage(query) : undefined}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={7}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.sm },
});

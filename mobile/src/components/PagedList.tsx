import { SPACE } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import type { ListState } from '@/hooks/use-route-query';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from './Box';
import { Empty, type EmptyProps } from './Empty';
import { QueryFallback } from './QueryView';

interface PagedListProps<Item> {
  list: ListState<Item>;
  renderItem(item: Item): ReactElement;
  empty: EmptyProps;
  /** The active search text. An empty result then says so, in place of `empty`. */
  search?: string;
  header?: ReactElement;
  hasDividers?: boolean;
}

function RowDivider() {
  return <Divider />;
}

/** A virtualised list with paging, pull to refresh, and its loading, error and empty states. */
export function PagedList<Item extends { id: string | number }>({
  list,
  renderItem,
  empty,
  search,
  header,
  hasDividers = true,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const [refresh, isRefreshing] = useAction(list.refetch);
  if (!list.data) return <QueryFallback query={list} />;
  return (
    <FlashList
      data={list.data}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={hasDividers ? RowDivider : undefined}
      ListHeaderComponent={header}
      ListEmptyComponent={
        search ? (
          <Empty icon="search-outline" message={t('common.noMatches', { search })} />
        ) : (
          <Empty {...empty} />
        )
      }
      ListFooterComponent={
        list.loadMore && (
          <QueryFallback query={{ ...list, refetch: async () => list.loadMore?.() }} />
        )
      }
      onEndReached={list.loadMore}
      onRefresh={refresh}
      refreshing={isRefreshing}
      // By default FlashList keeps the old first row in place, which hides a row inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg }}
    />
  );
}

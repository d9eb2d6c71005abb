import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useIsOnline } from '@/lib/server/connection';
import type { Loadable, Paged } from '@/types/loadable';
import { Button } from '../Button';
import { Column } from '../Layout';
import { LoadState, RefreshFailure, type EmptyStateProps } from './LoadState';

export type ListProps<T> = {
  source: Loadable<T[]> & Partial<Paged<T>>;
  keyOf(row: T): string;
  renderRow(row: T): ReactElement;
  /** Null for rows that only add to their header, and are not missed. */
  empty: EmptyStateProps | null;
  /** Scrolls with the rows, as `footer` does. */
  header?: ReactNode;
  footer?: ReactNode;
};

/** As many cards as fill a phone. The rest follow a moment later. */
const ROWS_IN_VIEW = 4;

/** A virtualised list with its loading, empty and error states, pull to refresh and paging. */
export function List<T>({ source, keyOf, renderRow, empty, header, footer }: ListProps<T>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasMore = isOnline && source.hasNextPage === true;
  const isOutdated = isOnline && source.data !== undefined && Boolean(source.error);

  const refresh = async (): Promise<void> => {
    setIsRefreshing(true);
    await source.refetch();
    setIsRefreshing(false);
  };
  const loadMore = (): void => {
    if (!source.isFetchingNextPage) source.fetchNextPage?.();
  };

  return (
    <FlatList
      data={source.data}
      initialNumToRender={ROWS_IN_VIEW}
      maxToRenderPerBatch={ROWS_IN_VIEW}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={
        header || isOutdated ? (
          <Column>
            {header}
            <RefreshFailure source={source} />
          </Column>
        ) : null
      }
      ListEmptyComponent={hasMore || !empty ? null : <LoadState source={source} empty={empty} />}
      ListFooterComponent={
        <Column>
          {hasMore && (
            <Button
              variant="quiet"
              label={t('common.showMore')}
              busy={source.isFetchingNextPage}
              onPress={loadMore}
            />
          )}
          {footer}
        </Column>
      }
      refreshing={isRefreshing && isOnline}
      onRefresh={refresh}
      onEndReached={hasMore && !source.error ? loadMore : undefined}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md, padding: SPACE.md } });

import {FlashList} from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '../Button';
import EmptyState, {type EmptyStateProps} from '../EmptyState';
import {scrollStyles} from '../ScrollContent';
import type {SectionHeaderProps} from '../SectionHeader';
import {useBottomPadding} from '../useBottomPadding';
import LastUpdated from './LastUpdated';
import QueryFallback from './QueryFallback';
import QueryListRow, {listStyles} from './QueryListRow';
import type {PagingStatus, QueryStatus} from './queryStatus';
import Spinner from './Spinner';
import {useQueryRefresh} from './useQueryRefresh';

/** How far beyond the viewport rows are mounted, in points. */
const DRAW_DISTANCE = 250;

type ListQuery = QueryStatus & Partial<PagingStatus>;

interface Props<Item> {
  query: ListQuery;
  items: readonly Item[];
  getKey(item: Item): string;
  /** Rows are recycled, so they must not keep state that belongs to one item. */
  renderItem(item: Item): ReactElement;
  /** A header is drawn above each item whose section title differs from the previous item's. */
  getSection?(item: Item): SectionHeaderProps | undefined;
  empty: EmptyStateProps;
  /** Content that scrolls with the list, above it, in every state. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** Returns the handler for the end of the list. It defers the next page until a refresh in flight has finished. */
const useNextPageLoader = ({
  hasNextPage,
  isFetching,
  fetchNextPage,
}: ListQuery): (() => void) => {
  const [isEndReached, setIsEndReached] = useState(false);
  useEffect(() => {
    if (isEndReached && !isFetching) {
      setIsEndReached(false);
      if (hasNextPage) {
        fetchNextPage?.();
      }
    }
  }, [isEndReached, isFetching, hasNextPage, fetchNextPage]);
  return () => setIsEndReached(true);
};

/** The scrolling body of a screen that lists a query, with its states, paging and pull-to-refresh. */
const QueryList = <Item,>({
  query,
  items,
  getKey,
  renderItem,
  getSection,
  empty,
  header,
  footer,
}: Props<Item>): React.JSX.Element => {
  const {t} = useTranslation();
  const paddingBottom = useBottomPadding();
  const refreshProps = useQueryRefresh(query);
  const loadNextPage = useNextPageLoader(query);
  // The first paint waits only for the visible rows.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  const hasData = query.data !== undefined || items.length > 0;

  const renderRow = ({
    item,
    index,
  }: {
    item: Item;
    index: number;
  }): ReactElement => {
    const section = getSection?.(item);
    const previousItem = items[index - 1];
    const startsSection =
      previousItem === undefined ||
      getSection?.(previousItem)?.title !== section?.title;
    return (
      <QueryListRow section={startsSection ? section : undefined}>
        {renderItem(item)}
      </QueryListRow>
    );
  };

  return (
    <>
      {hasData && <LastUpdated query={query} />}
      <View style={scrollStyles.viewport}>
        <FlashList
          {...refreshProps}
          data={items}
          keyExtractor={getKey}
          renderItem={renderRow}
          drawDistance={drawDistance}
          onEndReached={loadNextPage}
          onEndReachedThreshold={1}
          keyboardShouldPersistTaps="handled"
          // Anchoring to the first visible row would hide new rows and jump when a filter changes.
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={[scrollStyles.content, {paddingBottom}]}
          ListHeaderComponent={
            header ? <View style={listStyles.block}>{header}</View> : null
          }
          ListEmptyComponent={
            hasData ? (
              <EmptyState {...empty} />
            ) : (
              <QueryFallback query={query} />
            )
          }
          ListFooterComponent={
            <View style={listStyles.block}>
              {query.isFetchingNextPage && <Spinner />}
              {query.isFetchNextPageError && !query.isFetching && (
                <Button
                  variant="secondary"
                  label={t('common.loadMore')}
                  needsConnection
                  onPress={loadNextPage}
                />
              )}
              {footer}
            </View>
          }
        />
      </View>
    </>
  );
};

export default QueryList;

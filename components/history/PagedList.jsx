import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { useAppState } from '../../context/StoreContext';
import { selectIsHistoryLoaded } from '../../store/workouts/workoutSelectors';
import { LoadingState } from '../ui/LoadingState';
import { useListContentStyle } from '../ui/Screen';
import { useScreenScroll } from '../ui/useScreenScroll';

// FlashList would otherwise keep the previous first row in view and hide a new one above it.
const SCROLL_ANCHORING = { disabled: true };

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

/**
 * Lists the `{ rows, hasMore }` of `selectPage(state, rowLimit)`, and raises `rowLimit` by
 * `pageSize` near the end. Each row has a `key` and a `type`. `footer` follows the very last row,
 * and `emptyState` replaces the rows if there are none.
 */
export function PagedList({
  selectPage,
  pageSize,
  renderRow,
  header,
  emptyState,
  footer,
  loadingMessage,
  ref,
}) {
  const navigation = useNavigation();
  const { onScroll } = useScreenScroll();
  const [rowLimit, setRowLimit] = useState(pageSize);
  const { rows, hasMore } = useAppState(selectPage, rowLimit);
  const isHistoryLoaded = useAppState(selectIsHistoryLoaded);

  function loadNextPage() {
    // The rows of a hidden screen can measure 0, so its list would always be at the end.
    if (hasMore && navigation.isFocused()) setRowLimit(rows.length + pageSize);
  }

  return (
    <FlashList
      ref={ref}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      ListHeaderComponent={header}
      ListEmptyComponent={isHistoryLoaded ? emptyState : null}
      ListFooterComponent={
        isHistoryLoaded && !hasMore ? footer : <LoadingState message={loadingMessage} />
      }
      onScroll={onScroll}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={useListContentStyle()}
    />
  );
}

import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import {strings} from '../../constants/strings';
import {sizes, spacing} from '../../constants/theme';
import {useUncoveredBottomInset} from '../../hooks/useUncoveredBottomInset';
import {EmptyListView} from '../EmptyListView/EmptyListView';
import {ListSkeleton} from '../ListSkeleton/ListSkeleton';
import {LoadFailureView} from '../LoadFailureView/LoadFailureView';
import {RefreshFailureBanner} from '../RefreshFailureBanner/RefreshFailureBanner';
import {ThemedRefreshControl} from '../ThemedRefreshControl/ThemedRefreshControl';
import {VirtualizedRowList} from '../VirtualizedRowList/VirtualizedRowList';

const {loading} = strings.common;

const NoRowsView = observer(function NoRowsView({
  list,
  skeletonVariant,
  emptyView,
}) {
  const isConfirmedEmpty = list.isCurrent && list.source === 'server';
  if (list.isLoading && !isConfirmedEmpty) {
    return <ListSkeleton variant={skeletonVariant} />;
  }
  if (list.error || list.data === null) {
    return <LoadFailureView store={list} />;
  }
  if (list.params.q) {
    return (
      <EmptyListView
        icon="magnify"
        tone="neutral"
        title={loading.noResultsTitle}
        message={loading.noResultsMessage(list.params.q)}
      />
    );
  }
  return emptyView;
});

/**
 * Draws a `PagedListStore` with paging, pull to refresh and its loading, empty,
 * no-match and failure states. Other props go to `VirtualizedRowList`.
 *
 * @param {object} props
 * @param {object} props.list
 * @param {(item: object, position: {isFirst: boolean, isLast: boolean}) => React.ReactNode} props.renderRow
 * @param {object[]} [props.rows] Replaces `list.items`, for example to add headings.
 * @param {React.ReactNode} [props.header] Scrolls away with the rows.
 * @param {React.ReactNode} props.emptyView Shown when there are no rows and no search.
 * @param {'cards' | 'rows'} [props.skeletonVariant]
 */
export const PagedList = observer(function PagedList({
  list,
  renderRow,
  rows = list.items,
  header,
  emptyView,
  skeletonVariant = 'rows',
  ...listProps
}) {
  const bottomInset = useUncoveredBottomInset();

  return (
    <VirtualizedRowList
      rows={rows}
      renderRow={renderRow}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {rows.length > 0 && <RefreshFailureBanner store={list} />}
        </View>
      }
      ListEmptyComponent={
        <NoRowsView
          list={list}
          skeletonVariant={skeletonVariant}
          emptyView={emptyView}
        />
      }
      ListFooterComponent={
        list.isLoadingMore && (
          <ActivityIndicator aria-label={loading.label} style={styles.footer} />
        )
      }
      refreshControl={<ThemedRefreshControl store={list} />}
      onEndReached={() => list.loadMore()}
      onEndReachedThreshold={2}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: sizes.floatingButtonClearance + bottomInset,
      }}
      {...listProps}
    />
  );
});

const styles = StyleSheet.create({
  header: {gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm},
  footer: {padding: spacing.lg},
});

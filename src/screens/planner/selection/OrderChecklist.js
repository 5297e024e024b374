import sumBy from 'lodash/sumBy';
import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {CardSegment} from '../../../components/CardSegment/CardSegment';
import {EmptyListView} from '../../../components/EmptyListView/EmptyListView';
import {RefreshFailureBanner} from '../../../components/RefreshFailureBanner/RefreshFailureBanner';
import {ScreenScrollView} from '../../../components/ScreenScrollView/ScreenScrollView';
import {SearchField} from '../../../components/SearchField/SearchField';
import {SectionHeading} from '../../../components/SectionHeading/SectionHeading';
import {ThemedRefreshControl} from '../../../components/ThemedRefreshControl/ThemedRefreshControl';
import {VirtualizedRowList} from '../../../components/VirtualizedRowList/VirtualizedRowList';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {useSearchText} from '../../../hooks/useSearchText';
import {
  buildChecklistRows,
  filterSearchIndex,
} from '../../../models/planner/checklistRows';
import {listRoutableOrders} from '../../../models/planner/OrderSelectionStore';
import {BuyerRow} from './BuyerRow';
import {CityRow} from './CityRow';
import {OrderRow} from './OrderRow';
import {UnlocatedBuyerRow} from './UnlocatedBuyerRow';

const text = strings.planner.selection;
const {loading} = strings.common;

const ROW_COMPONENTS = {
  city: CityRow,
  buyer: BuyerRow,
  unlocatedBuyer: UnlocatedBuyerRow,
  order: OrderRow,
};

/** Its action applies to `buyers`, which are those that the search shows. */
const ChecklistHeading = observer(function ChecklistHeading({
  selection,
  buyers,
}) {
  const orders = listRoutableOrders(buyers);
  const isAllSelected = selection.getCheckedState(orders) === true;
  const actionLabel = isAllSelected ? text.clearAll : text.selectAll;
  const unroutedCount = sumBy(
    buyers,
    buyer => buyer.orders.filter(order => !order.isOnRoute).length,
  );
  return (
    <SectionHeading
      title={text.unroutedCount(unroutedCount)}
      actionLabel={orders.length > 0 && actionLabel}
      onAction={() => selection.setOrdersSelected(orders, !isAllSelected)}
    />
  );
});

/** Only rows read the selected ids, so a tap never rebuilds the list. */
export const OrderChecklist = observer(function OrderChecklist({
  selection,
  input,
  header,
}) {
  const {q, searchFieldProps} = useSearchText();
  const {searchIndex, expandedBuyerIds} = selection;
  const entries = useMemo(
    () => filterSearchIndex(searchIndex, q),
    [searchIndex, q],
  );
  const rows = useMemo(
    () => buildChecklistRows(entries, expandedBuyerIds),
    [entries, expandedBuyerIds],
  );

  function renderRow(row, position) {
    const Row = ROW_COMPONENTS[row.type];
    return (
      <CardSegment {...position}>
        <Row row={row} selection={selection} />
      </CardSegment>
    );
  }

  const listHeader = (
    <View style={styles.header}>
      <View style={styles.fields}>
        {header}
        <SearchField placeholder={text.search} {...searchFieldProps} />
        <RefreshFailureBanner store={input} />
      </View>
      {rows.length > 0 && (
        <ChecklistHeading
          selection={selection}
          buyers={entries.map(entry => entry.buyer)}
        />
      )}
    </View>
  );

  if (searchIndex.length === 0) {
    return (
      <ScreenScrollView store={input}>
        <EmptyListView
          illustration="orders"
          title={text.emptyTitle}
          message={text.emptyMessage}
        />
      </ScreenScrollView>
    );
  }
  return (
    <VirtualizedRowList
      rows={rows}
      getItemType={row => row.type}
      renderRow={renderRow}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={
        <EmptyListView
          icon="magnify"
          tone="neutral"
          title={loading.noResultsTitle}
          message={loading.noResultsMessage(q)}
        />
      }
      refreshControl={<ThemedRefreshControl store={input} />}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  header: {paddingTop: spacing.sm},
  fields: {gap: spacing.sm},
});

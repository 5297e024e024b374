import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {EmptyListView} from '../../../components/EmptyListView/EmptyListView';
import {FloatingActionButton} from '../../../components/FloatingActionButton/FloatingActionButton';
import {IconAction} from '../../../components/IconAction/IconAction';
import {PagedList} from '../../../components/PagedList/PagedList';
import {ScreenContainer} from '../../../components/ScreenContainer/ScreenContainer';
import {SearchField} from '../../../components/SearchField/SearchField';
import {SegmentedControl} from '../../../components/SegmentedControl/SegmentedControl';
import {ThemedRefreshControl} from '../../../components/ThemedRefreshControl/ThemedRefreshControl';
import {FIELD_LIMITS} from '../../../constants/fieldLimits';
import {PERMISSIONS} from '../../../constants/permissions';
import {SCREENS} from '../../../constants/screenNames';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {usePagedList, useRemoteRecord} from '../../../hooks/useQuery';
import {useSearchText} from '../../../hooks/useSearchText';
import {useSession} from '../../../hooks/useSession';
import {
  orderListQuery,
  orderSummaryQuery,
} from '../../../models/orders/orderQueries';
import {GroupHeading} from './GroupHeading';
import {OrderListItem} from './OrderListItem';
import {PlanRouteCard} from './PlanRouteCard';
import {SelectDeliveredButton} from './SelectDeliveredButton';
import {SelectionFooter} from './SelectionFooter';
import {useOrderSelection} from './useOrderSelection';

const {groups, statuses} = strings.orders;

function listGroupOptions(summary) {
  return [
    {
      value: 'unrouted',
      label: statuses.unrouted,
      count: summary?.unroutedCount,
      totalCents: summary?.unroutedTotalCents,
    },
    {
      value: 'routed',
      label: statuses.routed,
      count: summary?.routedCount,
      totalCents: summary?.routedTotalCents,
    },
    {value: 'archived', label: statuses.archived},
  ];
}

export const OrderGroupsScreen = observer(function OrderGroupsScreen({
  navigation,
}) {
  const session = useSession();
  const [statusGroup, setStatusGroup] = useState('unrouted');
  const {q, searchFieldProps} = useSearchText();
  const list = usePagedList(orderListQuery, {statusGroup, q});
  const summary = useRemoteRecord(orderSummaryQuery);
  const selection = useOrderSelection(list.items);

  const groupOptions = listGroupOptions(summary.data);
  const canArchive = session.hasPermission(PERMISSIONS.ordersArchive);
  const canArchiveGroup = canArchive && statusGroup === 'routed';
  const canPlanRoute =
    statusGroup === 'unrouted' &&
    session.hasPermission(PERMISSIONS.routesPlan) &&
    !session.isOffline &&
    summary.data?.routableOrderCount > 0;

  function changeGroup(nextGroup) {
    selection.endSelection();
    setStatusGroup(nextGroup);
  }

  function refreshScreen() {
    list.refresh();
    summary.refresh();
  }

  const screenProps = selection.isActive
    ? {
        variant: 'selection',
        title: strings.orders.selection.title(selection.orders.length),
        onBack: selection.endSelection,
        action: canArchiveGroup && (
          <SelectDeliveredButton selection={selection} q={q} />
        ),
        footer: (
          <SelectionFooter selection={selection} canArchive={canArchive} />
        ),
      }
    : {
        variant: 'tab',
        title: groups.title,
        action: canArchive && (
          <IconAction
            icon="tray-arrow-up"
            label={strings.spreadsheets.export.ordersTitle}
            isDisabled={session.isOffline}
            onPress={() => navigation.navigate(SCREENS.orderExport)}
          />
        ),
      };

  const header = (
    <>
      <SearchField
        placeholder={groups.search}
        maxLength={FIELD_LIMITS.searchLength}
        {...searchFieldProps}
      />
      {canPlanRoute && !q && <PlanRouteCard summary={summary.data} />}
      <GroupHeading
        list={list}
        totalCents={
          groupOptions.find(({value}) => value === statusGroup).totalCents
        }
        onSelect={
          canArchiveGroup && !selection.isActive
            ? selection.startSelection
            : undefined
        }
      />
    </>
  );

  return (
    <ScreenContainer {...screenProps}>
      <SegmentedControl
        accessibilityLabel={groups.label}
        options={groupOptions}
        value={statusGroup}
        onChange={changeGroup}
        style={styles.groups}
      />
      <PagedList
        key={statusGroup}
        list={list}
        header={header}
        skeletonVariant="cards"
        renderRow={order => (
          <OrderListItem
            order={order}
            isSelecting={selection.isActive}
            isSelected={selection.hasOrder(order)}
            onToggle={selection.toggleOrder}
          />
        )}
        emptyView={
          <EmptyListView
            illustration="orders"
            title={groups.emptyTitle}
            message={groups.emptyMessages[statusGroup]}
          />
        }
        refreshControl={
          <ThemedRefreshControl store={list} onRefresh={refreshScreen} />
        }
      />
      {session.hasPermission(PERMISSIONS.ordersEdit) && !selection.isActive && (
        <FloatingActionButton
          label={strings.orders.newOrder}
          isDisabled={session.isOffline}
          onPress={() => navigation.navigate(SCREENS.orderEdit)}
        />
      )}
    </ScreenContainer>
  );
});

const styles = StyleSheet.create({
  groups: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
});

import {observer} from 'mobx-react-lite';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {FilterChip} from '../../components/FilterChip/FilterChip';
import {FloatingActionButton} from '../../components/FloatingActionButton/FloatingActionButton';
import {PagedList} from '../../components/PagedList/PagedList';
import {ScreenContainer} from '../../components/ScreenContainer/ScreenContainer';
import {SearchField} from '../../components/SearchField/SearchField';
import {SectionHeading} from '../../components/SectionHeading/SectionHeading';
import {FIELD_LIMITS} from '../../constants/fieldLimits';
import {PERMISSIONS} from '../../constants/permissions';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {usePagedList, useRemoteRecord} from '../../hooks/useQuery';
import {useSearchText} from '../../hooks/useSearchText';
import {useSession} from '../../hooks/useSession';
import {
  productCountsQuery,
  productListQuery,
} from '../../models/products/productQueries';
import {SpreadsheetMenu} from '../spreadsheets/SpreadsheetMenu';
import {NoProductsView} from './NoProductsView';
import {ProductRow} from './ProductRow';

const {catalog} = strings.products;

function ActivityFilter({counts, active, onChange}) {
  return (
    <View role="radiogroup" style={styles.filters}>
      <FilterChip
        label={catalog.activeFilter}
        count={counts?.activeCount}
        isSelected={active}
        onPress={() => onChange(true)}
      />
      <FilterChip
        label={catalog.inactiveFilter}
        count={counts?.inactiveCount}
        isSelected={!active}
        onPress={() => onChange(false)}
      />
    </View>
  );
}

export const ProductCatalogScreen = observer(function ProductCatalogScreen({
  navigation,
}) {
  const session = useSession();
  const {q, searchFieldProps} = useSearchText();
  const [active, setActive] = useState(true);
  const list = usePagedList(productListQuery, {q, active});
  const counts = useRemoteRecord(productCountsQuery);
  const listRef = useRef(null);
  const canAdd = session.hasPermission(PERMISSIONS.productsEdit);
  const hasInactiveProducts = counts.data?.inactiveCount > 0;
  const hasFilter = hasInactiveProducts || !active;

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [q, active]);

  // Pulling the list down also updates the counts and the offline copy.
  useEffect(() => {
    if (list.isRefreshing) {
      counts.refresh();
      session.sync.pullResources(['products']);
    }
  }, [list.isRefreshing, counts, session]);

  const heading = !hasFilter && counts.data && list.items.length > 0 && (
    <SectionHeading
      title={q ? catalog.matches : catalog.count(counts.data.activeCount)}
      detail={catalog.priceColumn}
      style={styles.heading}
    />
  );

  return (
    <ScreenContainer
      variant="tab"
      title={strings.common.tabs.products}
      action={<SpreadsheetMenu resource="products" />}>
      <View style={styles.controls}>
        <SearchField
          placeholder={catalog.search}
          maxLength={FIELD_LIMITS.searchLength}
          {...searchFieldProps}
        />
        {hasFilter && (
          <ActivityFilter
            counts={counts.data}
            active={active}
            onChange={setActive}
          />
        )}
      </View>
      <PagedList
        ref={listRef}
        list={list}
        header={heading}
        renderRow={(product, position) => (
          <ProductRow product={product} {...position} />
        )}
        emptyView={
          <NoProductsView
            active={active}
            hasInactiveProducts={hasInactiveProducts}
            canAdd={canAdd}
          />
        }
      />
      {canAdd && active && (
        <FloatingActionButton
          label={catalog.add}
          isDisabled={session.isOffline}
          onPress={() => navigation.navigate(SCREENS.productEdit)}
        />
      )}
    </ScreenContainer>
  );
});

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  filters: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  heading: {paddingTop: spacing.md, paddingBottom: 0},
});

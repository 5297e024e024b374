import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {DirectoryList} from '../../components/DirectoryList/DirectoryList';
import {FilterChipGroup} from '../../components/FilterChipGroup/FilterChipGroup';
import {FloatingActionButton} from '../../components/FloatingActionButton/FloatingActionButton';
import {ScreenContainer} from '../../components/ScreenContainer/ScreenContainer';
import {SectionHeading} from '../../components/SectionHeading/SectionHeading';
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

export const ProductCatalogScreen = observer(function ProductCatalogScreen({
  navigation,
}) {
  const session = useSession();
  const {q, searchFieldProps} = useSearchText();
  const [active, setActive] = useState(true);
  const list = usePagedList(productListQuery, {q, active});
  const counts = useRemoteRecord(productCountsQuery);
  const canAdd = session.hasPermission(PERMISSIONS.productsEdit);
  const hasInactiveProducts = counts.data?.inactiveCount > 0;
  const hasFilter = hasInactiveProducts || !active;

  const filters = hasFilter && (
    <FilterChipGroup
      options={[
        {
          value: true,
          label: catalog.activeFilter,
          count: counts.data?.activeCount,
        },
        {
          value: false,
          label: catalog.inactiveFilter,
          count: counts.data?.inactiveCount,
        },
      ]}
      value={active}
      onChange={setActive}
    />
  );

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
      <DirectoryList
        list={list}
        counts={counts}
        resourceName="products"
        searchFieldProps={{placeholder: catalog.search, ...searchFieldProps}}
        filters={filters}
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
  heading: {paddingTop: spacing.md, paddingBottom: 0},
});

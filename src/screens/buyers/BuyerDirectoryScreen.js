import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {DirectoryList} from '../../components/DirectoryList/DirectoryList';
import {EmptyListView} from '../../components/EmptyListView/EmptyListView';
import {FilterChipGroup} from '../../components/FilterChipGroup/FilterChipGroup';
import {FloatingActionButton} from '../../components/FloatingActionButton/FloatingActionButton';
import {ScreenContainer} from '../../components/ScreenContainer/ScreenContainer';
import {PERMISSIONS} from '../../constants/permissions';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {usePagedList, useRemoteRecord} from '../../hooks/useQuery';
import {useSearchText} from '../../hooks/useSearchText';
import {useSession} from '../../hooks/useSession';
import {
  buyerCountsQuery,
  buyerListQuery,
} from '../../models/buyers/buyerQueries';
import {ImportFileButton} from '../spreadsheets/ImportFileButton';
import {SpreadsheetMenu} from '../spreadsheets/SpreadsheetMenu';
import {BuyerRow} from './BuyerRow';

const {directory} = strings.buyers;

function NoBuyersView({isEveryBuyerLocated, canAdd}) {
  return isEveryBuyerLocated ? (
    <EmptyListView
      icon="map-marker-check-outline"
      tone="success"
      title={directory.allLocatedTitle}
      message={directory.allLocatedMessage}
    />
  ) : (
    <EmptyListView
      illustration="buyers"
      title={directory.emptyTitle}
      message={canAdd ? directory.emptyMessage : directory.emptyReadOnlyMessage}
      action={<ImportFileButton resource="buyers" />}
    />
  );
}

export const BuyerDirectoryScreen = observer(function BuyerDirectoryScreen({
  navigation,
}) {
  const session = useSession();
  const {q, searchFieldProps} = useSearchText();
  const [needsLocation, setNeedsLocation] = useState(false);
  const list = usePagedList(buyerListQuery, {q, needsLocation});
  const counts = useRemoteRecord(buyerCountsQuery);
  const canAdd = session.hasPermission(PERMISSIONS.buyersEdit);

  const filters = (
    <FilterChipGroup
      options={[
        {
          value: false,
          label: directory.allFilter,
          count: counts.data?.allCount,
        },
        {
          value: true,
          label: directory.needsLocationFilter,
          count: counts.data?.needsLocationCount,
          icon: 'map-marker-off',
          iconColor: 'warning',
        },
      ]}
      value={needsLocation}
      onChange={setNeedsLocation}
    />
  );

  return (
    <ScreenContainer
      variant="tab"
      title={strings.common.tabs.buyers}
      action={<SpreadsheetMenu resource="buyers" />}>
      <DirectoryList
        list={list}
        counts={counts}
        resourceName="buyers"
        searchFieldProps={{placeholder: directory.search, ...searchFieldProps}}
        filters={filters}
        renderRow={(buyer, position) => (
          <BuyerRow buyer={buyer} {...position} />
        )}
        emptyView={
          <NoBuyersView
            isEveryBuyerLocated={needsLocation && counts.data?.allCount > 0}
            canAdd={canAdd}
          />
        }
      />
      {canAdd && (
        <FloatingActionButton
          label={directory.add}
          isDisabled={session.isOffline}
          onPress={() => navigation.navigate(SCREENS.buyerEdit)}
        />
      )}
    </ScreenContainer>
  );
});

import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {EmptyListView} from '../../components/EmptyListView/EmptyListView';
import {FilterChipGroup} from '../../components/FilterChipGroup/FilterChipGroup';
import {FloatingActionButton} from '../../components/FloatingActionButton/FloatingActionButton';
import {PagedList} from '../../components/PagedList/PagedList';
import {ScreenContainer} from '../../components/ScreenContainer/ScreenContainer';
import {SearchField} from '../../components/SearchField/SearchField';
import {FIELD_LIMITS} from '../../constants/fieldLimits';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {usePagedList} from '../../hooks/useQuery';
import {useSearchText} from '../../hooks/useSearchText';
import {useSession} from '../../hooks/useSession';
import {userListQuery} from '../../models/users/userQueries';
import {UserRow} from './UserRow';

const text = strings.users.directory;

export const UserDirectoryScreen = observer(function UserDirectoryScreen({
  navigation,
}) {
  const {isOffline} = useSession();
  const {q, searchFieldProps} = useSearchText();
  const [active, setActive] = useState(true);
  const list = usePagedList(userListQuery, {q, active});

  return (
    <ScreenContainer title={text.title}>
      <PagedList
        list={list}
        header={
          <>
            <SearchField
              placeholder={text.search}
              maxLength={FIELD_LIMITS.searchLength}
              {...searchFieldProps}
            />
            <FilterChipGroup
              options={[
                {
                  value: true,
                  label: text.activeFilter,
                  count: list.data?.activeCount,
                },
                {
                  value: false,
                  label: text.disabledFilter,
                  count: list.data?.disabledCount,
                },
              ]}
              value={active}
              onChange={setActive}
            />
          </>
        }
        renderRow={(user, position) => <UserRow user={user} {...position} />}
        // The active list always holds the signed-in admin.
        emptyView={
          <EmptyListView
            icon="account-off-outline"
            tone="neutral"
            title={text.noDisabledTitle}
            message={text.noDisabledMessage}
          />
        }
      />
      <FloatingActionButton
        label={text.add}
        isDisabled={isOffline}
        onPress={() => navigation.navigate(SCREENS.userEdit)}
      />
    </ScreenContainer>
  );
});

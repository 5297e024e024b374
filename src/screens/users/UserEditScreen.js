import {observer} from 'mobx-react-lite';

import {MissingDataView} from '../../components/MissingDataView/MissingDataView';
import {ScreenContainer} from '../../components/ScreenContainer/ScreenContainer';
import {strings} from '../../constants/strings';
import {useRemoteRecord} from '../../hooks/useQuery';
import {userQuery} from '../../models/users/userQueries';
import {ExistingUserForm} from './ExistingUserForm';
import {NewUserForm} from './NewUserForm';

const ExistingUserLoader = observer(function ExistingUserLoader({userId}) {
  const store = useRemoteRecord(userQuery, {userId});
  return store.data ? (
    <ExistingUserForm user={store.data} />
  ) : (
    <ScreenContainer title={strings.users.form.editTitle}>
      <MissingDataView store={store} />
    </ScreenContainer>
  );
});

export function UserEditScreen({route}) {
  const userId = route.params?.userId;
  return userId ? <ExistingUserLoader userId={userId} /> : <NewUserForm />;
}

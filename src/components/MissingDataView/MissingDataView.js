import {observer} from 'mobx-react-lite';

import {ListSkeleton} from '../ListSkeleton/ListSkeleton';
import {LoadFailureView} from '../LoadFailureView/LoadFailureView';
import {ScreenScrollView} from '../ScreenScrollView/ScreenScrollView';

/** Stands in for the data of a `RemoteRecordStore` that has none: loading or failed. */
export const MissingDataView = observer(function MissingDataView({store}) {
  return (
    <ScreenScrollView>
      {store.isLoading ? (
        <ListSkeleton rowCount={4} />
      ) : (
        <LoadFailureView store={store} />
      )}
    </ScreenScrollView>
  );
});

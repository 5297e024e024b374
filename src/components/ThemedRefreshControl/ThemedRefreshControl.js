import {observer} from 'mobx-react-lite';
import {RefreshControl} from 'react-native';

import {useAppTheme} from '../../hooks/useAppTheme';

/** Pull to refresh for a `RemoteRecordStore`. The scroll view supplies the other props. */
export const ThemedRefreshControl = observer(function ThemedRefreshControl({
  store,
  ...controlProps
}) {
  const {colors} = useAppTheme();
  return (
    <RefreshControl
      refreshing={store.isRefreshing}
      onRefresh={() => store.refresh()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
    />
  );
});

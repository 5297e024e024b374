import {observer} from 'mobx-react-lite';

import {EmptyListView} from '../../components/EmptyListView/EmptyListView';
import {MissingDataView} from '../../components/MissingDataView/MissingDataView';
import {ScreenContainer} from '../../components/ScreenContainer/ScreenContainer';
import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {strings} from '../../constants/strings';
import {useRemoteRecord} from '../../hooks/useQuery';
import {routeQuery} from '../../models/routes/routeQueries';
import {RouteContent} from './RouteContent';

const {view} = strings.routes;

export const RouteViewScreen = observer(function RouteViewScreen({
  navigation,
  route: {params},
}) {
  const store = useRemoteRecord(routeQuery, {routeId: params.routeId});
  if (store.data !== null) {
    return (
      <RouteContent key={store.data.id} store={store} route={store.data} />
    );
  }

  return (
    <ScreenContainer title={view.title}>
      {store.error?.status === 404 ? (
        <EmptyListView
          icon="map-marker-remove-outline"
          tone="neutral"
          title={view.cancelledTitle}
          message={view.cancelledMessage}
          action={
            <ThemedButton
              variant="tonal"
              label={view.goBack}
              onPress={() => navigation.goBack()}
            />
          }
        />
      ) : (
        <MissingDataView store={store} />
      )}
    </ScreenContainer>
  );
});

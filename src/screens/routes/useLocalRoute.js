import {getEnv} from 'mobx-state-tree';
import {useEffect, useState} from 'react';

import {useSession} from '../../hooks/useSession';
import {LocalRouteStore} from '../../models/routes/LocalRouteStore';

/** Returns the `LocalRouteStore` of `route`, whose id must not change while mounted. */
export function useLocalRoute(route) {
  const session = useSession();
  const [initialRoute] = useState(route);
  const [localRoute] = useState(() =>
    LocalRouteStore.create({routeId: route.id}, getEnv(session)),
  );

  useEffect(() => {
    localRoute.restoreFromCache(initialRoute);
  }, [localRoute, initialRoute]);

  return localRoute;
}

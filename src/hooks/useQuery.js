import {useFocusEffect} from '@react-navigation/native';
import {reaction} from 'mobx';
import {getEnv} from 'mobx-state-tree';
import {useCallback, useState} from 'react';

import {PagedListStore} from '../models/requests/PagedListStore';
import {RemoteRecordStore} from '../models/requests/RemoteRecordStore';
import {useSession} from './useSession';

function useQueryStore(Store, query, params) {
  const session = useSession();
  const [store] = useState(() =>
    Store.create({}, {...getEnv(session), session, query}),
  );
  const paramsJson = JSON.stringify(params);

  useFocusEffect(
    useCallback(() => {
      const stopReloading = reaction(
        () => [session.dataVersion, session.isOffline],
        () => store.load(JSON.parse(paramsJson)),
        {fireImmediately: true},
      );
      return () => {
        stopReloading();
        store.abortRequest();
      };
    }, [session, store, paramsJson]),
  );

  return store;
}

/**
 * Returns a `RemoteRecordStore` for `query`. While its screen is focused, it
 * loads on focus, when `params` change, after a write and on reconnection.
 */
export function useRemoteRecord(query, params = {}) {
  return useQueryStore(RemoteRecordStore, query, params);
}

/** As `useRemoteRecord`, with a `PagedListStore`. */
export function usePagedList(query, params = {}) {
  return useQueryStore(PagedListStore, query, params);
}

import {getEnv} from 'mobx-state-tree';

import {useApplication} from './useApplication';

/** Returns the adapters that were passed to `createApp`. */
export function useAdapters() {
  return getEnv(useApplication()).adapters;
}

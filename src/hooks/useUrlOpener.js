import {showToast} from '../utils/showToast';
import {useAdapters} from './useAdapters';

/** Returns `openUrl(url, failureToast)`, which shows the toast when no app opens `url`. */
export function useUrlOpener() {
  const {urlLauncher} = useAdapters();
  return async function openUrl(url, failureToast) {
    try {
      await urlLauncher.openUrl(url);
    } catch {
      showToast({type: 'error', ...failureToast});
    }
  };
}

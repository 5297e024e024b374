import {useEffect, useState} from 'react';

import {strings} from '../constants/strings';
import {
  readMapAppSelection,
  saveMapAppChoice,
} from '../models/routes/mapAppSelection';
import {showToast} from '../utils/showToast';
import {useAdapters} from './useAdapters';

/** `selection` is the result of `readMapAppSelection`, and null until it is read. */
export function useMapAppSelection() {
  const adapters = useAdapters();
  const [selection, setSelection] = useState(null);

  useEffect(() => {
    const reloadSelection = () =>
      readMapAppSelection(adapters).then(setSelection);
    reloadSelection();
    // A map app may have been installed or removed while this one was in the background.
    return adapters.appStateMonitor.subscribe(reloadSelection);
  }, [adapters]);

  async function chooseMapApp(mapAppId, purposes) {
    await saveMapAppChoice(adapters, mapAppId, purposes).catch(() =>
      showToast({type: 'error', title: strings.navigationApps.choiceNotSaved}),
    );
    setSelection(await readMapAppSelection(adapters));
  }

  return {selection, chooseMapApp};
}

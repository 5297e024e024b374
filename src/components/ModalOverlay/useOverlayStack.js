import {useContext, useEffect, useEffectEvent, useId} from 'react';
import {BackHandler, Keyboard, Platform} from 'react-native';

import {OverlayStackContext} from '../OverlayHost/OverlayHost';

/**
 * Registers a visible overlay with `OverlayHost` and with Android's back action.
 *
 * @returns {{isCovered: boolean}} Whether a later overlay is above this one.
 */
export function useOverlayStack(isVisible, onDismiss) {
  const id = useId();
  const [overlayIds, setOverlayIds] = useContext(OverlayStackContext);
  const handleBackPress = useEffectEvent(() => {
    onDismiss?.();
    return true;
  });

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    // An open keyboard belongs to a field that the overlay now covers.
    Keyboard.dismiss();
    setOverlayIds(ids => [...ids, id]);
    return () => setOverlayIds(ids => ids.filter(otherId => otherId !== id));
  }, [isVisible, id, setOverlayIds]);

  useEffect(() => {
    if (!isVisible || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, [isVisible]);

  return {isCovered: overlayIds.slice(0, -1).includes(id)};
}

import {AppState} from 'react-native';

export const appStateMonitor = {
  /**
   * A system prompt is not reported on iOS, where it makes the app `inactive`.
   * On Android it pauses the activity and is reported as backgrounding.
   */
  subscribe(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = state === 'active';
      if (state !== 'inactive' && isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};

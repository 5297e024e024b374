import {createListenerSet} from './createListenerSet';

export function createFakeShareSheet() {
  const {subscribe, notifyListeners} = createListenerSet();
  const sharedTexts = [];
  return {
    async shareText(message) {
      sharedTexts.push(message);
      notifyListeners(message);
    },

    sharedTexts,
    subscribeToSharedTexts: subscribe,
  };
}

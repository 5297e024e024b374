export function createListenerSet() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notifyListeners(...values) {
      [...listeners].forEach(listener => listener(...values));
    },
  };
}

const buildStorageKey = key => `preferences/${key}`;

export function createFakePreferenceStorage({storage}) {
  return {
    async getItem(key) {
      return (await storage.get(buildStorageKey(key))) ?? null;
    },
    async setItem(key, text) {
      await storage.set(buildStorageKey(key), text);
    },
    async removeItem(key) {
      await storage.delete(buildStorageKey(key));
    },
  };
}

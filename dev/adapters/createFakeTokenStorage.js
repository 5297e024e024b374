const STORAGE_KEY = 'keychain/tokens';

export function createFakeTokenStorage({storage}) {
  let readError = null;
  return {
    async readTokens() {
      if (readError) {
        throw readError;
      }
      return (await storage.get(STORAGE_KEY)) ?? null;
    },
    async writeTokens({accessToken, refreshToken}) {
      await storage.set(STORAGE_KEY, {accessToken, refreshToken});
    },
    async clearTokens() {
      await storage.delete(STORAGE_KEY);
    },

    /** Makes `readTokens` reject with `error` until this is called with null. */
    setReadError(error) {
      readError = error;
    },
  };
}

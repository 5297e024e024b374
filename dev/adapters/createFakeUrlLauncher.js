import {createListenerSet} from './createListenerSet';

const SYSTEM_SCHEMES = ['http', 'https', 'tel', 'mailto', 'geo'];

/** The URL schemes that each map app registers, on iOS and on Android. */
export const MAP_APP_SCHEMES = {
  googleMaps: ['comgooglemaps', 'google.navigation'],
  waze: ['waze'],
};

export function createFakeUrlLauncher() {
  const {subscribe, notifyListeners} = createListenerSet();
  const openedUrls = [];
  let installedSchemes = Object.values(MAP_APP_SCHEMES).flat();
  let isRefusing = false;

  function hasHandler(url) {
    const [scheme] = url.split(':');
    return [...SYSTEM_SCHEMES, ...installedSchemes].includes(scheme);
  }

  return {
    async openUrl(url) {
      if (isRefusing || !hasHandler(url)) {
        throw new Error(`No installed app opens the URL ${url}`);
      }
      openedUrls.push(url);
      notifyListeners(url);
    },
    canOpenUrl: async url => hasHandler(url),

    openedUrls,
    subscribeToOpenedUrls: subscribe,
    /** `schemes` are those of third-party apps; the system's own always open. */
    setInstalledSchemes(schemes) {
      installedSchemes = schemes;
    },
    /** While `value` is true, `openUrl` rejects every URL. */
    setRefusing(value) {
      isRefusing = value;
    },
  };
}

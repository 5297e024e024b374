// CommonJS, because the native release builds also run this file in Node.

const SERVER_URL_PATTERN = /^(https?):\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

/** The development server on the host, as each emulator addresses it. */
const DEVELOPMENT_URLS = {
  android: 'http://10.0.2.2:3000',
  ios: 'http://localhost:3000',
};

/** Returns the server URL without a trailing slash, or throws if it is unusable. */
function resolveApiBaseUrl({configuredUrl = '', isDebugBuild, platform}) {
  if (isDebugBuild && configuredUrl === '') {
    return DEVELOPMENT_URLS[platform];
  }
  const allowedSchemes = isDebugBuild ? ['http', 'https'] : ['https'];
  const scheme = SERVER_URL_PATTERN.exec(configuredUrl)?.[1];
  if (!allowedSchemes.includes(scheme)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an ${allowedSchemes.join(' or ')} URL without credentials or a query, but is "${configuredUrl}"`,
    );
  }
  return configuredUrl.replace(/\/+$/, '');
}

module.exports = {resolveApiBaseUrl};

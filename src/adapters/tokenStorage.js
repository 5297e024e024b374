import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'com.cratelane.app.tokens';

const WRITE_OPTIONS = {
  service: SERVICE,
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

async function readTokens() {
  try {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? JSON.parse(credentials.password) : null;
  } catch (error) {
    if (error.code === ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED) {
      throw Object.assign(
        new Error('The keychain is unreadable while the device is locked'),
        {code: 'device_locked'},
      );
    }
    throw error;
  }
}

/** Both tokens share one item, so a reader never gets a mismatched pair. */
async function writeTokens({accessToken, refreshToken}) {
  const serializedTokens = JSON.stringify({accessToken, refreshToken});
  if (!(await setGenericPassword('tokens', serializedTokens, WRITE_OPTIONS))) {
    throw new Error(`The keychain did not store the item "${SERVICE}"`);
  }
}

async function clearTokens() {
  await resetGenericPassword({service: SERVICE});
}

export const tokenStorage = {readTokens, writeTokens, clearTokens};

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenVault} from '../services/tokenVault';

const SERVICE = 'app.chalkspot.tokens';

export const createTokenVault = (): TokenVault => ({
  readSecret: async () => {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  },
  writeSecret: async secret => {
    // A background fetch reads the tokens while the phone is locked, without a prompt.
    const result = await setGenericPassword('tokens', secret, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(
        `setGenericPassword returned false for service ${SERVICE}`,
      );
    }
  },
  clearSecret: async () => {
    await resetGenericPassword({service: SERVICE});
  },
});

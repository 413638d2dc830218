import * as Keychain from 'react-native-keychain';
import {createTokenVault} from '../../src/device/tokenVault';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'device-only'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'no-prompt'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('stores the secret on this device only, without a biometric prompt', async () => {
  Keychain.setGenericPassword.mockResolvedValue({service: 'tokens'});

  await createTokenVault().writeSecret('secret');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
    'tokens',
    'secret',
    expect.objectContaining({accessible: 'device-only', storage: 'no-prompt'}),
  );
});

test('rejects when the keychain does not store the secret', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);

  await expect(createTokenVault().writeSecret('secret')).rejects.toThrow(
    'returned false',
  );
});

test('reads a missing item as null', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);

  expect(await createTokenVault().readSecret()).toBeNull();
});

test('rejects, instead of reading null, while the keychain is inaccessible', async () => {
  Keychain.getGenericPassword.mockRejectedValue(
    new Error('E_AUTH_INTERACTION_NOT_ALLOWED'),
  );

  await expect(createTokenVault().readSecret()).rejects.toThrow(
    'E_AUTH_INTERACTION_NOT_ALLOWED',
  );
});

import * as SecureStore from 'expo-secure-store';

import type { KeyValueStore } from './keyValue.types';

const thisDeviceOnly = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureStore: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, thisDeviceOnly),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, thisDeviceOnly),
  removeItem: (key) => SecureStore.deleteItemAsync(key, thisDeviceOnly),
};

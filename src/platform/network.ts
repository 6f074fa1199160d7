import { fetch } from 'expo/fetch';
import { NativeModules, Platform } from 'react-native';

import type { Network } from './network.types';
import { createPhoneNetwork } from './sockets/phoneNetwork';

export const network: Network = createPhoneNetwork({
  os: Platform.OS,
  nativeModule: NativeModules.TcpSockets,
  // On demand, because the library throws as it loads where its native half is missing.
  loadLibrary: async () => (await import('react-native-tcp-socket')).default,
  fetch: fetch as Network['fetch'],
});

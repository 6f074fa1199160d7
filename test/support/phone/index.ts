import { EventEmitter } from 'node:events';

import { createPhoneNetwork } from '@/platform/sockets/phoneNetwork';
import { nodeNetwork } from '@dev/nodeNetwork';

import type { PhoneOs } from './nativeClient';
import { nativeModule } from './nativeModule';

/** As much of `react-native` as the socket library and the app's adapter use. */
export function reactNative(os: PhoneOs, ca?: string) {
  const events = new EventEmitter().setMaxListeners(0);
  // The prefix stops Node from treating an unheard 'error' as fatal.
  const TcpSockets = nativeModule(os, ca, (name, body) => events.emit(`on:${name}`, body));

  class NativeEventEmitter {
    constructor(module) {
      if (os === 'ios' && !module) throw new Error('NativeEventEmitter needs a native module');
    }
    addListener(name, listener) {
      events.on(`on:${name}`, listener);
      return { remove: () => events.off(`on:${name}`, listener) };
    }
  }

  return {
    Platform: { OS: os },
    NativeModules: { TcpSockets },
    NativeEventEmitter,
    leftOpen: () => ({ sockets: TcpSockets.openCount(), events: events.eventNames() }),
  };
}

/** Node's fetch, with each system's habit of sending a request twice. */
function systemFetch(os: PhoneOs, ca?: string) {
  const { fetch } = nodeNetwork({ ca });
  const keptAlive = new Set<string>();
  return async (url, init) => {
    const { origin } = new URL(url);
    const send = () => fetch(url, { ...init, cache: undefined });
    const response = await send().catch((error) =>
      os === 'android' && keptAlive.delete(origin) ? send() : Promise.reject(error),
    );
    keptAlive.add(origin);
    const challenged = response.status === 401 && response.headers.has('www-authenticate');
    const isBasic = new Headers(init.headers).get('authorization')?.startsWith('Basic ');
    return os === 'ios' && challenged && isBasic ? response.text().then(send) : response;
  };
}

/** The socket library's own JavaScript, over the native double. */
function loadSocketLibrary(os: PhoneOs, ca?: string) {
  const platform = reactNative(os, ca);
  let library;
  jest.isolateModules(() => {
    jest.doMock('react-native', () => platform);
    library = jest.requireActual('react-native-tcp-socket');
  });
  const { NativeModules, leftOpen } = platform;
  return { os, nativeModule: NativeModules.TcpSockets, loadLibrary: async () => library, leftOpen };
}

export function phoneNetwork(os: PhoneOs, { ca, hasSockets = true } = {}) {
  const { leftOpen, ...phone } = hasSockets ? loadSocketLibrary(os, ca) : { os };
  return { ...createPhoneNetwork({ ...phone, fetch: systemFetch(os, ca) }), leftOpen };
}

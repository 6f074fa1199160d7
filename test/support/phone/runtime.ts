import { join } from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { buildSync } from 'esbuild';

import { reactNative } from '.';

const root = join(__dirname, '../../..');

/** Takes from V8 what Hermes lacks. */
const BECOME_HERMES = `
  const TypedArray = Object.getPrototypeOf(Uint8Array);
  for (const [owner, ...names] of [
    [globalThis, 'WebAssembly', 'SharedArrayBuffer', 'Atomics', 'FinalizationRegistry', 'Iterator'],
    [Intl, 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'],
    [Array.prototype, 'toSorted'],
    [Array, 'fromAsync'],
    [Object, 'groupBy'],
    [Map, 'groupBy'],
    [Promise, 'withResolvers'],
    // So subarray() of a Buffer is a bare Uint8Array, whose toString() lists numbers.
    [TypedArray, Symbol.species],
  ]) for (const name of names) delete owner[name];
  globalThis.global = globalThis.window = globalThis.self = globalThis;
`;

/** React Native and Expo's own versions of these, which do less than Node's. */
const POLYFILLS = `
  Object.assign(globalThis, require('./node_modules/expo/src/winter/TextDecoder'));
  const { AbortController, AbortSignal } = require('abort-controller/dist/abort-controller');
  const { Headers, Request, Response } = require('whatwg-fetch');
  const { URL, URLSearchParams } = require('whatwg-url-minimum');
  Object.assign(globalThis, { AbortController, AbortSignal, Headers, Request, Response, URL, URLSearchParams });
`;

const bundle = (contents: string) =>
  buildSync({
    stdin: { contents, resolveDir: root },
    bundle: true,
    write: false,
    format: 'iife',
    globalName: 'bundled',
    platform: 'neutral',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    external: ['react-native', 'expo/fetch'],
    logLevel: 'error',
  }).outputFiles[0].text;

/** Gives the exports of `source`, bundled as for a phone and run with no more globals than one has. */
export function loadAsOnPhone(source: string) {
  const nativeParts = { 'react-native': reactNative('android'), 'expo/fetch': {} };
  const context = createContext({
    require: (name) => nativeParts[name],
    // The socket library assigns to module.exports beside its ES exports, which Metro allows.
    module: {},
    setTimeout,
    clearTimeout,
    queueMicrotask,
    atob,
    btoa,
    TextEncoder,
    navigator: { product: 'ReactNative' },
    process: { env: { NODE_ENV: 'production' } },
  });
  for (const code of [BECOME_HERMES, bundle(POLYFILLS), bundle(source)])
    runInContext(code, context);
  return context.bundled;
}

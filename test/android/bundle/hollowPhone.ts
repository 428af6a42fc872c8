import { createContext, runInContext } from 'node:vm';

import type { Bundle } from './releaseBundle';

/** Has every member and takes every call, so that no native interface has to be spelled out. */
function hollow(known: object = {}): object {
  const members: Record<string | symbol, unknown> = {
    then: undefined,
    [Symbol.toPrimitive]: () => '',
    [Symbol.iterator]: () => [].values(),
    ...known,
  };
  const memberOf = (owner: object, key: string | symbol, receiver: unknown) =>
    key in owner ? Reflect.get(owner, key, receiver) : hollow();
  return new Proxy(function () {}, {
    get(target, key) {
      if (key === 'prototype') return target.prototype;
      return key in members || typeof key === 'symbol' ? members[key] : (members[key] = hollow());
    },
    set: (_target, key, value) => Reflect.set(members, key, value),
    apply: () => hollow(),
    construct: (_target, _values, subclass) =>
      Object.create(new Proxy(subclass.prototype, { get: memberOf })),
  });
}

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };

/**
 * Starts a bundle with none of Node's globals, on native modules that do nothing. Nothing is drawn,
 * and the engine is V8: this shows only that the Android code loads, in Android's order.
 */
export function startOnHollowPhone({ code, modules }: Bundle, openedByLink: string | null = null) {
  const phone = createContext({
    // What Hermes has built in.
    HermesInternal: { hasPromise: () => true },
    TextEncoder,
    atob,
    btoa,
    // What the native side installs.
    setTimeout() {},
    clearTimeout() {},
    nativeLoggingHook() {},
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    nativeFabricUIManager: hollow(),
    nativeModuleProxy: hollow({
      DeviceInfo: { getConstants: () => ({ Dimensions: { window: SCREEN, screen: SCREEN } }) },
      SourceCode: { getConstants: () => ({ scriptURL: 'assets://index.android.bundle' }) },
      IntentAndroid: { getInitialURL: async () => openedByLink },
      EXDevLauncher: null,
      NativeUnimoduleProxy: null,
    }),
    expo: hollow({ modules: hollow({ ExpoGo: false, ExpoUpdates: false }) }),
    SkiaApi: hollow(),
    SkiaViewApi: hollow(),
    __reanimatedModuleProxy: hollow(),
    __workletsModuleProxy: hollow(),
  });
  // React Native would hand a crash to a native module, and go on.
  const throwOnCrash = 'ErrorUtils.reportFatalError = (error) => { throw error; };';
  runInContext(code.replace(/^__r\(/m, `${throwOnCrash}$&`), phone);

  const load = <Exports>(sourceStart: string): Exports =>
    phone.__r(modules.findIndex(({ source }) => source.startsWith(sourceStart)));
  return { load, evaluate: (script: string): unknown => runInContext(script, phone) };
}

// What a phone has and the bare Hermes 0.12 lacks. Add nothing that a phone lacks too: code that
// needs it must fail here.
import { fromByteArray, toByteArray } from 'base64-js';

declare function print(...values: unknown[]): void;

const bytesOf = (latin1: string) => Uint8Array.from(latin1, (letter) => letter.charCodeAt(0));

const soon = (run: (...values: unknown[]) => void, ...values: unknown[]) =>
  void Promise.resolve().then(() => run(...values));

class TextEncoder {
  encode(text = '') {
    return bytesOf(unescape(encodeURIComponent(text)));
  }
}

function atob(base64: string) {
  const letters = base64.replace(/\s/g, '');
  const bytes = toByteArray(letters.padEnd(Math.ceil(letters.length / 4) * 4, '='));
  return Array.from(bytes, (code) => String.fromCharCode(code)).join('');
}

Object.assign(globalThis, {
  global: globalThis,
  self: globalThis,
  window: globalThis,
  navigator: { product: 'ReactNative' },
  process: { env: { NODE_ENV: 'production' } },
  console: { log: print, info: print, warn: print, error: print, debug: print },
  performance: { now: Date.now },
  queueMicrotask: soon,
  setImmediate: soon,
  TextEncoder,
  atob,
  btoa: (latin1: string) => fromByteArray(bytesOf(latin1)),
});

// Expo's own versions, so that their faults show. Their sources do not pass our type check.
/* eslint-disable @typescript-eslint/no-require-imports */
Object.assign(globalThis, {
  TextDecoder: require('expo/src/winter/TextDecoder').TextDecoder,
  DOMException: require('expo/src/winter/DOMException').DOMException,
  structuredClone: require('@ungap/structured-clone').default,
});
/* eslint-enable @typescript-eslint/no-require-imports */

Object.assign(Symbol, { asyncIterator: Symbol.for('Symbol.asyncIterator') });

Object.assign(Promise, {
  allSettled: (promises: Iterable<unknown>) =>
    Promise.all(
      Array.from(promises, (promise) =>
        Promise.resolve(promise).then(
          (value) => ({ status: 'fulfilled', value }),
          (reason) => ({ status: 'rejected', reason }),
        ),
      ),
    ),
  withResolvers() {
    const settlers = {};
    const promise = new Promise((resolve, reject) => Object.assign(settlers, { resolve, reject }));
    return { promise, ...settlers };
  },
});

function at(this: ArrayLike<unknown>, index: number) {
  return this[index < 0 ? this.length + index : index];
}

for (const { prototype } of [Array, String, Object.getPrototypeOf(Uint8Array)]) {
  Object.defineProperty(prototype, 'at', { value: at, writable: true, configurable: true });
}

// `docx` builds a pattern with Unicode properties as it loads. A phone has them, and 0.12 has not.
globalThis.RegExp = new Proxy(RegExp, {
  construct(Native, [pattern, flags]) {
    if (typeof pattern !== 'string') return new Native(pattern, flags);
    return new Native(pattern.replace(/\\p\{[LN]\}/g, '\\w'), flags);
  },
});

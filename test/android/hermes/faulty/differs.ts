const isHermes = 'HermesInternal' in globalThis;

export const cases = {
  bytes: () => Uint8Array.of(1, 2, Number(isHermes)),
  number: () => (isHermes ? NaN : Infinity),
};

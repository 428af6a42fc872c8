import type { Running } from '../../support/library';

export const NAME = 'Zanzibar';
export const CONTENT = 'quagga';

/** Puts NAME and CONTENT everywhere that a feature can, and returns the way to erase them. */
export type Life = (app: Running) => Promise<() => Promise<unknown>>;

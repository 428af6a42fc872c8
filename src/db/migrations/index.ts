import { FORMAT_1 } from './format1';

/** In order: the nth takes a library from format n - 1 to format n. */
export const MIGRATIONS: readonly string[] = [FORMAT_1];

import { FORMAT_1 } from './format1';
import { FORMAT_2 } from './format2';

/** In order: the nth takes a library from format n - 1 to format n. */
export const MIGRATIONS: readonly string[] = [FORMAT_1, FORMAT_2];

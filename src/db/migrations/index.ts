import { FORMAT_1 } from './format1';
import { FORMAT_2 } from './format2';
import { FORMAT_3 } from './format3';
import { FORMAT_4 } from './format4';
import { FORMAT_5 } from './format5';
import { FORMAT_6 } from './format6';
import { FORMAT_7 } from './format7';

/** In order: the nth takes a library from format n - 1 to format n. */
export const MIGRATIONS: readonly string[] = [
  FORMAT_1,
  FORMAT_2,
  FORMAT_3,
  FORMAT_4,
  FORMAT_5,
  FORMAT_6,
  FORMAT_7,
];

import { datedName, formatDay, formatSize } from '@/utils/wording';

import type { Cases } from '../../../../dev/hermes/cases';

const NOW = Date.UTC(2026, 2, 14, 9, 5);
const DAY_MS = 86_400_000;

export const cases: Cases = {
  sizes: () => [0, 999, 999_500, 1_250_000, 99_950_000, 3e9].map(formatSize),
  days: () => [0, 1, 30, 400].map((days) => formatDay(NOW - days * DAY_MS, NOW)),
  'a dated name': () => datedName('Scan', NOW),
};

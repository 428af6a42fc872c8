import {
  fileNameOf,
  mendName,
  nameKey,
  nameProblem,
  numberedName,
  searchKey,
} from '@/domain/names';

import type { Cases } from '../../../../dev/hermes/cases';

// Letter case and Unicode forms come from the engine's own tables.
const NAMES = [
  'Lease',
  ' \u200b',
  'a/b: [c]?',
  'Cafe\u0301',
  'CAFÉ',
  'Straße ẞ',
  'ΟΔΟΣ',
  'İstanbul ılık',
  'Договор',
  '\u1112\u1161\u11ab',
  'عقد إيجار',
  'half \ud83d',
  '📄'.repeat(121),
];

export const cases: Cases = {
  checking: () => NAMES.map(nameProblem),
  mending: () => NAMES.map((name) => numberedName(mendName(name), 12)),
  comparing: () => NAMES.map(mendName).map((name) => [nameKey(name), searchKey(name)]),
  sharing: () => NAMES.map((name) => fileNameOf(name, 'pdf')),
};

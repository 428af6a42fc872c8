import { replay } from '../../../../dev/bench/filters/replay';
import type { Cases } from '../../../../dev/hermes/cases';

export const cases: Cases = {
  'a shadowed page as Group 4': async (recording) => (await replay(recording)).written,
};

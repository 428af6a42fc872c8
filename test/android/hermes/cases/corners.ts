import { findCandidates } from '@/engine/scan/detect/candidates';
import { findPage, smallCopySize } from '@/engine/scan/detect/findPage';
import { score } from '@/engine/scan/detect/scorer';
import weights from '@/engine/scan/detect/scorerWeights.json';
import { createTask } from '@/utils/task';

import { photoOf } from '../../../../dev/bench/corners/hermesCases';
import type { Cases } from '../../../../dev/hermes/cases';

export const cases: Cases = {
  'the corners of a leaflet on cloth': (inputs) => findPage(photoOf(inputs), createTask()),
  async 'the rank of every outline, to the last bit'(inputs) {
    const photo = photoOf(inputs);
    const candidates = await findCandidates(
      photo.read(smallCopySize(photo) ?? photo),
      createTask(),
    );
    return Float64Array.from(candidates.map(({ cues }) => score(weights, cues).rank));
  },
};

import type { Task } from '@/domain/task';
import type { Pixels } from '@/engine/graphics/pixels';

import { pickBorders } from './borders';
import { findJunctions } from './junctions';
import { readProfile, type Profile } from './profile';
import { proposeCourses } from './proposeCourses';
import { proposeOutlines } from './proposeOutlines';
import { prepareDivision } from './regions';
import { describeRivals } from './rivalCues';
import type { Cues } from './scorer';
import { findSegments } from './segments';
import type { Outline } from './shortlist';
import { describeSides } from './sideCues';
import { inSlices } from './slices';
import { surveyPhoto } from './survey';
import { describeBriefly, describeWhole } from './wholeCues';

export interface Candidate {
  outline: Outline;
  cues: Cues;
  /** In cells of print. */
  inkOutside: number;
}

/** A few hundred outlines that could be the page, each described for the scorer. */
export async function findCandidates(small: Pixels, task: Task): Promise<Candidate[]> {
  const survey = await surveyPhoto(small, task);
  const segments = await findSegments(survey, task);
  const borders = await pickBorders(survey, segments, task);
  const profiles: Profile[] = [];
  for (const course of await proposeCourses(small, borders, task)) {
    profiles.push(readProfile(survey, course));
    await task.checkpoint();
  }
  const junctions = await findJunctions(small, profiles, task);
  const outlines = await proposeOutlines(small, junctions, task);
  const divide = await prepareDivision(survey, task);
  // Each outline is judged beside the first: the whole photo wins only when that one is poor.
  const favourite = describeBriefly(small, outlines[0], divide(outlines[0].corners));

  const candidates: Candidate[] = [];
  await inSlices(task, 0, outlines.length, (index) => {
    const outline = outlines[index];
    const division = divide(outline.corners);
    const sides = describeSides(small, outline, division).map((cues, side) =>
      cues.concat(describeRivals(junctions, outline, side)),
    );
    const whole = describeWhole(small, outline, division).concat(favourite);
    candidates.push({ outline, cues: { sides, whole }, inkOutside: division.outside.ink });
  });
  return candidates;
}

import type { Task } from '@/domain/task';
import type { Pixels } from '@/engine/graphics/pixels';

import { pickBorders } from './borders';
import { readProfile, type Profile } from './profile';
import { proposeCourses } from './proposeCourses';
import { proposeOutlines } from './proposeOutlines';
import { prepareDivision } from './regions';
import type { Cues } from './scorer';
import { findSegments } from './segments';
import type { Outline } from './shortlist';
import { describeSides } from './sideCues';
import { inSlices } from './slices';
import { surveyPhoto } from './survey';
import { describeWhole } from './wholeCues';

export interface Candidate {
  outline: Outline;
  cues: Cues;
}

/** A few hundred outlines that could be the page, each described for the scorer. */
export async function findCandidates(small: Pixels, task: Task): Promise<Candidate[]> {
  const survey = await surveyPhoto(small, task);
  const segments = await findSegments(survey.edges, task);
  const borders = await pickBorders(survey, segments, task);
  const profiles: Profile[] = [];
  for (const course of await proposeCourses(small, borders, task)) {
    profiles.push(readProfile(survey, course));
    await task.checkpoint();
  }
  const outlines = await proposeOutlines(small, profiles, task);
  const divide = await prepareDivision(survey, task);
  const bestRoughScore = Math.max(...outlines.map((outline) => outline.roughScore));

  const candidates: Candidate[] = [];
  await inSlices(task, 0, outlines.length, (index) => {
    const outline = outlines[index];
    const division = divide(outline.corners);
    const sides = describeSides(small, outline, division);
    const whole = describeWhole(small, outline.corners, division);
    whole.push(outline.roughScore / bestRoughScore);
    candidates.push({ outline, cues: { sides, whole } });
  });
  return candidates;
}

import { hasCode } from '@/domain/errors';
import type { WordEdit } from '@/domain/word';
import { showError, showToast } from '@/store/notices';
import { createTurns } from '@/utils/turns';

import type { Editing } from '../editing';
import { joined, located, nextEdit, type Stroke } from './strokes';

export interface Landing {
  /** What a stroke became. */
  edit?: WordEdit;
  wasRefused?: boolean;
}

type Job = Stroke | (() => Promise<void>);

// The most typing that a kill can lose.
const HOLD_MS = 400;

/** Hands typing and commands to the file in order. Each is made an edit only when its turn comes. */
export function createEditQueue(editing: Editing<'docx'>, onLanded: (landing: Landing) => void) {
  let jobs: Job[] = [];
  let held: Stroke | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const turns = createTurns();

  async function landStroke(stroke: Stroke) {
    const { edit, rest } = nextEdit(editing.file, located(editing.file, stroke));
    await editing.edit(edit, stroke.phrase);
    jobs = jobs.flatMap((job) => (job === stroke ? (rest ?? []) : job));
    return edit;
  }

  async function runJobs() {
    while (jobs.length > 0 && jobs[0] !== held) {
      const [job] = jobs;
      const landing: Landing = {};
      try {
        if (typeof job !== 'function') landing.edit = await landStroke(job);
        else {
          jobs.shift();
          await job();
        }
      } catch (error) {
        // Typing that could not be stored stays on the screen, and is tried again.
        if (!hasCode(error, 'cannotEdit')) throw error;
        jobs = jobs.filter((one) => !('key' in one && 'key' in job && one.key === job.key));
        landing.wasRefused = true;
        showToast({ text: error.reason });
      }
      onLanded(landing);
    }
    if (jobs.length === 0) editing.holdTyping(null);
  }

  function land(): Promise<void> {
    clearTimeout(timer);
    held = undefined;
    return turns.take(runJobs);
  }
  const landSoon = () => void land().catch(showError);

  function add(job: Job) {
    jobs.push(job);
    editing.holdTyping(land);
  }

  return {
    landSoon,
    run(job: Job) {
      add(job);
      landSoon();
    },
    /** Waits a moment for more letters. */
    hold(stroke: Stroke) {
      const both = held && jobs.at(-1) === held && joined(held, stroke);
      if (both) return void (held = jobs[jobs.length - 1] = both);
      if (held) landSoon();
      add((held = stroke));
      timer = setTimeout(landSoon, HOLD_MS);
    },
    strokes: () => jobs.filter((job) => typeof job !== 'function'),
    /** After an Undo, waiting strokes would land in the wrong place. */
    drop() {
      jobs = [];
      landSoon();
    },
  };
}

import { toAppError } from '@/domain/errors';
import type { ReadWord } from '@/domain/ocr';
import type { EnginePorts } from '@/domain/ports';
import { LEAST_PICTURE_SIDE_PX, type Script } from '@/domain/ports/recogniser';
import type { Rotation } from '@/domain/scan';
import type { Task } from '@/domain/task';

import { withScratchFile } from '../scratchFile';
import { type Legibility, measureLegibility } from './legibility';
import type { SheetPicture } from './picture/sheetPicture';
import { drawTurned, findLie, type Lie, turnBack } from './picture/turns';
import { placeWords } from './placeWords';

export type OcrPorts = Pick<EnginePorts, 'files' | 'graphics' | 'recogniser'>;

export interface RecogniseTerms {
  script: Script;
  /** The picture is drawn and with the recogniser, so this thread is free for the next. */
  onHandedOver?(): void;
}

const CANCEL_CHECK_MS = 100;
// In characters. A page that gives this many is upright, where a few may be a sideways table's heading.
const PLENTY = 300;
const SOME = 20;
const LEAST_SOUND_SHARE = 0.75;
// A turned page must read this much better, so that chance does not turn poor handwriting.
const LEAST_GAIN = 1.5;

const TURNS_TO_TRY: Record<Lie, Rotation[]> = {
  level: [180],
  sideways: [90, 270],
  unclear: [90, 270, 180],
};

const reads = ({ soundCount, share }: Legibility, least: number) =>
  soundCount >= least && share >= LEAST_SOUND_SHARE;

const worthOf = ({ soundCount, share }: Legibility) => soundCount * share;

/** The recogniser cannot be stopped, so Cancel stops waiting for it. */
function unlessCancelled<Result>(work: Promise<Result>, task: Task): Promise<Result> {
  return new Promise((resolve, reject) => {
    const watch = setInterval(() => task.checkpoint().catch(reject), CANCEL_CHECK_MS);
    void work.then(resolve, reject).finally(() => clearInterval(watch));
  });
}

function failRecognition(error: unknown): never {
  throw toAppError(error, 'recognitionFailed', 'The text recogniser stopped. Try again.');
}

/** The lines of a page, in any order. One that reads badly is tried on its side and upside down. */
export async function recognisePage(
  { files, graphics, recogniser }: OcrPorts,
  picture: SheetPicture,
  { script, onHandedOver }: RecogniseTerms,
  task: Task,
): Promise<ReadWord[][]> {
  if (Math.min(picture.widthPx, picture.heightPx) < LEAST_PICTURE_SIDE_PX) return [];

  const read = (bytes: Uint8Array, rotation: Rotation) =>
    withScratchFile(files, async (path) => {
      await files.write(path, bytes);
      const reading = recogniser.recognise(path, script).catch(failRecognition);
      onHandedOver?.();
      const lines = await unlessCancelled(reading, task);
      return { lines, rotation, ...measureLegibility(lines) };
    });

  const asItLies = await read(picture.bytes, 0);
  let best = asItLies;
  const lie = reads(asItLies, PLENTY) ? 'level' : await findLie(graphics, picture, task);
  for (const rotation of lie === 'level' && reads(asItLies, SOME) ? [] : TURNS_TO_TRY[lie]) {
    const turned = await read(await drawTurned(graphics, picture, rotation, task), rotation);
    if (worthOf(turned) > Math.max(worthOf(best), worthOf(asItLies) * LEAST_GAIN)) best = turned;
    if (reads(turned, PLENTY)) break;
  }
  const toPage = turnBack(picture, best.rotation);
  return best.lines.map((line) => placeWords(line, toPage)).filter((words) => words.length > 0);
}

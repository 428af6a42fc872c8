import { toAppError } from '@/domain/errors';
import type { ReadWord } from '@/domain/ocr';
import type { EnginePorts } from '@/domain/ports';
import { LEAST_PICTURE_SIDE_PX, type Script } from '@/domain/ports/recogniser';
import { type Rotation, ROTATIONS } from '@/domain/scan';
import type { Task } from '@/domain/task';

import { withScratchFile } from '../scratchFile';
import { commonestAngle } from './layout/arrange';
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
const PAGE_OF_PROSE = 1500;
const LEAST_SOUND_SHARE = 0.75;
// A turned page must read this much better, so that chance does not turn poor handwriting.
const LEAST_GAIN = 1.5;

const NOTHING = { lines: [] as ReadWord[][], rotation: 0, soundCount: 0, share: 0 };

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

async function readTurned(
  { files, graphics, recogniser }: OcrPorts,
  picture: SheetPicture,
  rotation: Rotation,
  { script, onHandedOver }: RecogniseTerms,
  task: Task,
) {
  if (Math.min(picture.widthPx, picture.heightPx) < LEAST_PICTURE_SIDE_PX) return NOTHING;
  const found = await withScratchFile(files, async (path) => {
    await files.write(
      path,
      rotation ? await drawTurned(graphics, picture, rotation, task) : picture.bytes,
    );
    const reading = recogniser.recognise(path, script).catch(failRecognition);
    onHandedOver?.();
    return unlessCancelled(reading, task);
  });
  const lines = found.map((line) => placeWords(line, turnBack(picture, rotation)));
  return {
    lines: lines.filter((words) => words.length > 0),
    rotation,
    ...measureLegibility(found),
  };
}

/** A page that reads badly is tried on its side and upside down. */
async function readBestTurn(
  ports: OcrPorts,
  picture: SheetPicture,
  terms: RecogniseTerms,
  task: Task,
) {
  const asItLies = await readTurned(ports, picture, 0, terms, task);
  if (reads(asItLies, PLENTY)) return asItLies;
  const lie = await findLie(ports.graphics, picture, task);

  let best = asItLies;
  for (const rotation of TURNS_TO_TRY[lie]) {
    if (rotation === 180 && reads(asItLies, SOME)) continue;
    const turned = await readTurned(ports, picture, rotation, terms, task);
    if (worthOf(turned) > Math.max(worthOf(best), worthOf(asItLies) * LEAST_GAIN)) best = turned;
    if (reads(turned, PLENTY)) break;
  }
  return best;
}

/** The lines of a page, in any order. */
export async function recognisePage(
  ports: OcrPorts,
  picture: SheetPicture,
  terms: RecogniseTerms,
  task: Task,
): Promise<ReadWord[][]> {
  const best = await readBestTurn(ports, picture, terms, task);
  if (best.soundCount < SOME || best.soundCount >= PAGE_OF_PROSE) return best.lines;
  // A recogniser can read long lines on their side, but then drops short ones, such as prices.
  const rotation = ROTATIONS[-Math.round(commonestAngle(best.lines) / 90) & 3];
  if (rotation === best.rotation) return best.lines;
  const upright = await readTurned(ports, picture, rotation, terms, task);
  return (upright.soundCount > best.soundCount ? upright : best).lines;
}

/** For a picture that most likely has no text, such as a desk: what does not read well is its grain. */
export async function recogniseIfLegible(
  ports: OcrPorts,
  picture: SheetPicture,
  terms: RecogniseTerms,
  task: Task,
): Promise<ReadWord[][]> {
  const reading = await readTurned(ports, picture, 0, terms, task);
  return reads(reading, SOME) ? reading.lines : [];
}

import { PDFRawStream } from '@cantoo/pdf-lib';
import { fromBase64 } from '@exodus/bytes/base64.js';

import type { OpenPdf } from '@/domain/openPdf';
import type { PixelSize } from '@/domain/geometry';
import type { EnginePorts } from '@/domain/ports';
import type { Files, StoredPath } from '@/domain/ports/files';
import type { Graphics } from '@/domain/ports/graphics';
import { RENDER_PREFIX } from '@/domain/ports/pdfReader';
import type { Task } from '@/domain/task';

import { encodePixels } from '../../graphics/encode';
import { type Pixels, readCanvas } from '../../graphics/pixels';
import { drawFile, withOwnCanvas } from '../../image/ownCanvas';
import { joinPlanes, planeOf } from '../../image/planes';
import { withScratchFile } from '../../scratchFile';
import { createCopier } from '../file/copier';
import { fresh, removeAt, setAt } from '../objects';
import { writePicturePages } from '../picturePages';
import { deviceSpaceOf } from '../pictureWriter';
import type { Picture } from './picture';
import type { Goal, NewJpeg } from './recodeJpeg';

export type RedrawPorts = Pick<EnginePorts, 'files' | 'graphics' | 'pdfReader'>;

// Just within what `renderPage` gives at once.
const TILE = { longPx: 4096, pixels: 7_900_000 };
// PDFium draws nothing of a picture that it cannot read, and says nothing. This colour then shows.
const BACKDROP = [255, 0, 255];
const BACKDROP_TOLERANCE = 8;

/** A space that shows some of the four inks as they are, where DeviceCMYK would mix them into colours. */
function spaceOfInks(count: number, program: string) {
  const rangesOf = (length: number) => Array.from({ length: 2 * length }, (_, index) => index % 2);
  const tint = fresh.stream(program, {
    FunctionType: 4,
    Domain: rangesOf(4),
    Range: rangesOf(count),
  });
  return { count, tint };
}

/** Each is one page of the scratch file. */
const viewsOf = ({ components }: Picture): { count: number; tint?: PDFRawStream }[] =>
  components < 4
    ? [{ count: components }]
    : [spaceOfInks(3, '{ pop }'), spaceOfInks(1, '{ 4 1 roll pop pop pop }')];

/** The picture alone, a point to a new pixel, and without all that stands between samples and colours. */
function writeScratchPdf(
  files: Files,
  picture: Picture,
  goal: PixelSize,
  path: StoredPath,
  task: Task,
) {
  const { stream, palette } = picture;
  return writePicturePages(files, viewsOf(picture), path, task, async ({ count, tint }, writer) => {
    const copier = createCopier(stream.dict.context, writer);
    const device = deviceSpaceOf(count);
    const plain = tint ? ['DeviceN', ['A', 'B', 'C', 'D'], device, writer.add(tint)] : device;
    const dict = stream.dict.clone();
    removeAt(dict, 'Decode', 'Mask', 'SMask', 'OC', 'Alternates', 'Metadata', 'Intent');
    setAt(
      dict,
      'ColorSpace',
      palette ? fresh.obj(['Indexed', plain, ...palette]) : fresh.obj([plain]).get(0),
    );
    const slot = writer.reserve();
    copier.put(slot, PDFRawStream.of(dict, stream.contents));
    await copier.flush();
    const backdrop = `${BACKDROP.map((value) => value / 255).join(' ')} rg 0 0 1 1 re f`;
    return {
      widthPt: goal.widthPx,
      heightPt: goal.heightPx,
      drawing: `${goal.widthPx} 0 0 ${goal.heightPx} 0 0 cm ${backdrop} /Picture Do`,
      resources: { XObject: { Picture: slot } },
    };
  });
}

/** Where it can, a tile spans the picture's shorter side: PDFium decodes JPEG 2000 only as finely as that needs. */
function tilesOf({ widthPx, heightPx }: PixelSize) {
  const acrossPx = Math.min(widthPx, heightPx, TILE.longPx);
  const alongPx = Math.min(Math.floor(TILE.pixels / acrossPx), TILE.longPx);
  const [stepX, stepY] = widthPx < heightPx ? [acrossPx, alongPx] : [alongPx, acrossPx];
  const tiles = [];
  for (let topPt = 0; topPt < heightPx; topPt += stepY) {
    for (let leftPt = 0; leftPt < widthPx; leftPt += stepX) {
      tiles.push({
        leftPt,
        topPt,
        widthPt: Math.min(stepX, widthPx - leftPt),
        heightPt: Math.min(stepY, heightPx - topPt),
      });
    }
  }
  return tiles;
}

const endsInBackdrop = ({ rgba }: Pixels) =>
  BACKDROP.every(
    (value, channel) => Math.abs(rgba[rgba.length - 4 + channel] - value) < BACKDROP_TOLERANCE,
  );

function drawView(
  graphics: Graphics,
  pdf: OpenPdf,
  pageIndex: number,
  goal: PixelSize,
  task: Task,
) {
  return withOwnCanvas(graphics, goal, async (canvas) => {
    for (const region of tilesOf(goal)) {
      const tile = await pdf.renderPage({ pageIndex, region, widthPx: region.widthPt });
      await task.giveWay();
      drawFile(
        graphics,
        canvas,
        fromBase64(tile.slice(RENDER_PREFIX.length)),
        region.leftPt,
        region.topPt,
      );
    }
    return readCanvas(canvas, goal);
  });
}

/** Has PDFium decode and reduce a picture of any coding, and codes the samples that it gives as a JPEG. */
export async function redrawPicture(
  { files, graphics, pdfReader }: RedrawPorts,
  picture: Picture,
  goal: Goal,
  task: Task,
): Promise<NewJpeg | null> {
  if (picture.coding === 'jpeg2000' && Math.min(goal.widthPx, goal.heightPx) > TILE.longPx)
    return null;
  const isInks = picture.components === 4;

  return withScratchFile(files, async (path) => {
    await writeScratchPdf(files, picture, goal, path, { ...task, report: () => {} });
    const pdf = await pdfReader.open(path);
    try {
      const coded: Uint8Array[] = [];
      for (const [pageIndex, { count }] of viewsOf(picture).entries()) {
        const pixels = await drawView(graphics, pdf, pageIndex, goal, task);
        if (endsInBackdrop(pixels)) return null;
        for (let plane = 0; plane < (isInks ? count : 1); plane++) {
          await task.giveWay();
          coded.push(
            encodePixels(
              graphics,
              picture.components === 3 ? pixels : planeOf(pixels, plane),
              'jpeg',
              goal.quality,
            ),
          );
        }
      }
      return { ...goal, data: isInks ? await joinPlanes(coded) : coded[0] };
    } finally {
      await pdf.close();
    }
  });
}

import type { PixelSize } from '@/domain/geometry';
import type { Pixels } from '@/engine/graphics/pixels';

import { blend, dim, tint, type Rgb } from './color';
import type { Desk } from './desks';
import { lightAt, type Lighting } from './light';
import { ramp } from './noise';
import { createPinhole, type Pose } from './pinhole';
import { expose } from './sensor';
import { createSheet, type Print, type Sheet, type Wear } from './sheet';

export interface FlatScene {
  lighting: Lighting;
  wear?: Wear;
}

export interface DeskScene extends FlatScene {
  desk: Desk;
  pose: Pose;
}

const PHOTO_SIZE: PixelSize = { widthPx: 1800, heightPx: 2400 };
/** About a pixel to either side of the paper's edge. */
const EDGE_BLUR_MM = 0.16;

/** The share of light beside a sheet, whose shadow is wider where it lifts off the desk. */
function lightBeside(sheet: Sheet, xMm: number, yMm: number, liftMm: number): number {
  const cast = ramp(1 + 1.6 * liftMm, -1, sheet.mmOutside(xMm - 0.7 * liftMm, yMm - liftMm));
  return (1 - 0.5 * cast) * (1 - 0.1 * ramp(7, -2, sheet.mmOutside(xMm, yMm)));
}

export function photographOnDesk(print: Print, { desk, pose, lighting, wear }: DeskScene) {
  const sheet = createSheet(print, wear);
  const camera = createPinhole(pose, PHOTO_SIZE);

  function colorAt(xPx: number, yPx: number): Rgb {
    const onDesk = camera.toDesk(xPx, yPx);
    const light = lightAt(lighting, onDesk);
    const liftMm = sheet.liftMmAt(onDesk[0], onDesk[1]);
    const [xMm, yMm] = camera.toDesk(xPx, yPx, liftMm);
    const paperShare = ramp(EDGE_BLUR_MM, -EDGE_BLUR_MM, sheet.mmOutside(xMm, yMm));
    if (paperShare === 1) return tint(sheet.colorAt(xMm, yMm), light);

    const ground = dim(desk(onDesk[0], onDesk[1]), lightBeside(sheet, xMm, yMm, liftMm));
    if (paperShare === 0) return tint(ground, light);
    return tint(blend(ground, sheet.colorAt(xMm, yMm), paperShare), light);
  }

  return { photo: expose(PHOTO_SIZE, colorAt), corners: sheet.corners.map(camera.toPhoto) };
}

/** The sheet alone and square on, pixel for pixel over its print. */
export function photographFlat(print: Print, { lighting, wear }: FlatScene): Pixels {
  const sheet = createSheet(print, wear);
  return expose(print, (xPx, yPx) => {
    const xMm = (xPx - print.widthPx / 2) / print.pxPerMm;
    const yMm = (yPx - print.heightPx / 2) / print.pxPerMm;
    return tint(sheet.colorAt(xMm, yMm), lightAt(lighting, [xMm, yMm]));
  });
}

/** Halfway between the papers' near-black ink and white. */
const INK_BELOW = 145;

/** Black where the print has ink, and white elsewhere. */
export function maskInk({ widthPx, heightPx, rgba }: Print): Pixels {
  const mask = new Uint8Array(rgba.length).fill(255);
  for (let at = 0; at < rgba.length; at += 4) {
    if ((rgba[at] + rgba[at + 1] + rgba[at + 2]) / 3 < INK_BELOW) mask.fill(0, at, at + 3);
  }
  return { widthPx, heightPx, rgba: mask };
}

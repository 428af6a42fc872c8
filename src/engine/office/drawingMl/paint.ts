import type { Box, Drawn, Path, Picture } from '@/domain/drawing';

import { labelledBox } from '../../drawing/labelledBox';
import { readerOf } from '../../image/bytes';
import { readPictureHeader } from '../../image/pictureHeader';
import { attribute, child, descend, numberAttribute, type XmlElement } from '../xml/tree';
import { pictureAlpha, pictureOf } from './blip';
import { relationshipOf } from './context';
import { type FillSource, insetByShares, readFill } from './fill';
import { orElse } from './orElse';
import { pointsAttribute, shareAttribute, sideShares } from './units';

const USUAL_DPI = 96;

/** Where an alignment such as `tl` or `ctr` lies in a box, as shares of its width and height. */
export function alignmentShares(name: string): [x: number, y: number] {
  const shareOf = (near: string, far: string) =>
    name.includes(near) ? 0 : name.includes(far) ? 1 : 0.5;
  return name === 'ctr' ? [0.5, 0.5] : [shareOf('l', 'r'), shareOf('t', 'b')];
}

const pictureSizes = new WeakMap<XmlElement, ReturnType<typeof readPictureHeader>>();

async function firstTile(fill: XmlElement, picture: Picture, box: Box): Promise<Box> {
  if (!pictureSizes.has(fill))
    pictureSizes.set(
      fill,
      picture.read().then((bytes) => readPictureHeader(readerOf(bytes))),
    );
  const { widthPx, heightPx } = await pictureSizes.get(fill)!;
  const tile = child(fill, 'tile');
  const pixelPt = 72 / (numberAttribute(fill, 'dpi') || USUAL_DPI);
  const widthPt = widthPx * pixelPt * Math.abs(shareAttribute(tile, 'sx') || 1);
  const heightPt = heightPx * pixelPt * Math.abs(shareAttribute(tile, 'sy') || 1);
  const [x, y] = alignmentShares(attribute(tile, 'algn') ?? 'tl');
  return {
    leftPt: box.leftPt + (box.widthPt - widthPt) * x + (pointsAttribute(tile, 'tx') ?? 0),
    topPt: box.topPt + (box.heightPt - heightPt) * y + (pointsAttribute(tile, 'ty') ?? 0),
    widthPt,
    heightPt,
  };
}

function absentPicture(blip: XmlElement, box: Box, context: FillSource['context']): Drawn {
  const isLinked = relationshipOf(blip, 'link', context)?.isExternal;
  const { typesetter } = context;
  typesetter.notes.leftOut(
    isLinked ? 'pictures that are only linked' : 'pictures that cannot be read',
  );
  return labelledBox(typesetter, box, isLinked ? 'Linked picture' : 'Picture');
}

export type Painter = (path: Path) => Drawn;

async function picturePainter(
  { element, context }: FillSource,
  box: Box,
): Promise<Painter | undefined> {
  const blip = child(element, 'blip');
  if (!blip) return undefined;
  const picture = pictureOf(blip, context);
  if (!picture)
    return (clip) => ({ kind: 'group', clip, items: [absentPicture(blip, box, context)] });

  const alpha = pictureAlpha(blip);
  const tile =
    child(element, 'tile') && (await orElse(undefined, () => firstTile(element, picture, box)));
  if (tile) {
    const fill = { kind: 'picture', picture, box: tile, isTiled: true, alpha } as const;
    return (path) => ({ kind: 'path', path, fill, isEvenOdd: true });
  }
  const area = insetByShares(box, sideShares(descend(element, 'stretch', 'fillRect')));
  const crop = sideShares(child(element, 'srcRect'));
  if (crop.left + crop.right >= 1 || crop.top + crop.bottom >= 1) return undefined;
  return (clip) => ({
    kind: 'group',
    clip,
    items: [{ kind: 'picture', picture, box: area, crop, alpha }],
  });
}

/** Fills paths that lie in `box`. Unlike `readFill`, it crops and tiles pictures. */
export async function painterOf(
  source: FillSource | undefined,
  box: Box,
): Promise<Painter | undefined> {
  if (source?.element.tag === 'blipFill') return picturePainter(source, box);
  const fill = source && readFill(source.element, box, source.context);
  return fill ? (path) => ({ kind: 'path', path, fill, isEvenOdd: true }) : undefined;
}

import {
  type IContext,
  type IFloating,
  type IImageOptions,
  ImageRun,
  TextWrappingType,
} from 'docx';

import type { PageBox } from '@/domain/pageContent';
import { grown, heightOf, widthOf } from '@/utils/pageBoxes';

import type { Picture, Relations } from '../../docxContent';
import { setAttributes } from '../../docxXml';
import type { Figure } from '../items';
import { emus, pixels } from './units';

export interface Album {
  /** A figure that drew nothing has none. */
  images: Map<Figure, Picture>;
  turnDeg: number;
  relations: Relations;
  newId(): number;
}

// `docx` would hash the real ones.
const NO_BYTES = new Uint8Array();

/** Shows a picture that the file already holds. */
class RelatedImageRun extends ImageRun {
  constructor(
    private readonly relationship: string,
    options: IImageOptions,
  ) {
    super(options);
  }

  override prepForXml(context: IContext) {
    const prepared = super.prepForXml(context);
    setAttributes(prepared, 'a:blip', { 'r:embed': this.relationship });
    return prepared;
  }
}

export const floatingAt = (box: PageBox, order: number, isBehindText: boolean): IFloating => ({
  horizontalPosition: { relative: 'page', offset: emus(box.leftPt) },
  verticalPosition: { relative: 'page', offset: emus(box.topPt) },
  wrap: { type: TextWrappingType.NONE },
  behindDocument: isBehindText,
  allowOverlap: true,
  zIndex: order + 2,
});

export function writePicture(
  figure: Figure,
  box: PageBox,
  { images, turnDeg, relations, newId }: Album,
  floatAt?: (box: PageBox) => IFloating,
): ImageRun[] {
  const image = images.get(figure);
  if (!image) return [];
  // A picture is given by the box that it has before it is turned about its middle.
  const swapPt = turnDeg % 180 === 0 ? 0 : (heightOf(box) - widthOf(box)) / 2;
  const unturned = grown(box, swapPt, -swapPt);
  return [
    new RelatedImageRun(relations.toPicture(image), {
      type: image.type,
      data: NO_BYTES,
      transformation: {
        width: pixels(widthOf(unturned)),
        height: pixels(heightOf(unturned)),
        rotation: turnDeg,
      },
      floating: floatAt?.(unturned),
      altText: {
        id: String(newId()),
        name: 'Picture',
        description: figure.description || undefined,
      },
      run: { size: 2 },
    }),
  ];
}

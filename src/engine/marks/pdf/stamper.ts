import type { PDFDocument, PDFObject, PDFPage, PDFRef } from '@cantoo/pdf-lib';

import type { BoxedMark, PictureMark, TextMark } from '@/domain/marks';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { rgbOf } from '../../drawing/colors';
import { createSubsetFonts } from '../../drawing/pdf/subsetFonts';
import { createTextWriter } from '../../drawing/pdf/textWriter';
import { embedPicture } from '../../pdf/embedPicture';
import { createPictureWriter } from '../../pdf/pictureWriter';
import { readStencilPng } from '../stencilPng';
import { setText } from '../text/setText';
import { addStream } from './addStream';
import { operator } from './operators';
import { overlay } from './overlay';
import { spaceOf } from './pageSpace';
import { showThrough } from './showThrough';

type Resources = Record<'Font' | 'XObject', Record<string, PDFObject>>;

/** Draws text and pictures into pages. Each font and each picture is embedded once. */
export function createStamper(ports: EnginePorts, pdf: PDFDocument, task: Task) {
  const { context } = pdf;
  const subsets = createSubsetFonts(ports.fonts, () => context.nextRef());
  const pictures = new Map<StoredPath, PDFObject>();

  async function textOperators(mark: TextMark, resources: Resources) {
    const { leftPt, topPt, widthPt } = mark.box;
    const { texts } = await setText(ports.fonts, { ...mark, widthPt }, task);
    const writer = createTextWriter((face) => {
      const font = subsets.fontOf(face);
      resources.Font[font.name] = font.ref;
      return font;
    });
    return [
      operator('cm', 1, 0, 0, 1, leftPt, topPt),
      operator('rg', ...rgbOf(mark.color)),
      texts.map((text) => writer.write(text)).join('') + writer.close(),
    ].join('\n');
  }

  async function embed(kind: PictureMark['kind'], path: StoredPath): Promise<PDFObject> {
    if (kind === 'image') return (await embedPicture(ports, pdf, path, task)).ref;
    const write = createPictureWriter(context, (stream) => context.register(stream), task);
    return (await write(readStencilPng(await ports.files.read(path)))).resources.XObject.Picture;
  }

  async function pictureOperators(
    { kind, picturePath: path, box }: PictureMark,
    resources: Resources,
  ) {
    const ref = pictures.get(path) ?? (await embed(kind, path));
    pictures.set(path, ref);
    const name = `P${Object.keys(resources.XObject).length}`;
    resources.XObject[name] = ref;
    const { leftPt, topPt, widthPt, heightPt } = box;
    return `${operator('cm', widthPt, 0, 0, -heightPt, leftPt, topPt + heightPt)} /${name} Do`;
  }

  return {
    /** Gives the objects that it changed, besides the page. */
    async stamp(page: PDFPage, marks: BoxedMark[]): Promise<PDFRef[]> {
      if (marks.length === 0) return [];
      const { matrix, shown, rectangleOf } = spaceOf(page.node);
      const Resources: Resources = { Font: {}, XObject: {} };
      let content = operator('cm', ...matrix);
      for (const mark of marks) {
        await task.checkpoint();
        const drawing =
          mark.kind === 'text' ? textOperators(mark, Resources) : pictureOperators(mark, Resources);
        content += `\nq\n${await drawing}\nQ`;
      }
      const entries = { Type: 'XObject', Subtype: 'Form', BBox: shown, Resources };
      const form = await addStream(context, content, entries, task);
      await overlay(page.node, form, task);
      const boxes = marks.map(({ box }) => rectangleOf(box));
      return showThrough(page.node, form, boxes);
    },

    async embedFonts(): Promise<void> {
      for (const { ref, embed } of subsets.all) {
        await task.giveWay();
        context.assign(ref, await embed(context, (object) => context.register(object), task));
      }
    },
  };
}

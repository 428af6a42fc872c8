import type { Drawn } from '@/domain/drawing';
import type { Task } from '@/domain/task';

import { compose, scaling, translation } from '../../drawing/matrix';
import { orElse } from '../../office/drawingMl/orElse';
import { pointsAttribute } from '../../office/drawingMl/units';
import { readLegacyShapes } from '../../office/sheet/look/objects/controls';
import type { SheetLook } from '../../office/sheet/look/sheetLook';
import { heightOf } from '../../office/sheet/look/text/block';
import { element } from '../../office/xml/build';
import { attribute, child, flagAttribute, textOf } from '../../office/xml/tree';
import type { InlineObject } from '../../typeset/types';
import { type Fields, PICTURE_MARK, readHeaderCodes, type Section, SECTIONS } from './headerCodes';
import type { PageSetup } from './pageSetup';

/** By their place: `LH` is the left of the header, and `CFFIRST` the middle of the first page's footer. */
async function readPictures({ sheet, book }: SheetLook, task: Task) {
  const pictures = new Map<string | undefined, InlineObject>();
  for (const { shape, picture } of await readLegacyShapes(sheet, 'legacyDrawingHF', book, task)) {
    const rules = (attribute(shape, 'style') ?? '')
      .split(';')
      .map((rule) => rule.trim().split(':'));
    const style = element('', 'style', Object.fromEntries(rules));
    const [widthPt, heightPt] = [pointsAttribute(style, 'width'), pointsAttribute(style, 'height')];
    if (!picture || !widthPt || !heightPt) continue;
    const items: Drawn[] = [
      { kind: 'picture', picture, box: { leftPt: 0, topPt: 0, widthPt, heightPt } },
    ];
    pictures.set(attribute(shape, 'id'), { widthPt, heightPt, items });
  }
  return pictures;
}

/** Gives the function that draws the header and the footer of each of a sheet's pages. */
export async function createHeaderDrawer(view: SheetLook, setup: PageSetup, task: Task) {
  const { typesetter, styles } = view.book;
  const texts = child(view.sheet.xml, 'headerFooter');
  const pictures = await orElse(null, () => readPictures(view, task));
  const { family, familyKind, sizePt } = styles.usualFont;
  const usual = { family, familyKind, sizePt };

  function draw(end: 'Header' | 'Footer', turn: string, fields: Fields, scale: number): Drawn[] {
    const sections = readHeaderCodes(
      textOf(child(texts, turn + end)),
      usual,
      fields,
      styles.palette,
    );
    const filled = (Object.keys(sections) as Section[]).filter(
      (section) => sections[section].length > 0,
    );
    return filled.map((section) => {
      const picture = pictures?.get(section + end[0] + (turn === 'odd' ? '' : turn.toUpperCase()));
      const inlines = sections[section].map((span) =>
        span.text === PICTURE_MARK ? (picture ?? { ...span, text: '' }) : span,
      );
      const paragraph = typesetter.paragraph(inlines, { emptyStyle: usual });
      let topPt = 0;
      const items = paragraph
        .lines({ leftPt: 0, widthPt: setup.body.widthPt / scale })
        .flatMap((line) => {
          topPt += heightOf(line);
          return paragraph.place(line, {
            xPt: 0,
            baselinePt: topPt - line.descentPt,
            align: SECTIONS[section],
          }).items;
        });
      const yPt =
        end === 'Header' ? setup.headerPt : setup.heightPt - setup.footerPt - topPt * scale;
      return {
        kind: 'group',
        matrix: compose(scaling(scale), translation(setup.body.leftPt, yPt)),
        items,
      };
    });
  }

  return (fields: Fields, isFirst: boolean, bodyScale: number) => {
    const isEven = fields.page % 2 === 0 && flagAttribute(texts, 'differentOddEven');
    const turn =
      isFirst && flagAttribute(texts, 'differentFirst') ? 'first' : isEven ? 'even' : 'odd';
    const scale = flagAttribute(texts, 'scaleWithDoc') === false ? 1 : bodyScale;
    return [...draw('Header', turn, fields, scale), ...draw('Footer', turn, fields, scale)];
  };
}

import type { Drawn } from '@/domain/drawing';

import { findRelated } from '../package/relationships';
import { withChildren } from '../xml/build';
import { parseXml } from '../xml/syntax';
import { child, children, descendants, type XmlElement } from '../xml/tree';
import { type DrawingContext, inPart, relationshipOf } from './context';
import { type Frame, groupPlacer, ownBox } from './frame';
import type { DrawMembers } from './placed';
import { hasText } from './text/paragraphs';

const DRAWING_ID = /<(?:\w+:)?dataModelExt\s[^>]*?relId=["']([^"']*)/;
const TILE_GAP_PT = 6;
const TILE =
  '<sp><spPr><solidFill><schemeClr val="accent1"/></solidFill></spPr>' +
  '<style><fontRef idx="minor"><schemeClr val="lt1"/></fontRef></style></sp>';
const TILE_TEXT =
  '<txBody><bodyPr anchor="ctr"><normAutofit/></bodyPr>' +
  '<lstStyle><lvl1pPr algn="ctr"/></lstStyle></txBody>';

async function findDrawing(dataPart: string, { parts, relationships, task }: DrawingContext) {
  // The data can be long, and only this one attribute of it is needed.
  const [, id = ''] = DRAWING_ID.exec(await parts.readText(dataPart, task)) ?? [];
  const related = relationships.get(id);
  return related?.kind === 'diagramDrawing' && parts.has(related.target)
    ? related.target
    : findRelated(parts, dataPart, 'diagramDrawing', task);
}

/** Keeps the words of a diagram that stores no drawing, in a grid of plain boxes. */
async function drawAsTiles(
  data: XmlElement,
  frame: Frame,
  context: DrawingContext,
  drawMembers: DrawMembers,
) {
  const texts = children(child(data, 'ptLst'), 'pt')
    .map((point) => child(point, 't'))
    .filter(hasText);
  if (texts.length === 0) return undefined;
  context.typesetter.notes.add(
    'A diagram has no stored drawing, so its text is set in plain boxes.',
  );
  const [tile, tileText] = [TILE, TILE_TEXT].map(parseXml);
  const columns = Math.floor(Math.sqrt(texts.length));
  const stepAcross = (frame.widthPt + TILE_GAP_PT) / columns;
  const stepDown = (frame.heightPt + TILE_GAP_PT) / Math.ceil(texts.length / columns);

  const items: Drawn[] = [];
  for (const [index, text] of texts.entries()) {
    const body = withChildren(tileText, [...tileText.children, ...children(text, 'p')]);
    const place = () => ({
      ...frame,
      leftPt: frame.leftPt + (index % columns) * stepAcross,
      topPt: frame.topPt + Math.floor(index / columns) * stepDown,
      widthPt: stepAcross - TILE_GAP_PT,
      heightPt: stepDown - TILE_GAP_PT,
    });
    items.push(
      ...(await drawMembers([withChildren(tile, [...tile.children, body])], { place }, context)),
    );
  }
  return items;
}

/** Of a `relIds`, from the shapes that Office stores beside the diagram's data. */
export async function drawSmartArt(
  ids: XmlElement,
  frame: Frame,
  around: DrawingContext,
  drawMembers: DrawMembers,
): Promise<Drawn[] | undefined> {
  const context = { ...around, host: {} };
  const { parts, task } = context;
  const dataPart = relationshipOf(ids, 'dm', context)?.target;
  if (!dataPart) return undefined;
  const name = await findDrawing(dataPart, context);
  const tree = name ? child(await parts.readXml(name, task), 'spTree') : undefined;
  if (!name || descendants(tree, 'sp').length === 0) {
    return drawAsTiles(await parts.readXml(dataPart, task), frame, context, drawMembers);
  }
  const place = groupPlacer(frame, ownBox(frame));
  return drawMembers(children(tree), { place }, await inPart(context, name));
}

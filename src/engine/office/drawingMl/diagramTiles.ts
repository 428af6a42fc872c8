import type { Drawn } from '@/domain/drawing';

import { element, withChildren } from '../xml/build';
import { parseXml } from '../xml/syntax';
import { attribute, child, children, numberAttribute, type XmlElement } from '../xml/tree';
import type { DrawingContext } from './context';
import type { Frame } from './frame';
import type { DrawMembers } from './placed';

const GAP_PT = 6;
const MOST_IN_ONE_COLUMN = 4;
const TILE =
  '<sp><spPr><solidFill><schemeClr val="accent1"><tint val="30000"/></schemeClr></solidFill></spPr>' +
  '<style><fontRef idx="minor"><prstClr val="black"/></fontRef></style></sp>';
const TILE_TEXT = '<txBody><bodyPr anchor="ctr"><normAutofit/></bodyPr></txBody>';
const INDENT_EMU = 228600;

function atDepth(paragraph: XmlElement, depth: number): XmlElement {
  const format = depth
    ? element('', 'pPr', { marL: depth * INDENT_EMU, indent: -INDENT_EMU }, [element('', 'buChar')])
    : element('', 'pPr', {}, [element('', 'defRPr', { b: 1 })]);
  return withChildren(paragraph, [format, ...paragraph.children]);
}

/** For each of a diagram's top nodes, its paragraphs and then those of the nodes under it. */
function branchesOf(data: XmlElement): XmlElement[][] {
  const points = children(child(data, 'ptLst'), 'pt');
  const unvisited = new Map(points.map((point) => [attribute(point, 'modelId'), point]));
  const orderOf = (link: XmlElement) => numberAttribute(link, 'srcOrd') ?? 0;
  const links = children(child(data, 'cxnLst'), 'cxn')
    .filter((link) => (attribute(link, 'type') ?? 'parOf') === 'parOf')
    .sort((one, other) => orderOf(one) - orderOf(other));

  const under = (parent: string | undefined, depth: number): XmlElement[][] =>
    links
      .filter((link) => attribute(link, 'srcId') === parent)
      .map((link) => {
        const id = attribute(link, 'destId');
        const own = children(child(unvisited.get(id), 't'), 'p').filter((one) => child(one, 'r'));
        if (!unvisited.delete(id)) return [];
        return own.map((one) => atDepth(one, depth)).concat(...under(id, depth + 1));
      });
  const root = points.find((point) => attribute(point, 'type') === 'doc');
  return under(attribute(root, 'modelId'), 0).filter((branch) => branch.length > 0);
}

/** Keeps the words of a diagram that stores no drawing, as an outline in plain boxes. */
export async function drawDiagramTiles(
  data: XmlElement,
  frame: Frame,
  context: DrawingContext,
  drawMembers: DrawMembers,
) {
  const branches = branchesOf(data);
  if (branches.length === 0) return undefined;
  context.typesetter.notes.add(
    'A diagram has no stored drawing, so its text is set in plain boxes.',
  );
  const [tile, tileText] = [TILE, TILE_TEXT].map(parseXml);
  const columns = Math.ceil(Math.sqrt(branches.length / MOST_IN_ONE_COLUMN));
  const stepAcross = (frame.widthPt + GAP_PT) / columns;
  const stepDown = (frame.heightPt + GAP_PT) / Math.ceil(branches.length / columns);

  const drawn: Drawn[][] = [];
  for (const [index, paragraphs] of branches.entries()) {
    const body = withChildren(tileText, [...tileText.children, ...paragraphs]);
    const place = () => ({
      ...frame,
      leftPt: frame.leftPt + (index % columns) * stepAcross,
      topPt: frame.topPt + Math.floor(index / columns) * stepDown,
      widthPt: stepAcross - GAP_PT,
      heightPt: stepDown - GAP_PT,
    });
    drawn.push(
      await drawMembers([withChildren(tile, [...tile.children, body])], { place }, context),
    );
  }
  return drawn.flat();
}

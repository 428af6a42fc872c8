import type { Drawn, DrawnPath, DrawnText, Matrix } from '@/domain/drawing';
import { layOutDocument } from '@/engine/convert/word/layOutDocument';
import { compose, IDENTITY, transformPoint } from '@/engine/drawing/matrix';
import { boundsOf, transformPath } from '@/engine/drawing/paths';
import { newPackage } from '@/engine/office/package/newPackage';
import { createTypesetter } from '@/engine/typeset/typesetter';
import { createTask } from '@/utils/task';

import { openRealEngine } from '../../../support/realEngine';

export const run = (text: string, format = '') =>
  `<r><rPr>${format}</rPr><t xml:space="preserve">${text}</t></r>`;
export const paragraph = (content: string, format = '') =>
  `<p><pPr>${format}</pPr>${content.startsWith('<') ? content : run(content)}</p>`;
export const lines = (count: number, name = 'line', format = '') =>
  Array.from({ length: count }, (_, index) => paragraph(`${name}${index + 1}`, format)).join('');
export const cell = (content: string, format = '') => `<tc><tcPr>${format}</tcPr>${content}</tc>`;
export const row = (cells: string, format = '') => `<tr><trPr>${format}</trPr>${cells}</tr>`;
export const table = (rows: string, format = '') =>
  `<tbl><tblPr>${format}</tblPr><tblGrid><gridCol w="3000"/><gridCol w="3000"/></tblGrid>${rows}</tbl>`;

/** The text lies from 50 to 350 pt across, and ten lines of 20 pt fit from 50 to 250 down. */
export const section = (more = '') =>
  `<sectPr>${more}<pgSz w="8000" h="6000"/><pgMar top="1000" left="1000" bottom="1000" right="1000" header="200" footer="200"/></sectPr>`;

const DEFAULTS =
  '<docDefaults><pPrDefault><pPr><spacing line="400" lineRule="exact"/></pPr></pPrDefault></docDefaults>';

const textsIn = (items: readonly Drawn[], matrix: Matrix): DrawnText[] =>
  items.flatMap((item) => {
    if (item.kind === 'group') return textsIn(item.items, compose(item.matrix ?? IDENTITY, matrix));
    if (item.kind !== 'text') return [];
    const [xPt, yPt] = transformPoint(matrix, item.xPt, item.yPt).map(Math.round);
    return [{ ...item, text: item.text.trim(), xPt, yPt }];
  });

const pathsIn = (items: readonly Drawn[], matrix: Matrix): DrawnPath[] =>
  items.flatMap((item) => {
    if (item.kind === 'group') return pathsIn(item.items, compose(item.matrix ?? IDENTITY, matrix));
    return item.kind === 'path' ? [{ ...item, path: transformPath(item.path, matrix) }] : [];
  });

/** Left, top, width and height, in whole points. */
export function boxOf({ path }: DrawnPath) {
  const { leftPt, topPt, widthPt, heightPt } = boundsOf(path);
  return [leftPt, topPt, widthPt, heightPt].map(Math.round);
}

/** `parts` holds the content of other parts, by kind. The first after the styles is `rId2`. */
export async function layOut(body: string, parts: Record<string, string> = {}, lastSection = '') {
  const task = createTask();
  const { styles = '', ...rest } = parts;
  const others = Object.entries({ styles: DEFAULTS + styles, ...rest });
  const part = (name: string, xml: string) => ({
    name: `${name}.xml`,
    contentType: 'application/xml',
    content: `<${name}>${xml}</${name}>`,
  });
  const main = part('document', `<body>${body}${section(lastSection)}</body>`);
  const related = others.map(([kind]): [string, string] => [kind, `${kind}.xml`]);
  const file = await newPackage(
    [{ ...main, related }, ...others.map(([kind, xml]) => part(kind, xml))],
    task,
  );
  const typesetter = createTypesetter((await openRealEngine()).fonts);
  const laidOut = await layOutDocument({ parts: file, mainPart: main.name }, typesetter, task);
  const drawn: (readonly Drawn[])[] = [];
  for (const page of laidOut.pages) drawn.push((await laidOut.drawPage(page)).items);
  const texts = drawn.map((items) => textsIn(items, IDENTITY));
  const all = texts.flatMap((onPage, index) =>
    onPage.map((text) => ({ ...text, page: index + 1 })),
  );
  return {
    pages: texts.map((onPage) => onPage.map(({ text }) => text).join(' ')),
    find: (start: string) => all.find(({ text }) => text.startsWith(start)),
    paths: pathsIn(drawn.flat(), IDENTITY),
    notes: typesetter.notes.list().join(' '),
  };
}

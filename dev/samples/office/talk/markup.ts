// PresentationML as strings, in points. The tests build their slides from these too.
import { EMU_PER_POINT } from '@/engine/office/drawingMl/units';
import { escapeXml } from '@/engine/office/xml/escape';

const SCHEMAS = 'http://schemas.openxmlformats.org/';
export const NAMESPACES =
  `xmlns:a="${SCHEMAS}drawingml/2006/main" xmlns:c="${SCHEMAS}drawingml/2006/chart" ` +
  `xmlns:r="${SCHEMAS}officeDocument/2006/relationships" xmlns:p="${SCHEMAS}presentationml/2006/main"`;

export type Place = [left: number, top: number, width: number, height: number];

export const emu = (points: number) => Math.round(points * EMU_PER_POINT);

export const offsetAndSize = ([left, top, width, height]: Place, off = 'off', ext = 'ext') =>
  `<a:${off} x="${emu(left)}" y="${emu(top)}"/><a:${ext} cx="${emu(width)}" cy="${emu(height)}"/>`;

export const at = (place: Place, preset = 'rect', turn = '') =>
  `<a:xfrm ${turn}>${offsetAndSize(place)}</a:xfrm><a:prstGeom prst="${preset}"><a:avLst/></a:prstGeom>`;

export const solid = (color: string) => `<a:solidFill><a:schemeClr val="${color}"/></a:solidFill>`;

export const run = (text: string, attributes = '', inside = '') =>
  `<a:r><a:rPr lang="en-GB" ${attributes}>${inside}</a:rPr><a:t>${escapeXml(text)}</a:t></a:r>`;

export const paragraph = (runs: string, attributes = '', inside = '') =>
  `<a:p><a:pPr ${attributes}>${inside}</a:pPr>${runs}</a:p>`;

export interface Shape {
  name?: string;
  /** The attributes of its `ph`. */
  role?: string;
  look?: string;
  style?: string;
  settings?: string;
  levels?: string;
  text?: string;
}

export const shape = ({
  name = 'Shape',
  role,
  look = '',
  style = '',
  settings = '<a:bodyPr/>',
  levels = '',
  text = '<a:p/>',
}: Shape) =>
  `<p:sp><p:nvSpPr><p:cNvPr id="" name="${name}"/><p:cNvSpPr/><p:nvPr>${role ? `<p:ph ${role}/>` : ''}</p:nvPr></p:nvSpPr>` +
  `<p:spPr>${look}</p:spPr>${style}<p:txBody>${settings}<a:lstStyle>${levels}</a:lstStyle>${text}</p:txBody></p:sp>`;

export const graphicFrame = (kind: string, place: Place, content: string) =>
  `<p:graphicFrame><p:nvGraphicFramePr><p:cNvPr id="" name="${kind}"/><p:cNvGraphicFramePr/><p:nvPr/></p:nvGraphicFramePr>` +
  `<p:xfrm>${offsetAndSize(place)}</p:xfrm><a:graphic><a:graphicData uri="${SCHEMAS}drawingml/2006/${kind}">` +
  `${content}</a:graphicData></a:graphic></p:graphicFrame>`;

export const cell = (text: string, attributes = '', properties = '<a:tcPr anchor="ctr"/>') =>
  `<a:tc ${attributes}><a:txBody><a:bodyPr/><a:lstStyle/>${text}</a:txBody>${properties}</a:tc>`;

/** In Medium Style 2, which the file only names. */
export const table = (widths: number[], rowHeight: number, rows: string[][]) =>
  '<a:tbl><a:tblPr firstRow="1" bandRow="1"><a:tableStyleId>{5C22544A-7EE6-4342-B048-85BDC9FD1C3A}</a:tableStyleId></a:tblPr>' +
  `<a:tblGrid>${widths.map((width) => `<a:gridCol w="${emu(width)}"/>`).join('')}</a:tblGrid>` +
  `${rows.map((cells) => `<a:tr h="${emu(rowHeight)}">${cells.join('')}</a:tr>`).join('')}</a:tbl>`;

export const SLIDE_NUMBER = paragraph(
  '<a:fld id="{5D0E7A51-3C1B-4F60-9A52-7B1E0C4D2F18}" type="slidenum"><a:rPr lang="en-GB"/><a:t>‹#›</a:t></a:fld>',
);

/** A `cSld`. It numbers the objects. */
export function content(objects: string[], background = '', name = '') {
  let id = 1;
  const numbered = objects.join('').replace(/ id=""/g, () => ` id="${++id}"`);
  const ground = background && `<p:bg><p:bgPr>${background}<a:effectLst/></p:bgPr></p:bg>`;
  return (
    `<p:cSld name="${name}">${ground}<p:spTree><p:nvGrpSpPr><p:cNvPr id="1" name=""/><p:cNvGrpSpPr/><p:nvPr/></p:nvGrpSpPr>` +
    `<p:grpSpPr/>${numbered}</p:spTree></p:cSld>`
  );
}

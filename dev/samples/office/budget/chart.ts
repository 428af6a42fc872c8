const OFFICE = 'http://schemas.openxmlformats.org';
const DRAWING = `xmlns:a="${OFFICE}/drawingml/2006/main"`;
const CHART = `${OFFICE}/drawingml/2006/chart`;
const RELATIONSHIPS = `xmlns:r="${OFFICE}/officeDocument/2006/relationships"`;

export interface Series {
  name: string;
  /** In the Budget sheet, from 1. */
  row: number;
  values: number[];
  color: string;
}

const solid = (hex: string) => `<a:solidFill><a:srgbClr val="${hex}"/></a:solidFill>`;
const FAINT_LINE = `<c:spPr><a:ln w="9525">${solid('DDE3E8')}</a:ln></c:spPr>`;

function reference(kind: 'str' | 'num', cells: string, values: (string | number)[]) {
  const points = values.map((value, at) => `<c:pt idx="${at}"><c:v>${value}</c:v></c:pt>`);
  return (
    `<c:${kind}Ref><c:f>Budget!${cells}</c:f><c:${kind}Cache><c:ptCount val="${values.length}"/>` +
    `${points.join('')}</c:${kind}Cache></c:${kind}Ref>`
  );
}

const axis = (tag: string, id: number, side: string, middle: string, end: string) =>
  `<c:${tag}><c:axId val="${id}"/><c:scaling><c:orientation val="minMax"/></c:scaling>` +
  `<c:delete val="0"/><c:axPos val="${side}"/>${middle}<c:majorTickMark val="none"/>` +
  `<c:minorTickMark val="none"/><c:tickLblPos val="nextTo"/>${FAINT_LINE}` +
  `<c:crossAx val="${3 - id}"/><c:crosses val="autoZero"/>${end}</c:${tag}>`;

export function chartOf(title: string, months: string[], all: Series[]): string {
  const series = all.map(
    ({ name, row, values, color }, at) =>
      `<c:ser><c:idx val="${at}"/><c:order val="${at}"/>` +
      `<c:tx>${reference('str', `$A$${row}`, [name])}</c:tx>` +
      `<c:spPr>${solid(color)}</c:spPr><c:invertIfNegative val="0"/>` +
      `<c:cat>${reference('str', '$B$3:$M$3', months)}</c:cat>` +
      `<c:val>${reference('num', `$B$${row}:$M$${row}`, values)}</c:val></c:ser>`,
  );
  const valueMarks = `<c:majorGridlines>${FAINT_LINE}</c:majorGridlines><c:numFmt formatCode="#,##0" sourceLinked="0"/>`;
  return (
    `<c:chartSpace xmlns:c="${CHART}" ${DRAWING}><c:roundedCorners val="0"/><c:chart>` +
    `<c:title><c:tx><c:rich><a:bodyPr/><a:p><a:r><a:rPr sz="1200" b="1">${solid('1F2933')}</a:rPr>` +
    `<a:t>${title}</a:t></a:r></a:p></c:rich></c:tx><c:overlay val="0"/></c:title>` +
    '<c:autoTitleDeleted val="0"/><c:plotArea><c:layout/><c:barChart><c:barDir val="col"/>' +
    `<c:grouping val="clustered"/><c:varyColors val="0"/>${series.join('')}` +
    '<c:gapWidth val="70"/><c:axId val="1"/><c:axId val="2"/></c:barChart>' +
    axis('catAx', 1, 'b', '', '') +
    axis('valAx', 2, 'l', valueMarks, '<c:crossBetween val="between"/>') +
    '</c:plotArea><c:legend><c:legendPos val="b"/><c:overlay val="0"/></c:legend>' +
    `<c:plotVisOnly val="1"/></c:chart><c:spPr>${solid('FFFFFF')}<a:ln>${solid('DDE3E8')}</a:ln></c:spPr>` +
    `<c:txPr><a:bodyPr/><a:p><a:pPr><a:defRPr sz="900">${solid('5F6B76')}<a:latin typeface="Calibri"/>` +
    '</a:defRPr></a:pPr></a:p></c:txPr></c:chartSpace>'
  );
}

const corner = (tag: string, column: number, row: number) =>
  `<xdr:${tag}><xdr:col>${column}</xdr:col><xdr:colOff>0</xdr:colOff>` +
  `<xdr:row>${row}</xdr:row><xdr:rowOff>0</xdr:rowOff></xdr:${tag}>`;

export const CHART_FRAME =
  `<xdr:wsDr xmlns:xdr="${OFFICE}/drawingml/2006/spreadsheetDrawing" ${DRAWING}><xdr:twoCellAnchor>` +
  `${corner('from', 0, 14)}${corner('to', 4, 26)}<xdr:graphicFrame macro=""><xdr:nvGraphicFramePr>` +
  '<xdr:cNvPr id="2" name="Income and costs"/><xdr:cNvGraphicFramePr/></xdr:nvGraphicFramePr>' +
  '<xdr:xfrm><a:off x="0" y="0"/><a:ext cx="0" cy="0"/></xdr:xfrm>' +
  `<a:graphic><a:graphicData uri="${CHART}"><c:chart xmlns:c="${CHART}" ${RELATIONSHIPS} r:id="rId1"/>` +
  '</a:graphicData></a:graphic></xdr:graphicFrame><xdr:clientData/></xdr:twoCellAnchor></xdr:wsDr>';

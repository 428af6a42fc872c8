import { NAMESPACES, solid } from './markup';

const MONTHS = ['May', 'June', 'July', 'August', 'September'];
const SERIES: [name: string, color: string, values: number[]][] = [
  ['Last season', 'accent2', [8200, 11400, 16800, 18100, 9300]],
  ['This season', 'accent1', [9100, 13600, 19900, 21700, 11000]],
];

const cached = (kind: 'str' | 'num', cells: string, values: (string | number)[]) =>
  `<c:${kind}Ref><c:f>Sheet1!${cells}</c:f><c:${kind}Cache><c:ptCount val="${values.length}"/>` +
  values.map((value, index) => `<c:pt idx="${index}"><c:v>${value}</c:v></c:pt>`).join('') +
  `</c:${kind}Cache></c:${kind}Ref>`;

const BARS = SERIES.map(([name, color, values], index) => {
  const column = `$${'BC'[index]}`;
  return (
    `<c:ser><c:idx val="${index}"/><c:order val="${index}"/><c:tx>${cached('str', `${column}$1`, [name])}</c:tx>` +
    `<c:spPr>${solid(color)}</c:spPr><c:cat>${cached('str', '$A$2:$A$6', MONTHS)}</c:cat>` +
    `<c:val>${cached('num', `${column}$2:${column}$6`, values)}</c:val></c:ser>`
  );
});

const RULE =
  '<c:spPr><a:ln w="9525"><a:solidFill><a:srgbClr val="D5DEDF"/></a:solidFill></a:ln></c:spPr>';

const axis = (kind: string, id: number, side: string, before: string, line: string, after = '') =>
  `<c:${kind}><c:axId val="${id}"/><c:scaling><c:orientation val="minMax"/></c:scaling><c:delete val="0"/><c:axPos val="${side}"/>` +
  `${before}<c:majorTickMark val="none"/><c:minorTickMark val="none"/><c:tickLblPos val="nextTo"/>${line}` +
  `<c:crossAx val="${3 - id}"/><c:crosses val="autoZero"/>${after}</c:${kind}>`;

export const CHART =
  `<c:chartSpace ${NAMESPACES}><c:roundedCorners val="0"/><c:chart><c:autoTitleDeleted val="1"/><c:plotArea><c:layout/>` +
  `<c:barChart><c:barDir val="col"/><c:grouping val="clustered"/><c:varyColors val="0"/>${BARS.join('')}` +
  '<c:gapWidth val="90"/><c:overlap val="-8"/><c:axId val="1"/><c:axId val="2"/></c:barChart>' +
  axis('catAx', 1, 'b', '', RULE) +
  axis(
    'valAx',
    2,
    'l',
    `<c:majorGridlines>${RULE}</c:majorGridlines><c:numFmt formatCode="#,##0" sourceLinked="0"/>`,
    '<c:spPr><a:ln><a:noFill/></a:ln></c:spPr>',
    '<c:crossBetween val="between"/>',
  ) +
  '</c:plotArea><c:legend><c:legendPos val="b"/><c:overlay val="0"/></c:legend><c:plotVisOnly val="1"/></c:chart>' +
  '<c:txPr><a:bodyPr/><a:lstStyle/><a:p><a:pPr><a:defRPr sz="1600"/></a:pPr></a:p></c:txPr></c:chartSpace>';

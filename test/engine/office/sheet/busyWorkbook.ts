import { NAMESPACES, type TestPart, workbookFile } from '../../../support/workbookFiles';

const part = (kind: string, name: string, xml: string, related?: TestPart[]) => ({
  kind,
  name,
  xml,
  related,
});
const corner = (tag: string, column: number, row: number) =>
  `<${tag}><col>${column}</col><colOff>0</colOff><row>${row}</row><rowOff>0</rowOff></${tag}>`;
const points = [2, 3, 4].map((value, idx) => `<pt idx="${idx}"><v>${value}</v></pt>`).join('');

const TABLE = part(
  'table',
  'table',
  '<table id="1" displayName="Sales" ref="A1:C4"><autoFilter ref="A1:C4"><filterColumn colId="2"/></autoFilter>' +
    '<tableColumns count="3"><tableColumn id="1" name="Item"/><tableColumn id="2" name="Count"/><tableColumn id="3" name="Twice">' +
    '<calculatedColumnFormula>B2*2</calculatedColumnFormula></tableColumn></tableColumns></table>',
);
const CHART = part(
  'chart',
  'chart',
  `<chartSpace><val><numRef><f>Data!$B$2:$B$4</f><numCache><ptCount val="3"/>${points}</numCache></numRef></val></chartSpace>`,
);
const DRAWING = part(
  'drawing',
  'drawing',
  `<wsDr><twoCellAnchor>${corner('from', 4, 7)}${corner('to', 8, 12)}</twoCellAnchor></wsDr>`,
  [CHART],
);
const NOTE = part(
  'comments',
  'comments',
  '<comments><commentList><comment ref="B4"/></commentList></comments>',
);
const NOTE_BOX = part(
  'vmlDrawing',
  'boxes',
  '<xml><v:shape id="a"><x:Anchor>2, 15, 2, 10, 4, 15, 6, 4</x:Anchor><x:Row>3</x:Row><x:Column>1</x:Column></v:shape></xml>',
);
const CACHE = part(
  'pivotCacheDefinition',
  'cache',
  '<pivotCacheDefinition><cacheSource><worksheetSource ref="A1:C4" sheet="Data"/></cacheSource></pivotCacheDefinition>',
);
const PIVOT = part(
  'pivotTable',
  'pivot',
  '<pivotTableDefinition><location ref="A1:B2"/></pivotTableDefinition>',
  [CACHE],
);

/** One of everything that names a cell of its first sheet. */
export const BUSY_WORKBOOK = workbookFile({
  sheets: {
    Data: {
      before: '<dimension ref="A1:C6"/><cols><col min="2" max="2" width="20"/></cols>',
      rows: [
        ['Item', 'Count', 'Twice'],
        ['tea', 2, ['B2*2', 4]],
        ['jam', 3, ['B3*2', 6]],
        ['Tea', 4, ['B4*2', 8]],
        [],
        ['Note'],
      ],
      after:
        '<mergeCells count="1"><mergeCell ref="A6:B6"/></mergeCells>' +
        '<conditionalFormatting sqref="B3:B4"><cfRule type="expression"><formula>B3&gt;B2</formula></cfRule></conditionalFormatting>' +
        '<dataValidations count="1"><dataValidation sqref="B4"><formula1>$A$2:$A$4</formula1></dataValidation></dataValidations>' +
        '<hyperlinks><hyperlink ref="A6" location="Data!B4"/></hyperlinks>' +
        '<rowBreaks count="1" manualBreakCount="1"><brk id="5" man="1"/></rowBreaks><drawing r:id="rId2"/>' +
        '<tableParts count="1"><tablePart r:id="rId1"/></tableParts><extLst><ext uri="lines"><x14:sparklineGroups><x14:sparklineGroup>' +
        '<x14:sparklines><x14:sparkline><xm:f>Data!B4:C4</xm:f><xm:sqref>D4</xm:sqref></x14:sparkline></x14:sparklines>' +
        '</x14:sparklineGroup></x14:sparklineGroups></ext><ext uri="unknown"><odd kept="007"/></ext></extLst>',
      related: [TABLE, DRAWING, NOTE, NOTE_BOX],
    },
    Totals: {
      rows: [
        [['SUM(Data!B2:B4)', 9]],
        [['IF(A1>10,1,0)', 0]],
        [['SUMIF(Data!A:A,"tea",Data!B:B)', 6]],
        [['VLOOKUP("TEA",Data!A2:C4,3,FALSE)', 4]],
        [['SUM(Sales[Count])+SUM(Counts)', 18]],
        [['Data!B4', 4]],
      ],
      after:
        '<extLst><ext><x14:dataValidations count="1"><x14:dataValidation type="list"><x14:formula1><xm:f>Data!$A$2:$A$4</xm:f></x14:formula1>' +
        '<xm:sqref>C9</xm:sqref></x14:dataValidation></x14:dataValidations></ext></extLst>',
    },
    Pivot: {
      rows: [
        ['Item', 'Sum'],
        ['All', 9, ['B2+1', 10]],
      ],
      related: [PIVOT],
    },
  },
  after:
    '<definedNames><definedName name="Counts">Data!$B$2:$B$4</definedName>' +
    '<definedName name="_xlnm.Print_Area" localSheetId="0">Data!$A$1:$C$6</definedName></definedNames>',
  related: [
    part('calcChain', 'calcChain', `<calcChain ${NAMESPACES}><c r="C2" i="1"/></calcChain>`),
  ],
});

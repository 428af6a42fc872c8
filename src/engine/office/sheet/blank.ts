import type { NewPart } from '../package/newPackage';

export const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export const contentTypeOf = (kind: string) =>
  `application/vnd.openxmlformats-officedocument.spreadsheetml.${kind}+xml`;

export const BLANK_STYLES: NewPart = {
  name: 'xl/styles.xml',
  contentType: contentTypeOf('styles'),
  content:
    `<styleSheet xmlns="${MAIN_NAMESPACE}">` +
    '<fonts count="1"><font><sz val="11"/><name val="Calibri"/><family val="2"/></font></fonts>' +
    // Excel takes the first two fills to be these, whatever the file says.
    '<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>' +
    '<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>' +
    '<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>' +
    '<cellXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/></cellXfs>' +
    '<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>' +
    '</styleSheet>',
};

const BLANK_SHEET: NewPart = {
  name: 'xl/worksheets/sheet1.xml',
  contentType: contentTypeOf('worksheet'),
  content:
    `<worksheet xmlns="${MAIN_NAMESPACE}"><dimension ref="A1"/>` +
    '<sheetViews><sheetView tabSelected="1" workbookViewId="0"/></sheetViews>' +
    '<sheetFormatPr defaultRowHeight="15"/><sheetData/>' +
    '<pageMargins left="0.7" right="0.7" top="0.75" bottom="0.75" header="0.3" footer="0.3"/>' +
    '</worksheet>',
};

export const BLANK_WORKBOOK: NewPart[] = [
  {
    name: 'xl/workbook.xml',
    contentType: contentTypeOf('sheet.main'),
    content:
      `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIPS}">` +
      '<bookViews><workbookView/></bookViews>' +
      '<sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets></workbook>',
    related: [
      ['worksheet', BLANK_SHEET.name],
      ['styles', BLANK_STYLES.name],
    ],
  },
  BLANK_SHEET,
  BLANK_STYLES,
];

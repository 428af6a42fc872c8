import { strToU8, zipSync } from 'fflate';

import { columnName } from '@/domain/cellNames';

const MAIN = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATED = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const PACKAGE = 'http://schemas.openxmlformats.org/package/2006';
export const NAMESPACES = `xmlns="${MAIN}" xmlns:r="${RELATED}"`;

/** A formula is given with its stored result: `['A1*2', 4]`. */
export type TestCell = number | string | null | [formula: string, result?: number];

export interface TestPart {
  kind: string;
  name: string;
  xml: string;
  /** They get the ids rId1, rId2 and so on. */
  related?: TestPart[];
}

export interface TestSheet {
  /** Its cells, or the XML of its rows. */
  rows: TestCell[][] | string;
  before?: string;
  after?: string;
  related?: TestPart[];
}

export interface TestWorkbook {
  sheets: Record<string, TestSheet>;
  /** Style 1 has the first of them, and so on. */
  formats?: string[];
  strings?: string;
  before?: string;
  after?: string;
  related?: TestPart[];
}

const escape = (text: string) =>
  text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/"/g, '&quot;');

function cellXml(cell: TestCell, name: string): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return `<c r="${name}"><v>${cell}</v></c>`;
  if (typeof cell === 'string')
    return `<c r="${name}" t="inlineStr"><is><t>${escape(cell)}</t></is></c>`;
  return `<c r="${name}"><f>${escape(cell[0])}</f>${cell.length > 1 ? `<v>${cell[1]}</v>` : ''}</c>`;
}

const rowXml = (cells: TestCell[], row: number) =>
  `<row r="${row + 1}">${cells.map((cell, at) => cellXml(cell, columnName(at) + (row + 1))).join('')}</row>`;

const stylesXml = (formats: string[]) =>
  `<styleSheet ${NAMESPACES}><numFmts count="${formats.length}">` +
  formats
    .map((code, at) => `<numFmt numFmtId="${164 + at}" formatCode="${escape(code)}"/>`)
    .join('') +
  `</numFmts><cellXfs count="${formats.length + 1}"><xf numFmtId="0"/>` +
  `${formats.map((_, at) => `<xf numFmtId="${164 + at}"/>`).join('')}</cellXfs></styleSheet>`;

/** Each part lies at `xl/NAME.xml`, and a sheet's name is `sheet1`, `sheet2` and so on. */
export function workbookFile(book: TestWorkbook, change = (xml: string) => xml): Uint8Array {
  const { formats, strings, before = '', after = '', related = [] } = book;
  const parts: Record<string, Uint8Array> = {};
  const relate = (name: string, all: TestPart[]) => {
    const links = all.map(
      (one, at) =>
        `<Relationship Id="rId${at + 1}" Type="${RELATED}/${one.kind}" Target="/xl/${one.name}.xml"/>`,
    );
    parts[name] = strToU8(
      `<Relationships xmlns="${PACKAGE}/relationships">${links.join('')}</Relationships>`,
    );
    for (const one of all) {
      parts[`xl/${one.name}.xml`] = strToU8(change(one.xml));
      if (one.related) relate(`xl/_rels/${one.name}.xml.rels`, one.related);
    }
  };
  const sheets = Object.values(book.sheets).map(({ rows, ...sheet }, at): TestPart => {
    const data = typeof rows === 'string' ? rows : rows.map(rowXml).join('');
    const xml = `<worksheet ${NAMESPACES}>${sheet.before ?? ''}<sheetData>${data}</sheetData>${sheet.after ?? ''}</worksheet>`;
    return { kind: 'worksheet', name: `sheet${at + 1}`, xml, related: sheet.related };
  });
  const others = [...related];
  if (formats) others.push({ kind: 'styles', name: 'styles', xml: stylesXml(formats) });
  if (strings)
    others.push({
      kind: 'sharedStrings',
      name: 'strings',
      xml: `<sst ${NAMESPACES}>${strings}</sst>`,
    });
  const tabs = Object.keys(book.sheets).map(
    (name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="rId${at + 1}"/>`,
  );
  const xml = `<workbook ${NAMESPACES}>${before}<sheets>${tabs.join('')}</sheets>${after}</workbook>`;
  parts['[Content_Types].xml'] = strToU8(
    `<Types xmlns="${PACKAGE}/content-types"><Default Extension="xml" ContentType="application/xml"/>` +
      '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
      '<Override PartName="/xl/workbook.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml"/></Types>',
  );
  relate('_rels/.rels', [
    { kind: 'officeDocument', name: 'workbook', xml, related: [...sheets, ...others] },
  ]);
  return zipSync(parts, { level: 1 });
}

export const oneSheet = (rows: TestSheet['rows'], more: Partial<TestWorkbook> = {}) =>
  workbookFile({ sheets: { Data: { rows } }, ...more });

import { parseRange } from '@/domain/cellNames';
import type { Drawn, DrawnPage, Matrix } from '@/domain/drawing';
import type { EnginePorts } from '@/domain/ports';
import { areaOf } from '@/domain/sheetLook';
import { drawWorkbook } from '@/engine/convert/sheet/workbookToPdf';
import { compose, IDENTITY, transformPoint } from '@/engine/drawing/matrix';
import { transformPath } from '@/engine/drawing/paths';
import { editWorkbook } from '@/engine/office/sheet/editWorkbook';
import { prepareDresser } from '@/engine/office/sheet/look/draw/dress';
import { readSheetLook } from '@/engine/office/sheet/look/sheetLook';
import { createSheetViewer } from '@/engine/office/sheet/look/sheetViewer';
import { readWorkbookLook } from '@/engine/office/sheet/look/workbookLook';
import { createTypesetter } from '@/engine/typeset/typesetter';
import { createTask } from '@/utils/task';

import { workbookFile, type WorkbookSource } from '../../dev/samples/office/workbookFile';
import { readFace } from '../../dev/standins/node/fonts';
import { createMemoryFiles } from './memoryFiles';

/** A string that starts with `<` is the cell's own markup. */
type Written = string | number | null;
export type Cells = Record<string, Written | [value: Written, style: number]>;

const FONTS = { read: readFace } as EnginePorts['fonts'];

/** Give the cells in reading order. `rows` holds attributes, by the row's number. */
export function cellsOf(cells: Cells, rows: Record<number, string> = {}) {
  const byRow: string[] = [];
  for (const [name, given] of Object.entries(cells)) {
    const [value, style = 0] = Array.isArray(given) ? given : [given];
    let content = typeof value === 'number' ? `<v>${value}</v>` : (value ?? '');
    if (content && content[0] !== '<') content = `<is><t>${content}</t></is>`;
    const type = content.startsWith('<is>') ? ' t="inlineStr"' : '';
    const row = parseRange(name)!.top + 1;
    byRow[row] = `${byRow[row] ?? ''}<c r="${name}" s="${style}"${type}>${content}</c>`;
  }
  return `<sheetData>${Object.entries(byRow)
    .map(([row, inner]) => `<row r="${row}" ${rows[Number(row)] ?? ''}>${inner}</row>`)
    .join('')}</sheetData>`;
}

export const downA = (...values: Written[]): Cells =>
  Object.fromEntries(values.map((value, at) => [`A${at + 1}`, value]));

type Style = Partial<Record<'font' | 'fill' | 'border' | 'format' | 'align', string>>;

/** They are styles 1, 2 and so on. */
export function stylesOf(...given: Style[]) {
  const all = [{}, ...given];
  const list = (tag: string, write: (style: Style, at: number) => string) =>
    `<${tag}>${all.map(write).join('')}</${tag}>`;
  return (
    list(
      'numFmts',
      ({ format = 'General' }, at) => `<numFmt numFmtId="${200 + at}" formatCode='${format}'/>`,
    ) +
    list('fonts', ({ font = '' }) => `<font><sz val="11"/><name val="Calibri"/>${font}</font>`) +
    list(
      'fills',
      ({ fill }) =>
        `<fill>${fill ? `<patternFill patternType="solid"><fgColor ${fill}/></patternFill>` : ''}</fill>`,
    ) +
    list('borders', ({ border = '' }) => `<border>${border}</border>`) +
    list(
      'cellXfs',
      ({ align = '' }, at) =>
        `<xf numFmtId="${200 + at}" fontId="${at}" fillId="${at}" borderId="${at}"><alignment ${align}/></xf>`,
    )
  );
}

/** Texts and paths, as they lie on the page. */
function flat(items: readonly Drawn[], matrix: Matrix = IDENTITY): Drawn[] {
  return items.flatMap((item): Drawn[] => {
    if (item.kind === 'group') return flat(item.items, compose(item.matrix ?? IDENTITY, matrix));
    if (item.kind === 'path') return [{ ...item, path: transformPath(item.path, matrix) }];
    if (item.kind !== 'text') return [item];
    const [xPt, yPt] = transformPoint(matrix, item.xPt, item.yPt);
    const sizePt = item.lettering.sizePt * Math.hypot(matrix[0], matrix[1]);
    return [
      {
        ...item,
        xPt,
        yPt,
        widthPt: item.widthPt * matrix[0],
        lettering: { ...item.lettering, sizePt },
      },
    ];
  });
}

function seen(items: readonly Drawn[]) {
  const all = flat(items);
  const texts = all.filter((item) => item.kind === 'text');
  return {
    texts,
    paths: all.filter((item) => item.kind === 'path'),
    words: texts.map(({ text }) => text.trim()).filter(Boolean),
    find: (wanted: string) => texts.find(({ text }) => text.trim() === wanted)!,
  };
}

/** A workbook, or the content of its only sheet. */
export async function openSheets(source: WorkbookSource | string, styles?: string) {
  const files = createMemoryFiles();
  const task = createTask();
  const whole =
    typeof source === 'string' ? { sheets: [{ name: 'Sales', content: source }], styles } : source;
  await files.write('data/book', await workbookFile(whole));
  const { workbook, ...file } = await editWorkbook(files, 'data/book', task);
  const viewSheet = createSheetViewer({ fonts: FONTS }, workbook);
  const typesetter = createTypesetter(FONTS);
  const readLook = () => readWorkbookLook(workbook, typesetter, task);

  return {
    notes: typesetter.notes.list,
    view: (sheet = 0) => viewSheet(sheet, task),
    async type(name: string, text: string) {
      const { top: row, left: column } = parseRange(name)!;
      await workbook.readSheet(0, task);
      await (
        await file.prepare(file.readTyped({ sheet: 0, row, column }, text, 2027), task)
      )?.apply(task);
    },
    async draw(name: string, sheet = 0) {
      const view = await viewSheet(sheet, task);
      return seen(await view.draw(areaOf(view, parseRange(name)!), task));
    },
    /** The cells of one column, with what tables and rules add to them. */
    async dress(name: string) {
      const range = parseRange(name)!;
      const look = await readSheetLook(await readLook(), 0, task);
      const dress = await prepareDresser(look, range, task);
      return look.rows.shownIn(range.top, range.bottom).map((row) => dress(row, range.left));
    },
    async print(fitsWidth = false) {
      const pages: DrawnPage[] = [];
      await drawWorkbook(
        await readLook(),
        { name: 'Book', fitsWidth },
        async (page) => void pages.push(page),
        task,
      );
      return pages.map((page) => ({ ...page, ...seen(page.items) }));
    },
  };
}

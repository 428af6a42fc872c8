import { zipSync } from 'fflate';

import { newPackage, type NewPart } from '@/engine/office/package/newPackage';
import { createTask } from '@/utils/task';

export interface SheetSource {
  name: string;
  /** What stands inside its root element. */
  content: string;
  kind?: 'worksheet' | 'chartsheet';
  isHidden?: boolean;
  /** Kinds and names of parts, as for `partOf`. */
  related?: [string, string][];
}

export interface WorkbookSource {
  sheets: SheetSource[];
  styles?: string;
  definedNames?: string;
  is1904?: boolean;
  parts?: NewPart[];
}

const NAMESPACES =
  'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main" ' +
  'xmlns:r="http://schemas.openxmlformats.org/officeDocument/2006/relationships"';
// A ZIP holds the time of writing, which would make every run's file differ.
const WRITTEN_AT = new Date(2026, 7, 24, 9);

/** Names count from `xl/`, and have no ending. */
export const partOf = (
  name: string,
  type: string,
  content: string,
  related: [string, string][] = [],
): NewPart => ({
  name: `xl/${name}.xml`,
  contentType: `application/vnd.openxmlformats-officedocument.${type}+xml`,
  content,
  related: related.map(([kind, target]) => [kind, `xl/${target}.xml`]),
});

const rootOf = (tag: string, content: string) => `<${tag} ${NAMESPACES}>${content}</${tag}>`;

export async function workbookFile({
  sheets,
  styles = '',
  definedNames,
  is1904,
  parts = [],
}: WorkbookSource) {
  const placed = sheets.map(({ kind = 'worksheet', ...sheet }, at) => ({
    ...sheet,
    kind,
    id: at + 1,
    part: `${kind}s/sheet${at + 1}`,
  }));
  const tabs = placed.map(
    ({ name, id, isHidden }) =>
      `<sheet name="${name}" sheetId="${id}"${isHidden ? ' state="hidden"' : ''} r:id="rId${id}"/>`,
  );
  const workbook =
    (is1904 ? '<workbookPr date1904="1"/>' : '') +
    `<bookViews><workbookView/></bookViews><sheets>${tabs.join('')}</sheets>` +
    (definedNames ? `<definedNames>${definedNames}</definedNames>` : '');
  const task = createTask();
  const all = await newPackage(
    [
      partOf('workbook', 'spreadsheetml.sheet.main', rootOf('workbook', workbook), [
        ...placed.map(({ kind, part }): [string, string] => [kind, part]),
        ['styles', 'styles'],
      ]),
      ...placed.map(({ part, kind, content, related }) =>
        partOf(part, `spreadsheetml.${kind}`, rootOf(kind, content), related),
      ),
      partOf('styles', 'spreadsheetml.styles', rootOf('styleSheet', styles)),
      ...parts,
    ],
    task,
  );
  const files: Record<string, Uint8Array> = {};
  for (const name of all.names()) files[name] = await all.readBytes(name, task);
  return zipSync(files, { mtime: WRITTEN_AT });
}

import type { Step } from '@/domain/office';
import type { OpenWordDocument, WordEdit } from '@/domain/word';
import { openWordDocument } from '@/engine/office/word/edit/openWordDocument';
import { createTask } from '@/utils/task';

import { readFace } from '../../dev/standins/node/fonts';
import { createMemoryFiles } from './memoryFiles';
import { zipOf } from './officeFiles';
import { partText } from './officePackages';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATED = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml';
const NAMESPACES =
  `xmlns:w="${SCHEMAS}/wordprocessingml/2006/main" xmlns:r="${RELATED}" ` +
  'xmlns:w14="http://schemas.microsoft.com/office/word/2010/wordml"';

const within = (tag: string, xml: string) => xml && `<w:${tag}>${xml}</w:${tag}>`;

export const run = (text: string, properties = '') =>
  `<w:r>${within('rPr', properties)}<w:t xml:space="preserve">${text}</w:t></w:r>`;

/** Content without tags is one plain run. */
export const p = (content: string, properties = '') =>
  within('p', within('pPr', properties) + (/^[^<]/.test(content) ? run(content) : content)) ||
  '<w:p/>';

export const table = (...rows: string[][]) =>
  within(
    'tbl',
    rows.map((row) => within('tr', row.map((cell) => within('tc', cell)).join(''))).join(''),
  );

export const fieldMark = (type: string, data = '') =>
  `<w:r><w:fldChar w:fldCharType="${type}"${data ? `><w:ffData>${data}</w:ffData></w:fldChar>` : '/>'}</w:r>`;

export const fieldStart = (code: string, data = '') =>
  `${fieldMark('begin', data)}<w:r><w:instrText>${code}</w:instrText></w:r>${fieldMark('separate')}`;

export const field = (code: string, result: string) =>
  fieldStart(code) + run(result) + fieldMark('end');

export const control = (properties: string, content: string) =>
  `<w:sdt><w:sdtPr>${properties}</w:sdtPr><w:sdtContent>${content}</w:sdtContent></w:sdt>`;

export const reference = (kind: string, id: number) =>
  `<w:r><w:${kind}Reference w:id="${id}"/></w:r>`;

/** These two use the relationships that every document here has. */
export const link = (text: string) => `<w:hyperlink r:id="link">${run(text)}</w:hyperlink>`;
export const PICTURE =
  '<w:r><w:drawing><inline><pic><blip r:embed="photo"/></pic></inline></w:drawing></w:r>';

/** `parts` gives the content of the styles, footnotes and so on, by their root's tag. */
export function wordFile(body: string, parts: Record<string, string> = {}): Uint8Array {
  const relation = (id: string, kind: string, target: string, more = '') =>
    `<Relationship Id="${id}" Type="${RELATED}/${kind}" Target="${target}"${more}/>`;
  const relations = (...all: string[]) =>
    `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${all.join('')}</Relationships>`;
  const all = { document: `<w:body>${body}<w:sectPr/></w:body>`, ...parts };
  const listings = Object.keys(all).map(
    (kind) =>
      `<Override PartName="/word/${kind}.xml" ContentType="${TYPE}.${kind.replace('document', '$&.main')}+xml"/>`,
  );
  return zipOf(
    {
      '[Content_Types].xml':
        `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="png" ContentType="image/png"/>` +
        `<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>${listings.join('')}</Types>`,
      '_rels/.rels': relations(relation('main', 'officeDocument', 'word/document.xml')),
      'word/_rels/document.xml.rels': relations(
        relation('link', 'hyperlink', 'mailto:old@example.org', ' TargetMode="External"'),
        relation('photo', 'image', 'photo.png'),
        ...Object.keys(parts).map((kind) => relation(kind, kind, `${kind}.xml`)),
      ),
      'word/photo.png': 'pixels',
      ...Object.fromEntries(
        Object.entries(all).map(([kind, xml]) => [
          `word/${kind}.xml`,
          `<w:${kind} ${NAMESPACES}>${xml}</w:${kind}>`,
        ]),
      ),
    },
    0,
  );
}

export const shownParagraphs = (file: OpenWordDocument) =>
  Array.from({ length: file.paragraphCount() }, (_, index) => file.paragraph(file.keyAt(index)!));

export async function openWord(original: Uint8Array) {
  const task = createTask({ waitForTurn: async () => {} });
  const files = createMemoryFiles(new Map([['data/in', original]]));
  const file = await openWordDocument({ files, fonts: { read: readFace } }, 'data/in', task);
  const steps: Step[] = [];

  async function edit(one: WordEdit) {
    const step = await file.prepare(JSON.parse(JSON.stringify(one)), task);
    await step?.apply(task);
    return step !== null && steps.push(step) > 0;
  }
  const save = () => file.write('data/out', task).then(() => files.read('data/out'));

  return {
    original,
    file,
    task,
    steps,
    edit,
    save,
    type: (paragraph: number, start: number, end: number, text: string) =>
      edit({ kind: 'type', paragraph, start, end, text }),
    body: async () =>
      /<w:body>([^]*)<w:sectPr\/>/.exec(partText(await save(), 'word/document.xml'))![1],
    shown: () => shownParagraphs(file),
    texts: () => shownParagraphs(file).map(({ spans }) => spans.map(({ text }) => text).join('')),
  };
}

export const openBody = (body: string, parts?: Record<string, string>) =>
  openWord(wordFile(body, parts));

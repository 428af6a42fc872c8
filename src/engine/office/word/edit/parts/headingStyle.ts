import { writeXml } from '../../../xml/syntax';
import type { Style } from '../../styles';
import type { Draft } from '../draft';
import { w } from '../markup';
import { addDefinitions, styleNamed } from './definitions';

// Above the body text's size: Word's 16, 13 and 12 points beside its usual 11.
const EXTRA_SIZES_PT = [5, 2, 1];

/** 0 for any other style. */
export const headingLevelOf = (style: Style | undefined) =>
  Number(/^heading ([1-9])$/i.exec(style?.name ?? '')?.[1] ?? 0);

export function headingStyleXml(id: string, level: number, bodyId: string, bodySizePt: number) {
  const halfPoints = Math.round(2 * (bodySizePt + (EXTRA_SIZES_PT[level - 1] ?? 0)));
  const style = w('style', { type: 'paragraph', styleId: id }, [
    w('name', { val: `heading ${level}` }),
    ...(bodyId ? [w('basedOn', { val: bodyId }), w('next', { val: bodyId })] : []),
    w('uiPriority', { val: 9 }),
    w('qFormat'),
    w('pPr', {}, [
      w('keepNext'),
      w('keepLines'),
      w('spacing', { before: level === 1 ? 320 : 200, after: 80 }),
      w('outlineLvl', { val: level - 1 }),
    ]),
    w('rPr', {}, [w('b'), w('bCs'), w('sz', { val: halfPoints }), w('szCs', { val: halfPoints })]),
  ]);
  return writeXml(style);
}

/** Its id. Word saves only the styles that were used, so it may have to be added. */
export async function findHeadingStyle(draft: Draft, level: number): Promise<string> {
  const { styles, formats } = draft.context;
  const present = styleNamed(styles, `heading ${level}`);
  if (present !== undefined) return present;

  let id = `Heading${level}`;
  while (styles.get(id)) id += '0';
  const { styleId, baseFormat } = formats.ofParagraph(undefined);
  const xml = headingStyleXml(id, level, styleId, baseFormat.sizePt);
  await addDefinitions(draft, 'styles', (all) => all.push(xml));
  return id;
}

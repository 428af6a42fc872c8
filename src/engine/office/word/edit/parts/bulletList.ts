import { writeXml } from '../../../xml/syntax';
import { LEVEL_COUNT, type List } from '../../numbering';
import type { Draft } from '../draft';
import { w } from '../markup';
import { addDefinitions } from './definitions';

const BULLETS = '•◦▪';
const ROUND_BULLET = /^[•●\uf0b7]$/;
const [STEP_TWIPS, HANGING_TWIPS] = [720, 360];
const LEVELS = Array.from({ length: LEVEL_COUNT }, (_, level) => level);

const isPlainBullets = (list: List | undefined) =>
  ROUND_BULLET.test(list?.level(0)?.pattern ?? '') &&
  LEVELS.map(list!.level).every((level) => level?.numberFormat === 'bullet' && !level.styleId);

const bulletLevel = (level: number) =>
  w('lvl', { ilvl: level }, [
    w('start', { val: 1 }),
    w('numFmt', { val: 'bullet' }),
    w('lvlText', { val: BULLETS[level % BULLETS.length] }),
    w('pPr', {}, [w('ind', { left: STEP_TWIPS * (level + 1), hanging: HANGING_TWIPS })]),
    w('rPr', {}, [w('rFonts', { ascii: 'Arial', hAnsi: 'Arial', cs: 'Arial', hint: 'default' })]),
  ]);

const after = (ids: (string | undefined)[]) =>
  ids.reduce((most, id) => Math.max(most, Number(id) || 0), 0) + 1;

/** The id of a list with round bullets and every level, which is added if the file has none. */
export async function findBulletList(draft: Draft): Promise<string> {
  const { numbering } = draft.context;
  const present = numbering.listIds.find((id) => isPlainBullets(numbering.list(id)));
  if (present !== undefined) return present;

  // A paragraph may name a list that is not defined, and must not gain a bullet.
  const named = draft.body.xmlOf(draft.file.body).matchAll(/numId\s[^>]*val=["'](\d+)/g);
  const numId = after([...numbering.listIds, ...Array.from(named, ([, id]) => id)]);
  await addDefinitions(draft, 'numbering', (all) => {
    const abstractNumId = after(all.map((xml) => /abstractNumId=["'](\d+)/.exec(xml)?.[1]));
    const levels = [w('multiLevelType', { val: 'hybridMultilevel' }), ...LEVELS.map(bulletLevel)];
    const addBefore = (opening: RegExp, xml: string) => {
      const at = all.findIndex((one) => opening.test(one));
      all.splice(at < 0 ? all.length : at, 0, xml);
    };
    const list = w('num', { numId }, [w('abstractNumId', { val: abstractNumId })]);
    addBefore(/[<:]numIdMacAtCleanup/, writeXml(list));
    addBefore(/[<:]num\s/, writeXml(w('abstractNum', { abstractNumId }, levels)));
  });
  return String(numId);
}

import { memoize, memoizeWeakly } from '@/utils/memoize';

import { element } from '../xml/build';
import type { XmlElement } from '../xml/tree';
import type { ThemeLookup } from './format/paint';
import {
  overlayParagraph,
  type ParagraphFormat,
  readParagraphProperties,
} from './format/paragraph';
import { readRunProperties, type RunFormat, TOGGLES } from './format/run';
import { valueOf } from './format/values';
import { LEVEL_COUNT, type List, type Numbering } from './numbering';
import type { Style, Styles, TextProperties } from './styles';

export interface Formats {
  /** For a `w:pPr`. `cell` is what the table's style says about the text of its cell. */
  ofParagraph(
    properties: XmlElement | undefined,
    cell?: TextProperties,
  ): { styleId: string; format: ParagraphFormat; baseFormat: RunFormat };
  /** For a `w:rPr` in a paragraph with this `baseFormat`. Equal properties give the same object. */
  ofRun(properties: XmlElement | undefined, baseFormat: RunFormat): RunFormat;
}

const WITHOUT_EFFECT = new Set(['lang', 'noProof', 'ins', 'del', 'rPrChange']);
const NO_PROPERTIES = element('', 'pPr');
const OUTSIDE_TABLES: TextProperties = { paragraph: {}, run: {} };

/** A style need not state its level: the list may name the style instead. */
function levelNaming(list: List | undefined, styleId: string | undefined): number | undefined {
  for (let index = 0; list && styleId && index < LEVEL_COUNT; index++) {
    if (list.level(index)?.styleId === styleId) return index;
  }
}

/** Before Word 2013, a table style won over the default style's usual size and alignment. */
function yieldingToTable(style: Style, cell: TextProperties): Style {
  const [run, paragraph] = [{ ...style.run }, { ...style.paragraph }];
  if (cell.run.sizePt && (run.sizePt === 11 || run.sizePt === 12)) delete run.sizePt;
  if (cell.paragraph.align && paragraph.align === 'start') delete paragraph.align;
  return { ...style, run, paragraph };
}

function keyOfRun(properties: XmlElement): string {
  let key = '';
  for (const { tag, attributes } of properties.children) {
    if (WITHOUT_EFFECT.has(tag)) continue;
    key += `<${tag}`;
    for (const name in attributes) key += `${name}"${attributes[name]}"`;
  }
  return key;
}

/** From the bottom: defaults, table style, paragraph style with its list, character style, own. */
export function createFormats(
  styles: Styles,
  numbering: Numbering,
  theme: ThemeLookup,
  tableStylesWin: boolean,
): Formats {
  const keyOf = memoizeWeakly(keyOfRun);
  const runsOn = memoize((_: RunFormat) => new Map<string, RunFormat>());
  const defaultId = styles.idOrDefault('paragraph', undefined);

  function inherit(styleId: string, own: Partial<ParagraphFormat>, cell: TextProperties) {
    const chain = styles
      .chainOf(styleId)
      .map((one) => (tableStylesWin && one.id === defaultId ? yieldingToTable(one, cell) : one));
    const layers = chain.map(({ paragraph }) => paragraph);
    const stated = [...layers, own];
    // A list's indents lie just under whichever layer puts the paragraph in that list.
    const listAt = stated.map(({ listId }) => listId !== undefined).lastIndexOf(true);
    if (listAt >= 0) {
      const list = numbering.list(stated[listAt].listId!);
      const statedLevel = stated.reduce<number | undefined>(
        (under, { listLevel }) => listLevel ?? under,
        undefined,
      );
      const listLevel = statedLevel ?? levelNaming(list, chain[listAt]?.id) ?? 0;
      layers.splice(listAt, 0, { ...list?.level(listLevel)?.paragraph, listLevel });
    }
    const { paragraph, run } = styles.defaults;
    return {
      format: [cell.paragraph, ...layers].reduce<ParagraphFormat>(overlayParagraph, paragraph),
      baseFormat: [cell, ...chain].reduce<RunFormat>(
        (under, one) => ({ ...under, ...one.run }),
        run,
      ),
    };
  }

  function resolveRun(properties: XmlElement, baseFormat: RunFormat): RunFormat {
    const styleId = valueOf(properties, 'rStyle');
    const styled = styleId ? styles.runOf(styles.idOrDefault('character', styleId)) : {};
    const format = { ...baseFormat, ...styled };
    for (const toggle of TOGGLES.values()) {
      if (styled[toggle]) format[toggle] = styles.defaults.run[toggle] || !baseFormat[toggle];
    }
    return Object.assign(format, readRunProperties(properties, theme));
  }

  const paragraphsIn = memoizeWeakly((cell: TextProperties) => {
    const known = new Map<string, ReturnType<typeof inherit>>();
    return memoizeWeakly((properties: XmlElement) => {
      const styleId = styles.idOrDefault('paragraph', valueOf(properties, 'pStyle'));
      const own = readParagraphProperties(properties, theme);
      const key = `${own.listId} ${own.listLevel} ${styleId}`;
      if (!known.has(key)) known.set(key, inherit(styleId, own, cell));
      const { format, baseFormat } = known.get(key)!;
      return { styleId, format: overlayParagraph(format, own), baseFormat };
    });
  });

  return {
    ofParagraph: (properties = NO_PROPERTIES, cell = OUTSIDE_TABLES) =>
      paragraphsIn(cell)(properties),
    ofRun(properties, baseFormat) {
      if (!properties) return baseFormat;
      const onBase = runsOn(baseFormat);
      const key = keyOf(properties);
      let format = onBase.get(key);
      if (!format) onBase.set(key, (format = resolveRun(properties, baseFormat)));
      return format;
    },
  };
}

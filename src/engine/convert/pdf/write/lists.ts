import type { ILevelsOptions } from 'docx';

import type { DocxContent } from '../../docxContent';
import type { Marker, Paragraph } from '../blocks';
import { isBullet, type Numeral, numeralsOf } from '../flow/markers';
import { differencesOf } from './styles';
import { extentTwips } from './units';

interface List {
  id: number;
  level: number;
  nextValue: number;
}

const DEEPEST_LEVEL = 8;
// Numbers that are aligned by their ends start this far apart.
const SAME_INDENT_PT = 7;
const LEVEL_STEP_PT = 18;

/** Gives paragraphs the lists in which Word counts to the very numbers that the page shows. */
export function createLists({ addList }: DocxContent) {
  const open = new Map<string, List[]>();
  let indentsPt: number[] = [];

  function levelAt(indentPt: number) {
    indentsPt = [...indentsPt.filter((outerPt) => outerPt < indentPt - SAME_INDENT_PT), indentPt];
    return Math.min(DEEPEST_LEVEL, indentsPt.length - 1);
  }

  function define(paragraph: Paragraph, marker: Marker, level: number, numeral?: Numeral): List {
    const { look } = marker;
    // One level more than is used, so that an item can be moved in.
    const length = Math.min(DEEPEST_LEVEL, level + 1) + 1;
    const levels = Array.from({ length }, (_, at): ILevelsOptions => ({
      level: at,
      format: numeral?.format ?? 'bullet',
      text: numeral ? `${numeral.prefix}%${at + 1}${numeral.suffix}` : marker.text,
      start: at === level ? numeral?.value : 1,
      alignment: 'left',
      style: {
        run: {
          ...differencesOf(look),
          bold: look.isBold,
          italics: look.isItalic,
          scale: look.scalePercent,
        },
        paragraph: {
          indent: {
            left: extentTwips(paragraph.startPt + (at - level) * LEVEL_STEP_PT),
            hanging: extentTwips(-paragraph.firstLinePt),
          },
        },
      },
    }));
    return { id: addList(levels), level, nextValue: numeral?.value ?? 0 };
  }

  function listsLike({ text, look }: Marker, numeral?: Numeral) {
    const pattern = numeral ? [numeral.prefix, numeral.format, numeral.suffix] : [text];
    const key = [...pattern, look.family, look.sizePt, look.isBold, look.colour].join();
    return open.get(key) ?? open.set(key, []).get(key)!;
  }

  return {
    /** Undefined for a number that starts no list and follows none, such as an initial. */
    place(paragraph: Paragraph): Pick<List, 'id' | 'level'> | undefined {
      const { marker, startPt, firstLinePt } = paragraph;
      if (!marker) {
        indentsPt = indentsPt.filter((outerPt) => outerPt < startPt - SAME_INDENT_PT);
        return undefined;
      }
      const level = levelAt(startPt + firstLinePt);
      const start = (numeral?: Numeral) => {
        const lists = listsLike(marker, numeral);
        return (lists[level] = define(paragraph, marker, level, numeral));
      };
      if (isBullet(marker.text)) return listsLike(marker)[level] ?? start();

      const numerals = numeralsOf(marker.text);
      const [followed] = numerals.flatMap((numeral) => {
        const lists = listsLike(marker, numeral);
        return [lists[level], ...lists].filter((one) => one?.nextValue === numeral.value);
      });
      const first = numerals.find(({ value }) => value === 1);
      const list = followed ?? (first && start(first));
      if (list) list.nextValue++;
      return list;
    },
  };
}

export type Lists = ReturnType<typeof createLists>;

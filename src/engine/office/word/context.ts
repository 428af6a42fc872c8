import type { Task } from '@/domain/task';

import { readTheme, type Theme } from '../drawingMl/theme';
import type { Parts } from '../package/parts';
import { findRelated, readRelated } from '../package/relationships';
import { attribute, child, type XmlElement } from '../xml/tree';
import type { ThemeLookup } from './format/paint';
import { createFormats, type Formats } from './inheritance';
import { readLazyChildren, skipDamaged } from './lazyChildren';
import { createNumbering, type Numbering } from './numbering';
import { readSettings, type Settings } from './settings';
import { createStyles, type Styles } from './styles';

/** All that is needed to read any piece of a document's text. */
export interface WordContext {
  parts: Parts;
  mainPart: string;
  settings: Settings;
  themeLookup: ThemeLookup;
  styles: Styles;
  numbering: Numbering;
  formats: Formats;
}

const THEME_SLOTS = new Map(
  Object.entries({
    dark1: 'dk1',
    light1: 'lt1',
    dark2: 'dk2',
    light2: 'lt2',
    text1: 'dk1',
    background1: 'lt1',
    text2: 'dk2',
    background2: 'lt2',
    hyperlink: 'hlink',
    followedHyperlink: 'folHlink',
  }),
);

function lookupIn(theme: Theme, mapping: XmlElement | undefined): ThemeLookup {
  return {
    font(name) {
      const fonts = name.startsWith('major') ? theme.majorFonts : theme.minorFonts;
      if (name.endsWith('EastAsia')) return fonts.eastAsian || fonts.latin;
      const complex = fonts.complex || fonts.byScript.get('Arab');
      return (name.endsWith('Bidi') && complex) || fonts.latin;
    },
    color(name) {
      const mapped =
        attribute(mapping, name.replace('text', 't').replace('background', 'bg')) ?? name;
      const color = theme.colors[THEME_SLOTS.get(mapped) ?? mapped];
      return typeof color === 'string' ? color : undefined;
    },
  };
}

/** Reads none of the text itself, and parses a style or a list only when it is used. */
export async function readWordContext(
  parts: Parts,
  mainPart: string,
  task: Task,
): Promise<WordContext> {
  const definitionsOf = async (kind: string) =>
    readLazyChildren(parts, await findRelated(parts, mainPart, kind, task), kind, task);
  const settingsXml = await readRelated(parts, mainPart, 'settings', task).catch(skipDamaged);
  const settings = readSettings(settingsXml);
  const theme = await readTheme(parts, mainPart, task);
  const themeLookup = lookupIn(theme, child(settingsXml, 'clrSchemeMapping'));
  const styles = createStyles(await definitionsOf('styles'), themeLookup);
  const numbering = createNumbering(await definitionsOf('numbering'), styles, themeLookup);
  const formats = createFormats(styles, numbering, themeLookup, settings.tableStylesWin);
  return { parts, mainPart, settings, themeLookup, styles, numbering, formats };
}

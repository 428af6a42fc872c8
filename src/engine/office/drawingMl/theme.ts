import type { Color } from '@/domain/drawing';
import type { Task } from '@/domain/task';

import type { Parts } from '../package/parts';
import { findRelated, readRelationships, type Relationship } from '../package/relationships';
import { attribute, child, children, descend, type XmlElement } from '../xml/tree';
import { colorIn, STANDARD_COLOR_MAP } from './color';
import { orElse } from './orElse';
import type { MaybeElement } from './units';

/** A family that the theme leaves open is empty. */
export interface ThemeFonts {
  latin: string;
  eastAsian: string;
  complex: string;
  /** By script code, such as `Jpan` or `Hebr`. */
  byScript: ReadonlyMap<string, string>;
}

export interface Theme {
  /** By slot: dk1, lt1, dk2, lt2, accent1 to accent6, hlink and folHlink. */
  colors: Readonly<Record<string, Color | undefined>>;
  majorFonts: ThemeFonts;
  minorFonts: ThemeFonts;
  /** The lists that a shape's style refers to by number. */
  fills: readonly XmlElement[];
  backgroundFills: readonly XmlElement[];
  outlines: readonly XmlElement[];
  effects: readonly XmlElement[];
  /** For the pictures in those fills. */
  relationships: ReadonlyMap<string, Relationship>;
}

const fontsNamed = (latin: string) => ({ latin, eastAsian: '', complex: '', byScript: new Map() });

/** What Office shows for a file that has no theme. */
export const DEFAULT_THEME: Theme = {
  colors: {
    dk1: '#000000',
    lt1: '#ffffff',
    dk2: '#1f497d',
    lt2: '#eeece1',
    accent1: '#4f81bd',
    accent2: '#c0504d',
    accent3: '#9bbb59',
    accent4: '#8064a2',
    accent5: '#4bacc6',
    accent6: '#f79646',
    hlink: '#0000ff',
    folHlink: '#800080',
  },
  majorFonts: fontsNamed('Cambria'),
  minorFonts: fontsNamed('Calibri'),
  fills: [],
  backgroundFills: [],
  outlines: [],
  effects: [],
  relationships: new Map(),
};

const typefaceOf = (font: MaybeElement) => attribute(font, 'typeface') ?? '';

function fontsOf(list: MaybeElement, base: ThemeFonts): ThemeFonts {
  if (!list) return base;
  const scripts = children(list, 'font');
  return {
    latin: typefaceOf(child(list, 'latin')) || base.latin,
    eastAsian: typefaceOf(child(list, 'ea')),
    complex: typefaceOf(child(list, 'cs')),
    byScript: new Map(scripts.map((font) => [attribute(font, 'script') ?? '', typefaceOf(font)])),
  };
}

/** From a `theme`, or from a `themeOverride` laid over `base`. */
function themeOf(root: XmlElement, base = DEFAULT_THEME, related = base.relationships) {
  const schemes = child(root, 'themeElements') ?? root;
  const colors = { ...base.colors };
  for (const slot of children(child(schemes, 'clrScheme'))) {
    const color = colorIn(slot, { theme: base, colorMap: STANDARD_COLOR_MAP });
    if (color) colors[slot.tag] = color;
  }
  const formats = child(schemes, 'fmtScheme');
  const theme: Theme = {
    ...base,
    colors,
    majorFonts: fontsOf(descend(schemes, 'fontScheme', 'majorFont'), base.majorFonts),
    minorFonts: fontsOf(descend(schemes, 'fontScheme', 'minorFont'), base.minorFonts),
    ...(formats && {
      fills: children(child(formats, 'fillStyleLst')),
      backgroundFills: children(child(formats, 'bgFillStyleLst')),
      outlines: children(child(formats, 'lnStyleLst')),
      effects: children(child(formats, 'effectStyleLst')),
      relationships: related,
    }),
  };
  return theme;
}

const themes = new WeakMap<XmlElement, Theme>();

function readThemeOfKind(parts: Parts, owner: string, kind: string, base: Theme, task: Task) {
  return orElse(base, async () => {
    const name = await findRelated(parts, owner, kind, task);
    if (name === undefined) return base;
    const root = await parts.readXml(name, task);
    const theme =
      themes.get(root) ?? themeOf(root, base, await readRelationships(parts, name, task));
    themes.set(root, theme);
    return theme;
  });
}

/** Of a document, a workbook or a slide master. A missing or damaged one gives the default. */
export const readTheme = (parts: Parts, owner: string, task: Task) =>
  readThemeOfKind(parts, owner, 'theme', DEFAULT_THEME, task);

/** `base` as a chart, a layout or a slide changes it. */
export const readThemeOverride = (parts: Parts, owner: string, base: Theme, task: Task) =>
  readThemeOfKind(parts, owner, 'themeOverride', base, task);

/** Turns a reference such as `+mn-lt` into the theme's family. Any other name stays. */
export function familyOf(typeface: string, theme: Theme, script = ''): string {
  if (typeface[0] !== '+') return typeface;
  const fonts = typeface.startsWith('+mj') ? theme.majorFonts : theme.minorFonts;
  if (typeface.endsWith('lt')) return fonts.latin;
  const named = typeface.endsWith('ea') ? fonts.eastAsian : fonts.complex;
  return named || fonts.byScript.get(script) || fonts.latin;
}

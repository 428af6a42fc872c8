import type { Task } from '@/domain/task';

import { colorMapOf, type Palette } from '../drawingMl/color';
import { orElse } from '../drawingMl/orElse';
import { readTheme, readThemeOverride } from '../drawingMl/theme';
import type { Parts } from '../package/parts';
import { readRelationships, type Relationship } from '../package/relationships';
import { child, descend, type XmlElement } from '../xml/tree';
import type { Deck } from './deck';

/** A slide, a layout or a master. */
export interface Layer {
  partName: string;
  root: XmlElement;
  relationships: ReadonlyMap<string, Relationship>;
}

export const objectsOf = (root: XmlElement) => descend(root, 'cSld', 'spTree')?.children ?? [];

const relatedPart = ({ relationships }: Layer, kind: string) =>
  Array.from(relationships.values()).find((one) => one.kind === kind)?.target;

export async function readLayer(parts: Parts, partName: string, task: Task): Promise<Layer> {
  const root = await parts.readXml(partName, task);
  return { partName, root, relationships: await readRelationships(parts, partName, task) };
}

/** What all the slides of one layout share. */
export interface Design extends Palette {
  /** The layout and its master, as far as they can be read. */
  layers: Layer[];
  master?: Layer;
}

const overriddenColors = (root: XmlElement | undefined) =>
  descend(root, 'clrMapOvr', 'overrideClrMapping');

/** A layout or a slide can change the theme, and the roles of its colours. */
export async function paletteOf(
  layer: Layer,
  base: Palette,
  parts: Parts,
  task: Task,
): Promise<Palette> {
  const hasOwnTheme = relatedPart(layer, 'themeOverride');
  return {
    theme: hasOwnTheme
      ? await readThemeOverride(parts, layer.partName, base.theme, task)
      : base.theme,
    colorMap: colorMapOf(overriddenColors(layer.root), base.colorMap),
  };
}

// No edit reaches a layout or a master, so the layout's element stands for both.
const designs = new WeakMap<XmlElement, Design>();

export async function readDesign(
  slide: Layer,
  { parts, mainPart }: Deck,
  task: Task,
): Promise<Design> {
  const readParent = (layer: Layer, kind: string) =>
    orElse(undefined, () => readLayer(parts, relatedPart(layer, kind) ?? '', task));
  const layout = await readParent(slide, 'slideLayout');
  const known = layout && designs.get(layout.root);
  if (known) return known;

  const master = layout && (await readParent(layout, 'slideMaster'));
  const base = {
    theme: await readTheme(parts, master?.partName ?? mainPart, task),
    colorMap: colorMapOf(child(master?.root, 'clrMap')),
  };
  if (!layout) return { ...base, layers: [] };
  const layers = master ? [layout, master] : [layout];
  const design = { ...(await paletteOf(layout, base, parts, task)), layers, master };
  designs.set(layout.root, design);
  return design;
}

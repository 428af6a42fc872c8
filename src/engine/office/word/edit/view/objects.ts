import type { DrawnPage } from '@/domain/drawing';
import type { Task } from '@/domain/task';
import type { ShownObject } from '@/domain/word';

import { attribute, descendants, type XmlElement } from '../../../xml/tree';
import type { WordContext } from '../../context';
import { readObjects, type WordObject } from '../../objects';
import { type Atom, isObject } from '../inline/atoms';
import { textOfEquation } from './equationText';
import { plainTextOf } from './plainText';

/** An element is an `m:oMathPara`. */
export type DrawObject = (object: WordObject | XmlElement, task: Task) => Promise<DrawnPage>;

// Until it has been laid out.
const EQUATION_SIZE = { widthPt: 120, heightPt: 30 };

// By the first of these tags that it holds.
const LABELS = Object.entries({
  Drawing: ['wgp', 'wpc', 'group'],
  Chart: ['chart'],
  Diagram: ['relIds'],
  'Embedded object': ['OLEObject'],
  'Text box': ['txbxContent'],
  Picture: ['pic', 'imagedata'],
});

function describe(node: XmlElement, context: WordContext, draw: DrawObject) {
  if (node.tag === 'oMathPara') {
    const drawing = { ...EQUATION_SIZE, draw: (task: Task) => draw(node, task) };
    return { label: 'Equation', text: textOfEquation(node), drawing };
  }
  if (node.tag === 'br') {
    return { label: attribute(node, 'type') === 'page' ? 'Page break' : 'Column break', text: '' };
  }
  const holds = (tag: string) => descendants(node, tag).length > 0;
  let label = LABELS.find(([, tags]) => tags.some(holds))?.[0] ?? 'Shape';
  const object = readObjects(node).at(0);
  if (label === 'Text box') {
    // Drawn at the phone's width, its text would be too small to read.
    const [story] = descendants(object?.source ?? node, 'txbxContent');
    const text = plainTextOf(story, context);
    const hasPicture = holds('pic') || holds('imagedata');
    if (text && !hasPicture) return { label, text };
    if (!text) label = hasPicture ? 'Picture' : 'Shape';
  }
  if (!object || !(object.widthPt > 0 || object.heightPt > 0)) return { label, text: '' };
  const { widthPt, heightPt, description } = object;
  const drawing = { widthPt, heightPt, draw: (task: Task) => draw(object, task) };
  return { label, text: description, drawing, isOrnament: label === 'Shape' && !!object.floating };
}

export function objectsOf(atoms: readonly Atom[], context: WordContext, draw: DrawObject) {
  const textStart = atoms.findIndex(({ text }) => text.trim());
  return atoms.filter(isObject).map((atom, index): ShownObject => ({
    ...describe(atom.node, context, draw),
    index,
    isBreak: atom.node.tag === 'br',
    isAboveText: textStart < 0 || atoms.indexOf(atom) < textStart,
  }));
}

import { attribute, child, type XmlElement } from '../../../xml/tree';
import { nameOfField } from '../../fields';
import { isOn, valueOf } from '../../format/values';
import type { Atom } from './atoms';
import type { Field } from './fields';

/** A link, a field or a content control: something that text is either in or beside. */
export type Enclosure = XmlElement | Field;

const ENCLOSING = ['hyperlink', 'fldSimple', 'sdt', 'smartTag', 'customXml'];
const NOT_FOR_TYPING = [
  'checkbox',
  'picture',
  'citation',
  'dropDownList',
  'equation',
  'docPartObj',
];

export const enclosuresOf = (atom: Pick<Atom, 'path' | 'fields'> | undefined): Enclosure[] =>
  atom ? [...atom.path.filter(({ tag }) => ENCLOSING.includes(tag)), ...atom.fields] : [];

export const isIn = (atom: Pick<Atom, 'path' | 'fields'> | undefined, enclosure: Enclosure) =>
  atom !== undefined &&
  ('tag' in enclosure ? atom.path.includes(enclosure) : atom.fields.includes(enclosure));

/** The `w:sdtPr` of the innermost content control within the paragraph. */
export const controlOf = ({ path }: Pick<Atom, 'path'>) =>
  child(path.filter(({ tag }) => tag === 'sdt').pop(), 'sdtPr');

export const showsPrompt = (control?: XmlElement) => isOn(child(control, 'showingPlcHdr'));

export const locksContent = (control?: XmlElement) =>
  /contentLocked/i.test(valueOf(control, 'lock') ?? '') || child(control, 'group') !== undefined;

export const mustStay = (control?: XmlElement) => /^sdt/.test(valueOf(control, 'lock') ?? '');

export function fieldNameOf(enclosure: Enclosure): string {
  if (!('tag' in enclosure)) return nameOfField(enclosure);
  if (enclosure.tag === 'hyperlink') return 'HYPERLINK';
  return nameOfField({ instruction: attribute(enclosure, 'instr') ?? '' });
}

/** A blank of a form keeps what is typed at its edge. A link or any other field does not. */
export function isBlank(enclosure: Enclosure): boolean {
  if (!('tag' in enclosure) || enclosure.tag !== 'sdt')
    return fieldNameOf(enclosure) === 'FORMTEXT';
  const control = child(enclosure, 'sdtPr');
  return !locksContent(control) && !NOT_FOR_TYPING.some((tag) => child(control, tag));
}

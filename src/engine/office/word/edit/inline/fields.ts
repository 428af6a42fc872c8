import { attribute, textOf } from '../../../xml/tree';
import { nameOfField } from '../../fields';
import type { Atom } from './atoms';

/** The runs from a field's first `w:fldChar` to its last. */
export interface Field {
  instruction: string;
  /** False where it begins or ends in another paragraph. Its result then counts as plain text. */
  isWhole: boolean;
}

// These store no result, and Word draws one.
const SELF_DRAWN = ['FORMCHECKBOX', 'FORMDROPDOWN', 'MACROBUTTON', 'GOTOBUTTON'];

export const isFieldCode = ({ node }: Atom) => /^(fldChar|instrText|delInstrText)$/.test(node.tag);

/** Tells each atom which fields it is in. Gives the last atom of each field that draws itself. */
export function markFields(atoms: Atom[]): Atom[] {
  const selfDrawn: Atom[] = [];
  const resultStarts = new Map<Field, number>();
  let open: Field[] = [];
  for (const [index, atom] of atoms.entries()) {
    const type = atom.node.tag === 'fldChar' && attribute(atom.node, 'fldCharType');
    if (type === 'begin') open = [...open, { instruction: '', isWhole: false }];
    atom.fields = open;
    if (!isFieldCode(atom)) continue;
    const field = open.at(-1);
    if (!field) atom.fields = [{ instruction: '', isWhole: false }];
    else if (!type) field.instruction += textOf(atom.node);
    else if (type === 'separate') resultStarts.set(field, index + 1);
    else if (type === 'end') {
      field.isWhole = true;
      open = open.slice(0, -1);
      if (SELF_DRAWN.includes(nameOfField(field))) selfDrawn.push(atom);
    }
  }
  for (const field of open) {
    for (const atom of atoms.slice(resultStarts.get(field) ?? atoms.length)) {
      atom.fields = atom.fields.filter((one) => one !== field);
    }
  }
  return selfDrawn;
}

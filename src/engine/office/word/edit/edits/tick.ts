import { element, rewrite, withAttributes, withChildren } from '../../../xml/build';
import { child, descend, type XmlElement } from '../../../xml/tree';
import { isOn, valueOf } from '../../format/values';
import { refusal } from '../body/change';
import { controlAround, elementOf } from '../body/outline';
import { type Draft, openParagraph, requireUnlocked, rewriteParagraph } from '../draft';
import { type Atom, atomsBetween, cutAt, textNode } from '../inline/atoms';
import { controlOf } from '../inline/enclosures';
import { erase } from '../inline/erase';
import { w, withChanges, without } from '../markup';
import { pathOfTyping } from './typing';

const USUAL_MARKS = { checkedState: '2612', uncheckedState: '2610' };

/** The older kind, whose state is in its field's first atom. */
function tickField(atoms: Atom[], { fields }: Atom): Atom[] | undefined {
  const opening = atoms.find((atom) => fields.length > 0 && atom.fields.at(-1) === fields.at(-1));
  const box = descend(opening?.node, 'ffData', 'checkBox');
  if (!opening || !box) return undefined;
  const wasTicked = isOn(child(box, 'checked') ?? child(box, 'default'));
  const ticked = withChanges(box, { checked: w('checked', { val: wasTicked ? 0 : 1 }) });
  const node = rewrite(opening.node, (one) => (one === box ? ticked : one));
  return atoms.map((atom) => (atom === opening ? { ...atom, node } : atom));
}

function tickControl(control: XmlElement, box: XmlElement, { node }: Atom) {
  const isTicked = !isOn(child(box, 'checked'));
  const checked = element(box.prefix, 'checked', { [`${box.prefix}val`]: Number(isTicked) });
  const ticked = withChildren(box, [checked, ...withChanges(box, without('checked')).children]);
  const state = isTicked ? 'checkedState' : 'uncheckedState';
  const code = valueOf(box, state) ?? USUAL_MARKS[state];
  return {
    control: rewrite(withChanges(control, without('dataBinding')), (one) =>
      one === box ? ticked : one,
    ),
    node:
      node.tag === 'sym'
        ? withAttributes(node, { [`${node.prefix}char`]: code.replace(/^00/, 'F0') })
        : textNode(String.fromCharCode(parseInt(code, 16))),
  };
}

export function tickBox(draft: Draft, index: number, at: number) {
  const { leaf, shell, atoms: uncut } = openParagraph(draft, index);
  const atoms = cutAt(uncut, at, at + 1);
  const old = atomsBetween(atoms, at, at + 1).at(0);
  if (!old) throw refusal('There is no check box here.');
  requireUnlocked(draft, { leaf, atoms }, [old]);
  const asField = tickField(atoms, old);
  if (asField) return rewriteParagraph(draft, leaf, { shell, atoms: asField });

  const outer = controlOf(old) ? undefined : controlAround(leaf);
  const before = outer ? elementOf(outer.content) : controlOf(old);
  const box = child(before, 'checkbox');
  if (!before || !box) throw refusal('There is no check box here.');
  const { control, node } = tickControl(before, box, old);
  if (outer) draft.body.rewrite(outer, control);
  atoms.splice(atoms.indexOf(old) + 1, 0, { ...old, node, path: pathOfTyping(draft, old.path) });
  const holder = old.path.find(({ children }) => children.includes(before));
  const ticked = holder && rewrite(holder, (one) => (one === before ? control : one));
  const after = erase(atoms, [old], draft.revisions).map((atom) => ({
    ...atom,
    path: atom.path.map((one) => (one === holder ? ticked! : one)),
  }));
  rewriteParagraph(draft, leaf, { shell, atoms: after });
}

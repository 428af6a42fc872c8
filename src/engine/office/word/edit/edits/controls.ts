import { withAttributes, withChildren } from '../../../xml/build';
import { child, type XmlElement } from '../../../xml/tree';
import { controlAround, elementOf, enclosing, type Item, type Leaf, leafIn } from '../body/outline';
import type { Draft } from '../draft';
import type { Atom } from '../inline/atoms';

const STALE_ELEMENTS = ['showingPlcHdr', 'dataBinding'];
const STALE_VALUES = ['fullDate', 'lastValue'];

/** On opening, Word writes a control's bound data or stored date over its text. The typing must win. */
function filledIn(control: XmlElement): XmlElement {
  const withoutValue = (one: XmlElement) =>
    withAttributes(
      one,
      Object.fromEntries(STALE_VALUES.map((name) => [one.prefix + name, undefined])),
    );
  const kept = control.children.filter(({ tag }) => !STALE_ELEMENTS.includes(tag));
  return withChildren(control, kept.map(withoutValue));
}

export function fillControlsAround({ body }: Draft, item: Item) {
  for (let control = enclosing(item, 'sdt'); control; control = enclosing(control, 'sdt')) {
    const properties = leafIn(control, 'sdtPr');
    if (properties) body.rewrite(properties, filledIn(elementOf(properties.content)));
  }
}

export function withControlsFilled(atoms: readonly Atom[], touched: Atom[]): readonly Atom[] {
  const filled = new Map<XmlElement, XmlElement>();
  for (const shell of touched.flatMap(({ path }) => path.filter(({ tag }) => tag === 'sdt'))) {
    const properties = shell.children.map((one) => (one.tag === 'sdtPr' ? filledIn(one) : one));
    filled.set(shell, withChildren(shell, properties));
  }
  if (filled.size === 0) return atoms;
  return atoms.map((atom) => ({ ...atom, path: atom.path.map((one) => filled.get(one) ?? one) }));
}

/** A control for plain text, a date or a choice holds a single paragraph. */
export function mustStayAlone(paragraph: Leaf): boolean {
  const control = controlAround(paragraph);
  const kinds = ['text', 'date', 'comboBox', 'dropDownList', 'checkbox', 'picture'];
  return control !== undefined && kinds.some((tag) => child(elementOf(control.content), tag));
}

import { withChildren } from '../../../xml/build';
import { textOf, type XmlElement } from '../../../xml/tree';
import { type Atom, type FlatParagraph, textNode } from './atoms';

function joinTexts(nodes: XmlElement[]): XmlElement[] {
  const joined: XmlElement[] = [];
  for (const node of nodes) {
    const last = node.tag === 't' && joined.at(-1)?.tag === 't' ? joined.pop() : undefined;
    joined.push(last ? textNode(textOf(last) + textOf(node), last.prefix) : node);
  }
  return joined;
}

/** An edit can part a shell's atoms. `admit` sees each use of a shell, to keep its ids apart. */
export function rebuild(paragraph: FlatParagraph, admit: (shell: XmlElement) => XmlElement) {
  function fill(shell: XmlElement, content: XmlElement[]) {
    const admitted = admit(shell);
    return withChildren(admitted, admitted.children.concat(content));
  }

  function build(atoms: readonly Atom[], depth: number): XmlElement[] {
    const ownerOf = ({ path, run }: Atom) => path[depth] ?? run;
    const built: XmlElement[] = [];
    for (let from = 0, to = 1; from < atoms.length; from = to++) {
      const owner = ownerOf(atoms[from]);
      while (owner && to < atoms.length && ownerOf(atoms[to]) === owner) to++;
      const inside = atoms.slice(from, to);
      if (!owner) built.push(inside[0].node);
      else if (owner.tag !== 'r') built.push(fill(owner, build(inside, depth + 1)));
      else built.push(fill(owner, joinTexts(inside.map(({ node }) => node))));
    }
    return built;
  }

  return fill(paragraph.shell, build(paragraph.atoms, 0));
}

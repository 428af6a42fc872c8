import { AppError } from '@/domain/errors';
import type { Task } from '@/domain/task';
import type { TextChange } from '@/utils/textChange';

import type { Parts } from '../../package/parts';
import { element, rewrite, withChildren } from '../../xml/build';
import { child, descendants, type XmlElement } from '../../xml/tree';
import { withAnimationsFollowing } from './animations';
import { withTextChange } from './bodyText';
import { drawingElement } from './drawingElement';
import { withPartXml } from './references';

/**
 * The shapes and cells, in the file's order. Those that it holds in two forms, such as equations,
 * are left out: PowerPoint would show the form that was not edited.
 */
export function textOwnersIn(parent: XmlElement, found: XmlElement[] = []): XmlElement[] {
  for (const one of parent.children) {
    if (one.tag === 'sp' || one.tag === 'tc') found.push(one);
    else if (one.tag !== 'AlternateContent') textOwnersIn(one, found);
  }
  return found;
}

/** With a paragraph to type in. */
function bodyOf(owner: XmlElement, slide: XmlElement): XmlElement {
  const body =
    child(owner, 'txBody') ??
    element(owner.prefix, 'txBody', {}, [drawingElement(slide, 'bodyPr')]);
  return child(body, 'p')
    ? body
    : withChildren(body, [...body.children, drawingElement(slide, 'p')]);
}

function withBody(owner: XmlElement, body: XmlElement): XmlElement {
  const old = child(owner, 'txBody');
  const all = [...owner.children];
  const at = all.findIndex(({ tag }) => tag === 'txBody' || tag === 'tcPr' || tag === 'extLst');
  all.splice(at < 0 ? all.length : at, old ? 1 : 0, body);
  return withChildren(owner, all);
}

export async function withText(
  parts: Parts,
  slidePart: string,
  box: number,
  changes: TextChange[],
  task: Task,
) {
  const slide = await parts.readXml(slidePart, task);
  const owner = textOwnersIn(slide)[box];
  if (!owner) throw new AppError('cannotEdit', 'That text box is no longer on the slide.');
  let [animated, body] = [slide, bodyOf(owner, slide)];
  const isAnimated = descendants(slide, 'txEl').length > 0;
  for (const change of changes) {
    const next = withTextChange(body, change);
    if (isAnimated) animated = withAnimationsFollowing(animated, owner, [body, next], change);
    body = next;
  }
  const changed = rewrite(animated, (one) => (one === owner ? withBody(owner, body) : one));
  return withPartXml(parts, slidePart, changed, task);
}

import { AppError } from '@/domain/errors';
import type { Task } from '@/domain/task';
import type { TextChange } from '@/utils/textChange';

import type { Parts } from '../../package/parts';
import { element, rewrite, withChildren } from '../../xml/build';
import { child, type XmlElement } from '../../xml/tree';
import { withTextChange } from './bodyText';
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

/** The prefix that a slide gives DrawingML, from the shape's geometry or its text. */
function drawingPrefixOf(owner: XmlElement): string {
  const inner = [child(owner, 'txBody'), child(owner, 'spPr')].flatMap(
    (one) => one?.children ?? [],
  );
  return owner.tag === 'tc' ? owner.prefix : (inner.find(({ prefix }) => prefix)?.prefix ?? 'a:');
}

function withChanges(owner: XmlElement, changes: TextChange[]): XmlElement {
  const prefix = drawingPrefixOf(owner);
  const old = child(owner, 'txBody');
  const begun = old ?? element(owner.prefix, 'txBody', {}, [element(prefix, 'bodyPr')]);
  const whole = child(begun, 'p')
    ? begun
    : withChildren(begun, [...begun.children, element(prefix, 'p')]);
  const body = changes.reduce(withTextChange, whole);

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
  const changed = withChanges(owner, changes);
  return withPartXml(
    parts,
    slidePart,
    rewrite(slide, (one) => (one === owner ? changed : one)),
    task,
  );
}

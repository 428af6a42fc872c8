import { freePartName, withNewPart } from '../../../package/contentTypes';
import { resolveTarget } from '../../../package/partNames';
import { readRelationships, withRelationship } from '../../../package/relationships';
import { cutXml, joinXml } from '../../../xml/cut';
import { readWordContext } from '../../context';
import { skipDamaged } from '../../lazyChildren';
import type { Styles } from '../../styles';
import { refusal } from '../body/change';
import type { Draft } from '../draft';
import { declaringPrefix, WORD_NAMESPACE } from '../markup';

type Kind = 'styles' | 'numbering';

export const contentTypeFor = (kind: string) =>
  `application/vnd.openxmlformats-officedocument.wordprocessingml.${kind}+xml`;

/** A built-in style's id is in the author's language, and its name is always English. */
export const styleNamed = (styles: Styles, lowerCaseName: string) =>
  styles.idsOf('paragraph').find((id) => styles.get(id)?.name.toLowerCase() === lowerCaseName);

async function findOrAddPart(draft: Draft, kind: Kind): Promise<string> {
  const { task, parts } = draft;
  const { mainPart } = draft.context;
  const related = [...(await readRelationships(parts, mainPart, task)).values()];
  const listed = related.find((one) => one.kind === kind && !one.isExternal)?.target;
  if (listed && parts.has(listed)) return listed;

  const usual = resolveTarget(mainPart, `${kind}.xml`);
  const name = listed ?? (parts.has(usual) ? freePartName(parts, usual) : usual);
  const namespace = /xmlns:w=["']([^"']*)/.exec(draft.file.body.head)?.[1] ?? WORD_NAMESPACE;
  const content = `<w:${kind} xmlns:w="${namespace}"/>`;
  draft.parts = await withNewPart(
    parts,
    { name, content, contentType: contentTypeFor(kind) },
    task,
  );
  if (listed) return name;
  draft.parts = (await withRelationship(draft.parts, mainPart, { kind, target: name }, task)).parts;
  return name;
}

/** Adds to the styles or the lists, each given as its XML, and keeps those that are there. */
export async function addDefinitions(draft: Draft, kind: Kind, add: (all: string[]) => void) {
  const { task } = draft;
  const name = await findOrAddPart(draft, kind);
  const reading = draft.parts.readText(name, task);
  const cut = await reading
    .then((xml) => cutXml(declaringPrefix(xml), kind, task))
    .catch(skipDamaged);
  if (!cut) throw refusal(`The document's ${kind === 'styles' ? 'styles' : 'lists'} are damaged.`);
  add(cut.pieces);
  draft.parts = draft.parts.with({ [name]: joinXml(cut) });
  draft.context = await readWordContext(draft.parts, draft.context.mainPart, task);
}

import type { Task } from '@/domain/task';

import { withChildren } from '../../xml/build';
import { parseXml } from '../../xml/syntax';
import { attribute, child, children, numberAttribute, type XmlElement } from '../../xml/tree';
import { contentTypeOf, MAIN_NAMESPACE } from '../blank';
import type { Book } from '../book/book';
import { withListed } from './countedLists';
import { workbookPart } from './workbookPart';

const BLANK_METADATA = {
  name: 'xl/metadata.xml',
  contentType: contentTypeOf('sheetMetadata'),
  content: `<metadata xmlns="${MAIN_NAMESPACE}"/>`,
};
const TYPE_NAME = 'XLDAPR';
const TYPE_FLAGS =
  'copy pasteAll pasteValues merge splitFirst rowColShift clearFormats clearComments assign coerce cellMeta';
const TYPE = `<metadataType name="${TYPE_NAME}" minSupportedVersion="120000" ${TYPE_FLAGS.replace(/\w+/g, '$&="1"')}/>`;
const PROPERTIES =
  `<futureMetadata name="${TYPE_NAME}" count="1"><bk><extLst><ext uri="{bdbb8cdc-fa1e-496e-a857-3c3f30c029c3}">` +
  '<xda:dynamicArrayProperties xmlns:xda="http://schemas.microsoft.com/office/spreadsheetml/2017/dynamicarray" fDynamic="1" fCollapsed="0"/>' +
  '</ext></extLst></bk></futureMetadata>';
const BEFORE_MARKS = ['metadataTypes', 'metadataStrings', 'mdxMetadata', 'futureMetadata'];

const typesIn = (metadata: XmlElement) => children(child(metadata, 'metadataTypes'));

/** Both lists count from 1, so 0 is none. */
function markIn(metadata: XmlElement): number {
  const type = typesIn(metadata).findIndex((one) => attribute(one, 'name') === TYPE_NAME) + 1;
  const marks = children(child(metadata, 'cellMetadata'));
  return marks.findIndex((mark) => numberAttribute(child(mark, 'rc'), 't') === type) + 1;
}

function withMark(old: XmlElement): XmlElement {
  const parse = (xml: string) => parseXml(xml.replace(/<\/?(?=\w+[ >])/g, `$&${old.prefix}`));
  let metadata = old;
  let type = typesIn(old).findIndex((one) => attribute(one, 'name') === TYPE_NAME) + 1;
  if (type === 0) {
    const all = withListed(old, 'metadataTypes', [], parse(TYPE)).children.slice();
    const after = all.map(({ tag }) => BEFORE_MARKS.includes(tag)).lastIndexOf(true);
    all.splice(after + 1, 0, parse(PROPERTIES));
    metadata = withChildren(old, all);
    type = typesIn(metadata).length;
  }
  return withListed(
    metadata,
    'cellMetadata',
    BEFORE_MARKS,
    parse(`<bk><rc t="${type}" v="0"/></bk>`),
  );
}

/** The `cm` by which a cell tells Excel that its array takes the size of its result. */
export async function spillMarkOf(book: Book, task: Task): Promise<number> {
  const part = await workbookPart(book, 'sheetMetadata', BLANK_METADATA, task);
  const old = await book.parts.readXml(part, task);
  if (markIn(old) > 0) return markIn(old);
  const metadata = withMark(old);
  book.parts = book.parts.with({ [part]: metadata });
  return markIn(metadata);
}

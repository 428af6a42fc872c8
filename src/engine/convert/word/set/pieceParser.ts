import type { Task } from '@/domain/task';

import { withChildren } from '../../../office/xml/build';
import { cutXml } from '../../../office/xml/cut';
import { createRepeatParser } from '../../../office/xml/repeats';
import { parseXml } from '../../../office/xml/syntax';
import type { XmlElement } from '../../../office/xml/tree';

// About one slice of parsing on the phone.
const LONG_PIECE = 25_000;
// Down to the paragraphs of a cell, in a table in a content control.
const DEEPEST_CUT = 5;
const FIRST_TAG = /<(?:[\w.-]+:)?(\w+)/;
const HOLDER = /^(tbl|tr|tc|sdt|sdtContent)$/;
const PROPERTIES = ['pPr', 'rPr', 'tcPr', 'trPr', 'tblPrEx'];
// Word's record of who typed what, and where it doubts the spelling. None of it is printed.
const BOOKKEEPING =
  /(<w:(?:p|r|tr))(?: w(?::rsid\w+|14:\w+Id)="\w*")+|<w:proofErr w:type="\w+"\/>/g;

export type PieceParser = (xml: string) => Promise<XmlElement>;

/** For the children of one body. One table or content control can hold a whole document. */
export function createPieceParser(task: Task): PieceParser {
  const parse = createRepeatParser(PROPERTIES);

  return async function parseInSlices(xml: string, depth = 0): Promise<XmlElement> {
    const tag = xml.length > LONG_PIECE && depth < DEEPEST_CUT && FIRST_TAG.exec(xml)?.[1];
    const cut = tag && HOLDER.test(tag) && (await cutXml(xml, tag, task));
    if (!cut) return parse(xml.includes('<![') ? xml : xml.replace(BOOKKEEPING, '$1'));
    const children: XmlElement[] = [];
    for (const piece of cut.pieces) {
      await task.checkpoint();
      children.push(await parseInSlices(piece, depth + 1));
    }
    return withChildren(parseXml(cut.head + cut.tail), children);
  };
}

import type { TextChange } from '@/utils/textChange';

import { element, withAttributes, withChildren } from '../../xml/build';
import { withoutForbidden } from '../../xml/escape';
import { child, children, textOf, type XmlElement } from '../../xml/tree';

const LINE_END = /\r\n|[\n\r\v\u2028\u2029]/;

const isRun = ({ tag }: XmlElement) => tag === 'r' || tag === 'fld';
const isLink = ({ tag }: XmlElement) => tag.startsWith('hlink');
const textOfItem = (item: XmlElement) =>
  item.tag === 'br' ? '\n' : isRun(item) ? textOf(child(item, 't')) : '';
const itemsOf = (paragraph: XmlElement) =>
  children(paragraph).filter(({ tag }) => tag !== 'pPr' && tag !== 'endParaRPr');
const textOfParagraph = (paragraph: XmlElement) => itemsOf(paragraph).map(textOfItem).join('');

export const textOfBody = (body: XmlElement | undefined) =>
  children(body, 'p').map(textOfParagraph).join('\n');

const runOf = (prefix: string, format: XmlElement | undefined, text: string) =>
  element(prefix, 'r', {}, [...(format ? [format] : []), element(prefix, 't', {}, [text])]);

/** A field that is cut becomes plain text. */
function cutAt(paragraph: XmlElement, offset: number) {
  const [before, after]: XmlElement[][] = [[], []];
  for (const item of itemsOf(paragraph)) {
    const text = textOfItem(item);
    if (text.length <= offset) before.push(item);
    else if (offset <= 0) after.push(item);
    else {
      before.push(runOf(item.prefix, child(item, 'rPr'), text.slice(0, offset)));
      after.push(runOf(item.prefix, child(item, 'rPr'), text.slice(offset)));
    }
    offset -= text.length;
  }
  return { before, after };
}

function locate(paragraphs: XmlElement[], offset: number) {
  let index = 0;
  for (; index < paragraphs.length - 1; index++) {
    const { length } = textOfParagraph(paragraphs[index]);
    if (offset <= length) break;
    offset -= length + 1;
  }
  return { index, paragraph: paragraphs[index], ...cutAt(paragraphs[index], offset) };
}

export const paragraphAt = (body: XmlElement, offset: number) =>
  locate(children(body, 'p'), offset).index;

/** Puts the parts of a run together again. */
function joinRuns(before: XmlElement[], after: XmlElement[]): XmlElement[] {
  const [left, right] = [before.at(-1), after.at(0)];
  const format = child(left, 'rPr');
  if (left?.tag !== 'r' || right?.tag !== 'r' || format !== child(right, 'rPr'))
    return [...before, ...after];
  const joined = runOf(left.prefix, format, textOfItem(left) + textOfItem(right));
  return [...before.slice(0, -1), joined, ...after.slice(1)];
}

const withoutLinks = (format: XmlElement | undefined) =>
  format?.children.some(isLink)
    ? withChildren(
        format,
        format.children.filter((one) => !isLink(one)),
      )
    : format;

/** New text looks like the text that it replaces, or else like the text before it. */
export function withTextChange(body: XmlElement, { start, end, text }: TextChange): XmlElement {
  const paragraphs = children(body, 'p');
  const [first, last] = [locate(paragraphs, start), locate(paragraphs, end)];
  const { prefix } = first.paragraph;
  const [previous, next] = [first.before.filter(isRun).at(-1), first.after.find(isRun)];
  const model = end > start ? (next ?? previous) : (previous ?? next);
  const endMark = child(first.paragraph, 'endParaRPr');
  const modelFormat = model ? child(model, 'rPr') : endMark && { ...endMark, tag: 'rPr' };
  // Typing beside a link does not lengthen it.
  const isWithinModel = end > start || child(previous, 'rPr') === child(next, 'rPr');
  const format = isWithinModel ? modelFormat : withoutLinks(modelFormat);

  const lines = text.split(LINE_END).map(withoutForbidden);
  const made = lines.map((line, index) => {
    const isLast = index === lines.length - 1;
    const head = joinRuns(
      index === 0 ? first.before : [],
      line ? [runOf(prefix, format, line)] : [],
    );
    const items = joinRuns(head, isLast ? last.after : []);
    // With nothing of the first left in it, a paragraph keeps its own bullet and alignment.
    const { paragraph } = isLast && head.length === 0 && items.length > 0 ? last : first;
    // An emptied paragraph remembers its look in its end mark.
    const look = items.length === 0 ? withoutLinks(format) : undefined;
    const mark = look
      ? { ...withAttributes(look, { err: undefined }), tag: 'endParaRPr' }
      : child(paragraph, 'endParaRPr');
    return withChildren(
      paragraph,
      [child(paragraph, 'pPr'), ...items, mark].filter((one) => one !== undefined),
    );
  });

  const [from, to] = [first, last].map(({ paragraph }) => body.children.indexOf(paragraph));
  return withChildren(body, [
    ...body.children.slice(0, from),
    ...made,
    ...body.children.slice(to + 1),
  ]);
}

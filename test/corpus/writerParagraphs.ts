import { readFileSync } from 'node:fs';

export interface WriterParagraph {
  text: string;
  /** Its named style and its depth, such as `Standard in 2 lists`. */
  kind: string;
  /** The text that has each of these as its own formatting. */
  bold: string;
  italic: string;
  underline: string;
}

const EMPHASES = [
  ['bold', 'fo:font-weight="bold"'],
  ['italic', 'fo:font-style="italic"'],
  ['underline', 'text-underline-style="solid"'],
] as const;
const CHARACTERS: Record<string, string | undefined> = { s: ' ', tab: '\t', 'line-break': '\n' };
const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };
// Deleted text, and what LibreOffice works out from the layout or the clock.
const LEFT_OUT =
  /<text:(tracked-changes|bookmark-ref|page-number|page-count|time)\b[^>]*(?<!\/)>[^]*?<\/text:\1>/g;

/** The paragraphs of a flat OpenDocument file that LibreOffice wrote, with those of notes and frames. */
export function readWriterParagraphs(path: string): WriterParagraph[] {
  const [, head, body] = /^([^]*?)(<office:body>[^]*)$/.exec(readFileSync(path, 'utf8'))!;
  const ownStyles = head.slice(head.indexOf('<office:automatic-styles>')).split('<style:style ');
  const styles = new Map(
    ownStyles.map((xml) => [/name="([^"]+)/.exec(xml)?.[1], xml.split('</')[0]]),
  );
  const paragraphs: WriterParagraph[] = [];
  const open: { name: string; style: string; paragraph?: WriterParagraph }[] = [];

  function add(text: string) {
    const inside = open.slice(open.findLastIndex(({ paragraph }) => paragraph));
    const { paragraph } = inside[0] ?? {};
    if (!paragraph || inside.some(({ name }) => !name.startsWith('text:') || name === 'text:note'))
      return;
    paragraph.text += text;
    for (const [name, mark] of EMPHASES) {
      if (inside.some(({ style }) => style.includes(mark))) paragraph[name] += text;
    }
  }

  for (const [token, closes, name] of body
    .replace(LEFT_OUT, '')
    .matchAll(/<(\/?)([^\s/>]+)[^>]*>|[^<]+/g)) {
    const character = CHARACTERS[name?.replace('text:', '')];
    if (!name) add(token.replace(/&(\w+);/g, (_, entity: string) => ENTITIES[entity]));
    else if (closes) open.pop();
    else if (character) add(character.repeat(Number(/text:c="(\d+)/.exec(token)?.[1] ?? 1)));
    else {
      const lists = open.filter((one) => one.name === 'text:list-item').length;
      const styleName = /text:style-name="([^"]+)/.exec(token)?.[1] ?? '';
      const style = styles.get(styleName) ?? '';
      const kind = `${/parent-style-name="([^"]+)/.exec(style)?.[1] ?? styleName} in ${lists} lists`;
      const paragraph = /^text:[ph]$/.test(name)
        ? { text: '', kind, bold: '', italic: '', underline: '' }
        : undefined;

      if (paragraph) paragraphs.push(paragraph);
      if (!token.endsWith('/>')) open.push({ name, style, paragraph });
    }
  }
  return paragraphs;
}

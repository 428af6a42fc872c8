import {
  attribute,
  child,
  flagAttribute,
  foreignAttribute,
  textOf,
  type XmlElement,
} from '../xml/tree';
import type { WordContext } from './context';
import { contentOfBareField, linkOfField, type OpenField } from './fields';
import type { RunFormat } from './format/run';
import type { Inline, InlineContent, InlineSetting } from './model';
import { changeOf, contentOf } from './wrappers';

const FIXED_CONTENT = new Map<string, InlineContent>([
  ['tab', { kind: 'tab' }],
  ['ptab', { kind: 'tab' }],
  ['cr', { kind: 'break', type: 'line', clearsFloats: false }],
  ['noBreakHyphen', { kind: 'text', text: '\u2011' }],
  ['softHyphen', { kind: 'text', text: '\u00ad' }],
  ['drawing', { kind: 'object' }],
  ['pict', { kind: 'object' }],
  ['object', { kind: 'object' }],
  ['footnoteRef', { kind: 'noteNumber' }],
  ['endnoteRef', { kind: 'noteNumber' }],
]);

function readRunContent(source: XmlElement): InlineContent | undefined {
  switch (source.tag) {
    case 't':
    case 'delText':
      return { kind: 'text', text: textOf(source) };
    case 'br': {
      const named = attribute(source, 'type');
      const type = named === 'page' || named === 'column' ? named : 'line';
      return {
        kind: 'break',
        type,
        clearsFloats: (attribute(source, 'clear') ?? 'none') !== 'none',
      };
    }
    case 'sym':
      return {
        kind: 'text',
        text: String.fromCharCode(parseInt(attribute(source, 'char') ?? '', 16) || 0x20),
      };
    case 'footnoteReference':
    case 'endnoteReference':
      return {
        kind: 'noteReference',
        note: source.tag === 'footnoteReference' ? 'footnote' : 'endnote',
        id: attribute(source, 'id') ?? '',
        hasOwnMark: flagAttribute(source, 'customMarkFollows') ?? false,
      };
    case 'commentReference':
      return { kind: 'comment', id: attribute(source, 'id') ?? '' };
    default:
      return FIXED_CONTENT.get(source.tag);
  }
}

/** `fields` holds those still open from earlier paragraphs, and is kept up to date. */
export function readInlines(
  paragraph: XmlElement,
  baseFormat: RunFormat,
  { formats }: WordContext,
  fields: OpenField[],
): Inline[] {
  const inlines: Inline[] = [];

  function readRun(run: XmlElement, { link, field, change }: InlineSetting) {
    const runFormat = formats.ofRun(child(run, 'rPr'), baseFormat);

    function add(content: InlineContent, source: XmlElement) {
      const font = source.tag === 'sym' && attribute(source, 'font');
      const format = font ? { ...runFormat, font, accentedFont: font } : runFormat;
      const inline: Inline = { source, run, format, link, field, change, ...content };
      for (const open of fields) {
        open.hasResult = true;
        inline.field = open;
        inline.link ??= open.link;
      }
      inlines.push(inline);
    }

    function readFieldMark(mark: XmlElement) {
      const type = attribute(mark, 'fldCharType');
      const open: OpenField | undefined = fields[fields.length - 1];
      if (type === 'begin') fields.push({ instruction: '', opening: mark, hasResult: false });
      else if (open && type === 'separate') open.link = linkOfField(open);
      else if (open) {
        if (!open.hasResult) add(contentOfBareField(open), mark);
        fields.pop();
      }
    }

    for (const source of contentOf(run)) {
      const { tag } = source;
      if (tag === 'rPr') continue;
      const content = readRunContent(source);
      if (content) add(content, source);
      else if (tag === 'fldChar') readFieldMark(source);
      else if (tag === 'ruby') read(child(source, 'rubyBase'), { link, field, change });
      else if (fields.length > 0 && (tag === 'instrText' || tag === 'delInstrText')) {
        fields[fields.length - 1].instruction += textOf(source);
      }
    }
  }

  function read(parent: XmlElement | undefined, setting: InlineSetting) {
    const add = (content: InlineContent, source: XmlElement, more?: InlineSetting) =>
      inlines.push({ source, format: baseFormat, ...setting, ...more, ...content });

    for (const source of contentOf(parent)) {
      switch (source.tag) {
        case 'r':
          readRun(source, setting);
          break;
        case 'hyperlink': {
          const link = {
            id: foreignAttribute(source, 'id'),
            bookmark: attribute(source, 'anchor'),
          };
          read(source, { ...setting, link });
          break;
        }
        case 'fldSimple': {
          const field = { instruction: attribute(source, 'instr') ?? '' };
          const countBefore = inlines.length;
          read(source, { ...setting, field, link: setting.link ?? linkOfField(field) });
          if (inlines.length === countBefore) add({ kind: 'text', text: '' }, source, { field });
          break;
        }
        case 'oMath':
        case 'oMathPara':
          add({ kind: 'equation' }, source);
          break;
        case 'bookmarkStart':
          add({ kind: 'bookmark', name: attribute(source, 'name') ?? '' }, source);
          break;
        default: {
          const change = changeOf(source);
          if (change) read(source, { ...setting, change });
        }
      }
    }
  }

  read(paragraph, {});
  return inlines;
}

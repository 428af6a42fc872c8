import type { Palette } from '../../office/sheet/look/styles/palette';
import type { Span, TextStyle } from '../../typeset/types';

export const SECTIONS = { L: 'left', C: 'center', R: 'right' } as const;
export type Section = keyof typeof SECTIONS;

/** Stands in a span of its own for `&G`. */
export const PICTURE_MARK = '\ufffc';

export interface Fields {
  page: number;
  pageCount: number;
  fileName: string;
  sheetName: string;
  date: string;
  time: string;
}

const CODE = /&(?:"[^"]*"?|\d{1,3}|K[\da-f]{6}|K\d\d[+-]\d{3}|P[+-]\d+|[^])|[^&]+/gi;

function textFor(code: string, fields: Fields): string | undefined {
  if (code[0] === 'P') return String(fields.page + Number(code.slice(1)));
  const { pageCount, fileName, sheetName, date, time } = fields;
  const texts: Record<string, string | undefined> = {
    '&': '&',
    N: String(pageCount),
    F: fileName,
    A: sheetName,
    D: date,
    T: time,
    G: PICTURE_MARK,
  };
  return texts[code];
}

function changeFor(
  code: string,
  style: TextStyle,
  usual: TextStyle,
  palette: Palette,
): Partial<TextStyle> {
  const toggled = <Key extends keyof TextStyle>(key: Key, value: TextStyle[Key]) => ({
    [key]: style[key] === value ? undefined : value,
  });
  switch (code[0]) {
    case '"': {
      // The face is named in the language of the Excel that wrote it.
      const [family, face = ''] = code.replace(/"/g, '').split(',');
      return {
        family: family === '-' || family === '+' || !family ? usual.family : family,
        isBold: /bold|fett|gras|negr|vet|tučn|pogrub|жирн|太字|加粗/i.test(face),
        isItalic: /ital|itál|obliq|[ck][uo]r[sz][iíy]|курсив|斜/i.test(face),
      };
    }
    case 'K':
      if (!/[+-]/.test(code)) return { color: `#${code.slice(1)}` };
      return { color: palette.themed(Number(code.slice(1, 3)), Number(code.slice(3)) / 100) };
    case 'B':
      return { isBold: !style.isBold };
    case 'I':
      return { isItalic: !style.isItalic };
    case 'U':
    case 'E':
      return toggled('underline', code === 'U' ? 'single' : 'double');
    case 'S':
      return toggled('strike', 'single');
    case 'X':
    case 'Y':
      return toggled('script', code === 'X' ? 'super' : 'sub');
    default:
      return Number(code) > 0 ? { sizePt: Number(code) } : {};
  }
}

/** Reads a header or footer such as `&L&BSales&RPage &P of &N`. */
export function readHeaderCodes(
  written: string,
  usual: TextStyle,
  fields: Fields,
  palette: Palette,
) {
  const sections: Record<Section, Span[]> = { L: [], C: [], R: [] };
  let [spans, style] = [sections.C, usual];
  for (const piece of written.replace(/\r\n?|_x000[ad]_/gi, '\n').match(CODE) ?? []) {
    const code = piece.slice(1);
    const text = piece[0] === '&' ? textFor(code, fields) : piece;
    if (text !== undefined) spans.push({ text, style });
    else if (code in SECTIONS) [spans, style] = [sections[code as Section], usual];
    else style = { ...style, ...changeFor(code, style, usual, palette) };
  }
  return sections;
}

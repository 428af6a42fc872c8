import type { Box, Drawn, Point } from '@/domain/drawing';

import { isSymbolFamily } from '../../fonts/symbols';
import { NEEDS_SHAPING } from '../../typeset/clusters';
import type { TextStyle } from '../../typeset/types';
import type { Typesetter } from '../../typeset/typesetter';
import { compose, rotation, transformPoint, translation } from '../matrix';
import { rectPath, transformPath } from '../paths';
import type { Device } from './device';

export const [FILLS_BOX, CLIPS_TO_BOX] = [2, 4];
const HOLDS_GLYPH_NUMBERS = 0x10;
const [MOVES_POSITION, ALIGN_RIGHT, ALIGN_CENTER, ALIGN_BOTTOM, ALIGN_BASELINE] = [1, 2, 6, 8, 24];
const SYMBOL_CHARSET = 2;
const CODINGS: Partial<Record<number, string>> = {
  128: 'shift_jis',
  129: 'euc-kr',
  134: 'gbk',
  136: 'big5',
  161: 'windows-1253',
  162: 'windows-1254',
  177: 'windows-1255',
  178: 'windows-1256',
  186: 'windows-1257',
  204: 'windows-1251',
  238: 'windows-1250',
};
// These keep ASCII's glyphs in order, with the space as number 3.
const ORDERLY_FAMILY = /^(arial|times|courier|tahoma|verdana|segoe|georgia|trebuchet|microsoft)/i;
const FIRST_GLYPH_CODE = 0x20 - 3;
// A step that differs from a letter's width by more than this is a jump, as in an equation.
const JUMP_EM = 0.25;
const DEFAULT_HEIGHT = -12;

export interface TextOut {
  text: string;
  at: Point;
  /** From each character to the next, in the drawing's units. */
  steps?: number[];
  options: number;
  box?: Box;
}

export function decodeAnsi(bytes: Uint8Array, charset: number): string {
  return charset === SYMBOL_CHARSET
    ? Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')
    : new TextDecoder(CODINGS[charset] ?? 'windows-1252').decode(bytes);
}

/** Null where only the font itself, which we lack, could tell what the codes stand for. */
function readableText({ state: { font } }: Device, { text, options }: TextOut): string | null {
  if (font.charset === SYMBOL_CHARSET && !isSymbolFamily(font.family)) return null;
  if (!(options & HOLDS_GLYPH_NUMBERS)) return text.replace(/[^ -\uffff]/g, ' ');
  const guess = text.replace(/[^]/g, (id) =>
    String.fromCharCode(id.charCodeAt(0) + FIRST_GLYPH_CODE),
  );
  return ORDERLY_FAMILY.test(font.family) && /^[ -~]*$/.test(guess) ? guess : null;
}

function styleOf(
  { state: { font, textColor }, typesetter, tint }: Device,
  scale: number,
): TextStyle {
  const { family, familyKind, isBold, isItalic } = font;
  const line = typesetter.metricsOf({ family, familyKind, sizePt: 1 });
  const height = font.height || DEFAULT_HEIGHT;
  return {
    family,
    familyKind,
    isBold,
    isItalic,
    sizePt: scale * (height < 0 ? -height : height / (line.ascentPt + line.descentPt)),
    color: tint(textColor),
    underline: font.isUnderlined ? 'single' : undefined,
    strike: font.isStruck ? 'single' : undefined,
  };
}

/** Cuts the text at each jump, and fits each piece to the room that it had in its own font. */
function setByStep(typesetter: Typesetter, text: string, style: TextStyle, stepsPt: number[]) {
  const items: Drawn[] = [];
  let [start, xPt, givenPt, ownPt] = [0, 0, 0, 0];
  for (let at = 0; at < text.length; at++) {
    const widthPt = typesetter.widthOf(text[at], style);
    const isJump = Math.abs(stepsPt[at] - widthPt) > JUMP_EM * style.sizePt;
    if (isJump || at === text.length - 1) {
      const widthScale = Math.round((100 * (givenPt + widthPt)) / (ownPt + widthPt)) / 100;
      const piece = text.slice(start, at + 1);
      items.push(...typesetter.label(piece, { ...style, widthScale }, { xPt, baselinePt: 0 }));
      [start, xPt, givenPt, ownPt] = [at + 1, xPt + givenPt + stepsPt[at], 0, 0];
    } else {
      givenPt += stepsPt[at];
      ownPt += widthPt;
    }
  }
  return items;
}

export function drawText(device: Device, out: TextOut) {
  const { state, typesetter } = device;
  const toPage = device.toPage();
  const frame = out.box && transformPath(rectPath(out.box), toPage);
  const ground = device.tint(state.background);
  if (frame && out.options & FILLS_BOX) device.add({ kind: 'path', path: frame, fill: ground });
  const text = readableText(device, out);
  if (text === null && out.text.trim()) typesetter.notes.leftOut('some text inside pictures');
  if (!text) return;

  const across = Math.hypot(toPage[0], toPage[1]);
  const style = styleOf(device, Math.hypot(toPage[2], toPage[3]));
  const stepsPt = out.steps?.some(Boolean) ? out.steps.map((step) => step * across) : undefined;
  const widthPt = stepsPt?.reduce((sum, step) => sum + step) ?? typesetter.widthOf(text, style);
  const items =
    stepsPt?.length === text.length && !NEEDS_SHAPING.test(text) && !/[\ud800-\udfff]/.test(text)
      ? setByStep(typesetter, text, style, stepsPt)
      : typesetter.label(text, style, { xPt: 0, baselinePt: 0 });
  const { ascentPt, descentPt } = typesetter.metricsOf(style);
  if (state.hasOpaqueBackground) {
    const path = rectPath({ leftPt: 0, topPt: -ascentPt, widthPt, heightPt: ascentPt + descentPt });
    items.unshift({ kind: 'path', path, fill: ground });
  }

  const has = (flags: number) => (state.textAlign & flags) === flags;
  const at = has(MOVES_POSITION) ? state.position : out.at;
  const share = has(ALIGN_CENTER) ? 0.5 : has(ALIGN_RIGHT) ? 1 : 0;
  const dropPt = has(ALIGN_BASELINE) ? 0 : has(ALIGN_BOTTOM) ? -descentPt : ascentPt;
  // Text stays upright where the drawing's y runs up. Only a turn of the whole turns it.
  const degrees = (Math.atan2(toPage[1], toPage[0]) * 180) / Math.PI - state.font.degrees;
  const matrix = compose(
    translation(-share * widthPt, dropPt),
    rotation(degrees),
    translation(...transformPoint(toPage, ...at)),
  );
  const clip = out.options & CLIPS_TO_BOX ? frame : undefined;
  device.add({ kind: 'group', clip, items: [{ kind: 'group', matrix, items }] });
  if (has(MOVES_POSITION)) device.moveTo([at[0] + ((1 - 2 * share) * widthPt) / across, at[1]]);
}

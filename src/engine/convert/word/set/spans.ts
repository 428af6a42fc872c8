import type { LinkTarget } from '@/domain/drawing';

import type { RunFormat } from '../../../office/word/format/run';
import type { InlineSetting, Link } from '../../../office/word/model';
import type { Span } from '../../../typeset/types';
import type { Mark } from '../content';
import { onGround, type Story } from './story';
import type { FontSlot } from './textStyles';

const BEYOND_ASCII = /[^\0-\x7f]/;
const COMPLEX = '\\u0590-\\u0e7f\\ufb1d-\\ufdff\\ufe70-\\ufefc';
const EAST_ASIAN = '\\u1100-\\u11ff\\u2e80-\\ud7ff\\uf900-\\ufaff\\ufe30-\\ufe6f\\uff00-\\uffef';
const BEYOND_EUROPE = new RegExp(`[${COMPLEX}${EAST_ASIAN}]`);
const STRETCH = new RegExp(
  `([\\0-\\x7f]+)|([${COMPLEX}][${COMPLEX} \\u200c-\\u200f]*)|([${EAST_ASIAN}]+)|[^\\0-\\x7f${COMPLEX}${EAST_ASIAN}]+`,
  'g',
);

function byFont(text: string, format: RunFormat): [string, FontSlot][] {
  if (format.isRightToLeft) return [[text, 'complexFont']];
  const needsOthers = format.font === format.accentedFont ? BEYOND_EUROPE : BEYOND_ASCII;
  if (!needsOthers.test(text)) return [[text, 'font']];
  return Array.from(text.matchAll(STRETCH), ([stretch, ascii, complex, eastAsian]) => [
    stretch,
    ascii ? 'font' : complex ? 'complexFont' : eastAsian ? 'eastAsianFont' : 'accentedFont',
  ]);
}

function targetOf({ id, address, bookmark }: Link, { drawing }: Story): LinkTarget | undefined {
  const url = address ?? drawing.relationships.get(id ?? '')?.target;
  if (url) return { url: bookmark ? `${url}#${bookmark}` : url };
  return bookmark ? { anchor: bookmark } : undefined;
}

/** Several, where the text changes script. The first carries the tag. */
export function spansOf(
  text: string,
  { format, link, change }: InlineSetting & { format: RunFormat },
  story: Story,
  tag?: Mark,
): Span<Mark>[] {
  const { styles, autoColor } = onGround(story, format.shading);
  return byFont(text, format).map(([stretch, slot], index) => {
    let style = styles.of(format, slot, autoColor);
    if (change) style = styles.changed(style, change);
    if (link) style = { ...style, link: targetOf(link, story) };
    return { text: stretch, style, tag: index === 0 ? tag : undefined };
  });
}

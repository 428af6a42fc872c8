const NAMED = new Map(Object.entries({ amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" }));
const REFERENCE = /&(?:#x([0-9a-fA-F]{1,6})|#(\d{1,7})|(\w+));/g;
const LAST_CODE_POINT = 0x10ffff;

// A whole pair comes first, so that only half of one is matched alone.
const PAIR_OR_FORBIDDEN = /[\ud800-\udbff][\udc00-\udfff]|[^\t\n\r -\ud7ff\ue000-\ufffd]/g;
const PAGE_OR_LINE_TAB = /[\v\f]/;
const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  // A reader turns each of these into a space where it stands bare in an attribute.
  '\t': '&#9;',
  '\n': '&#10;',
  '\r': '&#13;',
};

/** Drops the characters that XML cannot hold. Those that part two words leave a space. */
export const withoutForbidden = (text: string) =>
  text.replace(PAIR_OR_FORBIDDEN, (found) => {
    if (found.length === 2) return found;
    return PAGE_OR_LINE_TAB.test(found) ? ' ' : '';
  });

/** For an element's text, and for an attribute in double quotes. */
export const escapeXml = (text: string) =>
  withoutForbidden(text).replace(/[&<>"\t\n\r]/g, (found) => ESCAPES[found]);

export function unescapeXml(written: string): string {
  if (!written.includes('&')) return written;
  return written.replace(REFERENCE, (whole, hex?: string, decimal?: string, name?: string) => {
    if (name) return NAMED.get(name) ?? whole;
    const codePoint = hex ? parseInt(hex, 16) : Number(decimal);
    return codePoint <= LAST_CODE_POINT ? String.fromCodePoint(codePoint) : '';
  });
}

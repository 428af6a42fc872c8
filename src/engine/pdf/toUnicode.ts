// A CMap takes no more in one block.
const MAPPINGS_PER_BLOCK = 100;

const hexOf = (unit: number) => unit.toString(16).padStart(4, '0');
const utf16HexOf = (text: string) => text.replace(/[^]/g, (unit) => hexOf(unit.charCodeAt(0)));

/** The CMap by which a reader copies a font's text. The two-byte codes count from 1. */
export function toUnicodeOf(texts: string[]): string {
  const pairs = texts.map((text, index) => `<${hexOf(index + 1)}> <${utf16HexOf(text)}>`);
  const blocks: string[] = [];
  while (pairs.length > 0) {
    const block = pairs.splice(0, MAPPINGS_PER_BLOCK);
    blocks.push(`${block.length} beginbfchar\n${block.join('\n')}\nendbfchar`);
  }
  return `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def
/CMapName /Adobe-Identity-UCS def /CMapType 2 def
1 begincodespacerange <0000> <ffff> endcodespacerange
${blocks.join('\n')}
endcmap CMapName currentdict /CMap defineresource pop end end`;
}

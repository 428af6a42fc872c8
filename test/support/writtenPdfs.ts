/** Objects by number, in PDF syntax with one character to a byte. */
export type Objects = Record<number, string>;

export const bytesOf = (syntax: string) => new Uint8Array(Buffer.from(syntax, 'latin1'));
export const syntaxIn = (bytes: Uint8Array) => Buffer.from(bytes).toString('latin1');

export const stream = (data: string, entries = '') =>
  `<<${entries} /Length ${data.length}>>\nstream\n${data}\nendstream`;

export const formXObject = (data: string, entries = '') =>
  stream(data, `/Subtype /Form /BBox [0 0 200 200] ${entries}`);

export const greyPicture = (data: string) =>
  stream(
    data,
    `/Subtype /Image /Width ${data.length} /Height 1 /ColorSpace /DeviceGray /BitsPerComponent 8`,
  );

export const showText = (text: string) => `BT /F1 18 Tf 20 100 Td (${text}) Tj ET`;

/** Appends objects and their cross-reference table. Object 1 is the catalog. */
export function withSection(before: string, objects: Objects, trailer = ''): string {
  let body = before;
  let table = '0 1\n0000000000 65535 f \n';
  for (const [number, syntax] of Object.entries(objects)) {
    const place = syntax
      ? `${String(body.length).padStart(10, '0')} 00000 n`
      : '0000000000 00001 f';
    table += `${number} 1\n${place} \n`;
    if (syntax) body += `${number} 0 obj\n${syntax}\nendobj\n`;
  }
  return `${body}xref\n${table}trailer\n<</Size 9000 /Root 1 0 R ${trailer}>>\nstartxref\n${body.length}\n%%EOF\n`;
}

export interface Recipe {
  /** Each page's text. Page 1 is object 1001, and its content is object 5001. */
  texts: string[];
  /** More entries for each page, and for the catalog and the trailer. */
  pages?: string[];
  catalog?: string;
  trailer?: string;
  /** More entries for object 3, the resources that all pages inherit. Object 4 is Helvetica. */
  resources?: string;
  objects?: Objects;
}

/** A PDF written out by hand, so that it can hold what no library would write. */
export function writtenPdf({ texts, pages = [], catalog = '', ...rest }: Recipe): Uint8Array {
  const kids = texts.map((_, index) => `${1001 + index} 0 R`).join(' ');
  const objects: Objects = {
    1: `<</Type /Catalog /Pages 2 0 R ${catalog}>>`,
    2: `<</Type /Pages /Kids [${kids}] /Count ${texts.length} /MediaBox [0 0 200 200] /Resources 3 0 R>>`,
    3: `<</Font <</F1 4 0 R>> ${rest.resources ?? ''}>>`,
    4: '<</Type /Font /Subtype /Type1 /BaseFont /Helvetica>>',
  };
  texts.forEach((text, index) => {
    objects[1001 + index] =
      `<</Type /Page /Parent 2 0 R /Contents ${5001 + index} 0 R ${pages[index] ?? ''}>>`;
    objects[5001 + index] = stream(showText(text));
  });
  return bytesOf(withSection('%PDF-1.7\n', { ...objects, ...rest.objects }, rest.trailer));
}

export const annotation = (subtype: string, entries: string) =>
  `<</Type /Annot /Subtype /${subtype} /Rect [0 0 200 200] /F 4 ${entries}>>`;

/** Three pages with nested bookmarks, links of every kind to the last page, and a filled field. */
export const handbook = (mark: string) =>
  writtenPdf({
    texts: [`${mark} one`, `${mark} two`, `${mark} three`],
    pages: ['/Annots [20 0 R 21 0 R 22 0 R 23 0 R]', '/Annots [31 0 R]'],
    catalog: `/Outlines 10 0 R /Dests <</old [1003 0 R /Fit]>> /Names <</Dests <</Kids [15 0 R]>>>>
      /AcroForm <</Fields [30 0 R] /DA (/Helv 12 Tf 0 g) /Q 1 /DR <</Font <</Helv 4 0 R>>>>>>`,
    objects: {
      10: '<</Type /Outlines /First 11 0 R /Last 13 0 R /Count 3>>',
      11: `<</Title (${mark} part) /Parent 10 0 R /Next 13 0 R /First 12 0 R /Last 12 0 R /Count 1 /Dest [1001 0 R /Fit]>>`,
      12: `<</Title (${mark} section) /Parent 11 0 R /A <</S /GoTo /D [1002 0 R /XYZ 0 50 null]>>>>`,
      13: `<</Title (${mark} end) /Parent 10 0 R /Prev 11 0 R /Dest (end)>>`,
      15: '<</Limits [(end) (end)] /Names [(end) <</D [1003 0 R /Fit]>>]>>',
      20: annotation('Link', '/Dest [1003 0 R /Fit]'),
      21: annotation('Link', '/Border [0 0 0] /Dest (end)'),
      22: annotation('Link', '/Border [0 0 0] /Dest /old'),
      23: annotation('Link', '/Border [0 0 0] /A <</S /GoTo /D <656e64>>>'),
      30: '<</T (person) /Kids [31 0 R]>>',
      31: annotation(
        'Widget',
        `/Parent 30 0 R /P 1002 0 R /FT /Tx /T (name) /V (${mark}) /AP <</N 32 0 R>>`,
      ),
      32: formXObject(`BT /F1 60 Tf 20 20 Td (${mark}) Tj ET`, '/Resources 3 0 R'),
    },
  });

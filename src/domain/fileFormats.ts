import { AppError } from './errors';

const SAVE_AS_TEXT = 'To read it as plain text, rename it to end in .txt.';
const picture = (kind: string) => `It is ${kind} picture. Save it as JPEG or PNG first.`;
const galleryPicture = (kind: string) => `It is ${kind} picture. Add it through Scan › Gallery.`;

/** Formats that Deckle knows and does not take: what each is, and the way on. */
const FOREIGN_FORMATS = {
  doc: 'It is an old Word file (.doc). Save it as DOCX first.',
  xls: 'It is an old Excel file (.xls). Save it as XLSX first.',
  ppt: 'It is an old PowerPoint file (.ppt). Save it as PPTX first.',
  compound: 'It is in an old Microsoft format. Save it as DOCX, XLSX, PPTX or PDF first.',
  macros: 'It is an Office file with macros. Save it as DOCX, XLSX or PPTX first.',
  template: 'It is an Office template. Save it as DOCX, XLSX or PPTX first.',
  xlsb: 'It is a binary Excel workbook (.xlsb). Save it as XLSX first.',
  ppsx: 'It is a PowerPoint show (.ppsx). Save it as PPTX first.',
  visio: 'It is a Visio drawing. Save it as PDF first.',
  xps: 'It is an XPS document. Save it as PDF first.',
  openDocument: 'It is an OpenDocument file. Save it as DOCX, XLSX, PPTX or PDF first.',
  iWork: 'It is a Pages, Numbers or Keynote file. Export it as DOCX, XLSX, PPTX or PDF first.',
  rtf: 'It is a Rich Text (RTF) file. Save it as DOCX first.',
  postScript: 'It is a PostScript file. Save it as PDF first.',
  djvu: 'It is a DjVu document. Save it as PDF first.',
  epub: 'It is an EPUB book.',
  zip: 'It is a ZIP archive. Unpack it, then import the files in it.',
  archive: 'It is an archive. Unpack it, then import the files in it.',
  app: 'It is an app.',
  heic: galleryPicture('a HEIC'),
  avif: galleryPicture('an AVIF'),
  webp: galleryPicture('a WebP'),
  gif: galleryPicture('a GIF'),
  bmp: galleryPicture('a BMP'),
  tiff: picture('a TIFF'),
  svg: picture('an SVG'),
  media: 'It is a sound or video file.',
  html: 'It is a web page (HTML). Print it to PDF first.',
  mail: 'It is an email. Save its attachments, or print it to PDF first.',
  xml: 'It is an XML file.',
  contact: 'It is a contact card (vCard).',
  calendar: 'It is a calendar file.',
  csv: 'It is a CSV table. Save it as XLSX first.',
  tsv: 'It is a TSV table. Save it as XLSX first.',
  json: `It is a JSON file. ${SAVE_AS_TEXT}`,
  markdown: `It is a Markdown file. ${SAVE_AS_TEXT}`,
  subtitles: `It is a subtitle file. ${SAVE_AS_TEXT}`,
  code: `It is a program’s code or settings. ${SAVE_AS_TEXT}`,
  utf32: 'It is text in the UTF-32 encoding. Save it as UTF-8 first.',
  bareUtf16: 'It is text in the UTF-16 encoding with no byte-order mark. Save it as UTF-8 first.',
  empty: 'The file is empty.',
  unknown: 'It is not a PDF, DOCX, XLSX, PPTX, TXT, JPEG or PNG file.',
};

export type ForeignFormat = keyof typeof FOREIGN_FORMATS;

/** What gives each format away. The first match wins. */
export type FormatSigns = Partial<Record<ForeignFormat, RegExp>>;

export const unsupported = (format: ForeignFormat) =>
  new AppError('unsupportedType', FOREIGN_FORMATS[format]);

/** Throws `unsupportedType` when the evidence bears one of the signs. */
export function refuseBySigns(signs: FormatSigns, evidence: string): void {
  for (const [format, sign] of Object.entries(signs)) {
    if (sign.test(evidence)) throw unsupported(format as ForeignFormat);
  }
}

/** The warnings of an Office file whose content does not say which program it is for. */
export const UNTYPED_OFFICE_WARNINGS = {
  locked: 'It needs a password.',
  stub: 'Nearly all of it is missing, as after an unfinished download or copy.',
};

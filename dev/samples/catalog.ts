/** In the order that the stand-in camera shows them. */
export const SAMPLE_PHOTOS = ['lease', 'leaflet', 'receipt', 'payslip', 'notes', 'letter'] as const;

export type SamplePhoto = (typeof SAMPLE_PHOTOS)[number];

export interface SampleDocument {
  /** Its place under files/. */
  file: string;
  /** What the library is handed as its file name. */
  name: string;
  summary: string;
  /** A picture of it, under files/. */
  cover: string;
}

export const SAMPLE_DOCUMENTS: SampleDocument[] = [
  {
    file: 'pdf/lease.pdf',
    name: 'Lease.pdf',
    summary: '12 pages of text',
    cover: 'covers/lease.png',
  },
  {
    file: 'pdf/invoice.pdf',
    name: 'Invoice.pdf',
    summary: '1 page with a table',
    cover: 'covers/invoice.png',
  },
  {
    file: 'docx/agreement.docx',
    name: 'Agreement.docx',
    summary: 'A Word document',
    cover: 'covers/agreement.jpg',
  },
  {
    file: 'xlsx/budget.xlsx',
    name: 'Budget.xlsx',
    summary: 'A workbook with formulas',
    cover: 'covers/budget.jpg',
  },
  {
    file: 'pptx/talk.pptx',
    name: 'Talk.pptx',
    summary: '5 slides with a chart',
    cover: 'covers/talk.jpg',
  },
  {
    file: 'images/harbour.png',
    name: 'Harbour.png',
    summary: 'A picture',
    cover: 'images/harbour.png',
  },
  {
    file: 'text/moving.txt',
    name: 'Moving day.txt',
    summary: 'Plain text',
    cover: 'covers/moving.png',
  },
];

/** Where the dev server offers a file of files/. */
export const sampleUrl = (file: string) => `${location.origin}/generated/samples/${file}`;

export const samplePhotoUrl = (photo: SamplePhoto) => sampleUrl(`photos/${photo}.jpg`);

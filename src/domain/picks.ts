import type { PageRegion } from './openPdf';

/** What photos are being picked for. */
export type PickPurpose =
  /** Without an id, they start a scan. */
  | { kind: 'scan'; scanId: string | null }
  | { kind: 'retake'; scanId: string; pageId: string }
  | { kind: 'mark'; documentId: string; pageIndex: number; within: PageRegion }
  | { kind: 'tool'; route: string; folderId: string | null };

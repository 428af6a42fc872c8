// What the app and the host say to each other. Each message travels as one JSON string.
import type { LinkQuery, LinkTarget, PageRegion, PageRequest } from '@/domain/openPdf';
import type { ErrorCode } from '@/domain/errors';
import type { PageBox, PageContent, PagePart, PagePicture } from '@/domain/pageContent';
import type { PageText } from '@/domain/pageText';

import type { PageStretch } from './stretches';

interface OfPage {
  documentId: number;
  pageIndex: number;
}

interface Calls {
  open: {
    params: { documentId: number; uri: string; sizeBytes: number };
    result: { stretches: PageStretch[]; isSigned: boolean };
  };
  measure: { params: { documentId: number }; result: PageStretch[] };
  text: { params: OfPage; result: PageText };
  plainTexts: { params: { documentId: number; firstPageIndex: number }; result: string[] };
  render: { params: { documentId: number; request: PageRequest }; result: string };
  link: { params: { documentId: number; query: LinkQuery }; result: LinkTarget | null };
  pictureBoxes: { params: OfPage; result: PageRegion[] };
  content: { params: OfPage; result: PageContent };
  part: { params: OfPage & { part: PagePart }; result: string | null };
  remains: { params: OfPage & { words: PageBox[] }; result: PagePicture[] };
  close: { params: { documentId: number }; result: null };
}

export type Method = keyof Calls;
export type ParamsOf<M extends Method> = Calls[M]['params'];
export type ResultOf<M extends Method> = Calls[M]['result'];

export interface HostCall<M extends Method = Method> {
  id: number;
  method: M;
  params: ParamsOf<M>;
}

export type HostMessage =
  | { kind: 'ready' }
  | { kind: 'result'; id: number; result: ResultOf<Method> }
  /** The call failed, and the host is sound. */
  | { kind: 'refusal'; id: number; code: ErrorCode; reason: string }
  /** The host cannot be trusted any more, and must be replaced. */
  | { kind: 'crash'; detail: string };

/** From the worker to its page alone. The reply is the file's bytes, or null. */
export interface FileWanted {
  /** Whole, or from the host's own folder. */
  uri: string;
  replyPort: MessagePort;
}

export const encodeMessage = (message: HostMessage) => JSON.stringify(message);

import { createStore } from 'zustand/vanilla';

import type { OpenPdf, PageRegion } from '@/domain/openPdf';
import type { PageSize } from '@/domain/geometry';
import type { Mark, PagePoint, TextMark } from '@/domain/marks';
import type { PageText, TextRange } from '@/domain/pageText';
import type { Ports } from '@/domain/ports';
import type { MarkedState } from '@/services/marks/marking';
import type { Services } from '@/services/openServices';
import { showError } from '@/store/notices';

import type { PageTexts } from '../pageTexts';
import type { Tool } from './pens';

export interface Spot {
  pageIndex: number;
  point: PagePoint;
}

export interface Touch extends Spot {
  /** How far a finger may miss, at the present zoom. */
  reachPt: number;
}

export interface TextSelection {
  pageIndex: number;
  text: PageText;
  range: TextRange;
}

export interface MarkupState extends MarkedState {
  /** Edits that have been made, and are not yet stored and shown. */
  landingCount: number;
  pages: PageSize[];
  currentPageIndex: number;
  tool: Tool;
  selectedId: string | null;
  selection: TextSelection | null;
  /** The last tap with Select that neither took a mark nor let go of anything. */
  bareTap: Touch | null;
  /** What the highlighter would mark if it were lifted now. */
  sweep: { pageIndex: number; rects: PageRegion[] } | null;
  /** Where new text goes, or the text that is being edited. */
  typing: Spot | TextMark | null;
  /** The open signature pad. Without a spot, its signature goes where the user is looking. */
  pad: { spot?: Spot } | null;
}

export interface DeskOptions {
  documentId: string;
  pdf: OpenPdf;
  texts: PageTexts;
  services: Pick<Services, 'marks' | 'history' | 'signatures' | 'picks' | 'holdIncoming'>;
  ports: Pick<Ports, 'clipboard' | 'gallery' | 'haptics'>;
}

export type Desk = ReturnType<typeof createDesk>;

export const NOTHING_SELECTED = { selectedId: null, selection: null };

export const selectedMarkOf = ({ marks, selectedId }: MarkupState) =>
  selectedId === null ? undefined : marks.find(({ id }) => id === selectedId);

/** What every tool works with: the open document, its marks as stored, and what is selected. */
export function createDesk(options: DeskOptions) {
  const { documentId, pdf, services } = options;
  const store = createStore<MarkupState>(() => ({
    marks: [],
    canUndo: false,
    canRedo: false,
    isDirty: false,
    hasDraft: false,
    landingCount: 0,
    pages: pdf.pages,
    currentPageIndex: 0,
    tool: 'select',
    ...NOTHING_SELECTED,
    bareTap: null,
    sweep: null,
    typing: null,
    pad: null,
  }));

  // A mark that has not changed stays the same object, so that only a changed page is drawn again.
  let byContent = new Map<string, Mark>();
  async function refresh() {
    const { marks, ...state } = await services.marks.read(documentId);
    const entries = marks.map((mark) => {
      const content = JSON.stringify(mark);
      return [content, byContent.get(content) ?? mark] as const;
    });
    byContent = new Map(entries);
    store.setState(({ selectedId }) => ({
      ...state,
      marks: [...byContent.values()],
      selectedId: marks.some(({ id }) => id === selectedId) ? selectedId : null,
    }));
  }

  const countLanding = (change: number) =>
    store.setState(({ landingCount }) => ({ landingCount: landingCount + change }));

  async function follow<Result>(edit: Promise<Result>): Promise<Result | undefined> {
    countLanding(1);
    try {
      const result = await edit;
      await refresh();
      return result;
    } catch (error) {
      store.setState({ selectedId: null });
      return void showError(error);
    } finally {
      countLanding(-1);
    }
  }

  let allLanded: Promise<unknown> = Promise.resolve();

  return {
    ...options,
    store,
    refresh,
    readText: options.texts.readText,
    select: (selectedId: string | null) => store.setState({ selectedId, selection: null }),
    whenLanded: () => allLanded,
    /** A mark as it is stored now, which an edit made a moment earlier may have changed. */
    latest: <Kind extends Mark>(mark: Kind) =>
      (store.getState().marks.find(({ id }) => id === mark.id) ?? mark) as Kind,

    /**
     * Makes an edit once those before it are stored, so that it starts from their result.
     * Resolves when it is shown, or with undefined when its failure is.
     */
    land<Result>(edit: () => Promise<Result>) {
      const landing = follow(allLanded.then(edit));
      allLanded = landing;
      return landing;
    },
  };
}

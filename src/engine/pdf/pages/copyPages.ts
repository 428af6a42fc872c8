import type { PDFDict } from '@cantoo/pdf-lib';

import type { Files, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { type CopyRules, createCopier } from '../file/copier';
import type { Slot } from '../file/syntax';
import { type PdfWriter, writePdf } from '../file/writePdf';
import { fresh, key, removeAt, setAt } from '../objects';
import { relink } from './actions';
import { draftAnnotations } from './annotations';
import { gatherAssociatedFiles, gatherAttached } from './attachments';
import { gatherNamedDestinations } from './destinations';
import { gatherInformation } from './documentInformation';
import { inSlices } from './inSlices';
import { gatherForm } from './interactiveForm';
import { notesOn } from './notes';
import { gatherOptionalContent } from './optionalContent';
import { gatherOutline } from './outline';
import { gatherOutputIntents, passIntentsToPage } from './outputIntents';
import { gatherPageLabels } from './pageLabels';
import type { Draft, Selection, Source } from './selection';
import { gatherViewerPreferences } from './viewerPreferences';

interface PagesToCopy extends Pick<CopyRules, 'prepare'> {
  source: Source;
  /** The whole document when left out. */
  pageIndexes?: number[];
  onPage(): void;
}

/** A page that is asked for again needs annotations and fields of its own, so it waits a round. */
function inRounds(pages: PDFDict[], slots: Slot[]): Map<PDFDict, Slot>[] {
  const rounds: Map<PDFDict, Slot>[] = [];
  pages.forEach((page, index) => {
    const round = rounds.find((one) => !one.has(page));
    if (round) round.set(page, slots[index]);
    else rounds.push(new Map([[page, slots[index]]]));
  });
  return rounds;
}

function createAssembly(writer: PdfWriter, notes: Set<string>, task: Task) {
  const pageTree = writer.reserve();
  const catalog = fresh.obj({ Type: 'Catalog', Pages: pageTree });
  const kids: Slot[] = [];
  const form = gatherForm(writer, notes, task);
  const credits = gatherInformation(notes);
  const parts = [
    gatherOutline(writer, task),
    gatherNamedDestinations(task),
    gatherPageLabels(),
    gatherAttached('EmbeddedFiles', task),
    gatherAttached('JavaScript', task),
    gatherAssociatedFiles(),
    gatherOutputIntents(),
    gatherViewerPreferences(),
    gatherOptionalContent(),
  ];

  async function copyRound(selection: Selection, round: Map<PDFDict, Slot>, onPage: () => void) {
    const { copier } = selection;
    const drafts = new Map<PDFDict, { slot: Slot; copy: PDFDict }>();
    const draft: Draft = (original) => {
      const known = drafts.get(original);
      if (known) return known.copy;
      const copy = original.clone();
      drafts.set(original, { slot: copier.place(original, round.get(original)), copy });
      return copy;
    };

    const pages = [...round.keys()];
    await inSlices(pages, task, (page) => {
      setAt(draft(page), 'Parent', pageTree);
      removeAt(draft(page), 'StructParents', 'B');
      passIntentsToPage(selection, draft(page));
    });
    for (const page of pages) {
      await draftAnnotations(selection, page, draft, task);
      await task.checkpoint();
    }
    await form.add(selection, pages, draft);

    const adoptFont = form.adoptFontsFrom(selection);
    const put = ({ slot, copy }: { slot: Slot; copy: PDFDict }) => {
      relink(selection, copy);
      adoptFont(copy);
      copier.put(slot, copy);
    };
    const all = [...drafts.values()];
    for (const page of all.slice(0, pages.length)) {
      put(page);
      await copier.flush();
      onPage();
    }
    await inSlices(all.slice(pages.length), task, put);
    await copier.flush();
  }

  return {
    async add({ source, pageIndexes, prepare, onPage }: PagesToCopy) {
      const selection: Selection = {
        source,
        pageIndexes: pageIndexes ?? source.pages.map((_, index) => index),
        isWhole: !pageIndexes,
        copier: createCopier(source.catalog.context, writer, { isBarred: source.isFrame, prepare }),
        renamedFields: new Map(),
      };
      const pages = selection.pageIndexes.map((index) => source.pages[index]);
      const slots = pages.map(() => writer.reserve());
      for (const slot of slots) kids.push(slot);
      for (const note of notesOn(selection)) notes.add(note);
      credits.add(selection);
      if (source.isVersion2) setAt(catalog, 'Version', key('2.0'));

      for (const round of inRounds(pages, slots)) await copyRound(selection, round, onPage);
      for (const part of parts) await part.add(selection);
      await selection.copier.flush();
    },
    async finish() {
      writer.put(pageTree, fresh.obj({ Type: 'Pages', Kids: kids, Count: kids.length }));
      for (const part of [form, ...parts]) await part.finish(catalog);
      return { Root: writer.add(catalog), Info: writer.add(credits.information) };
    },
  };
}

/** Writes a new PDF of the pages that `fill` adds, and lists in `notes` what was left out. */
export function copyPages(
  files: Files,
  { target, notes }: { target: StoredPath; notes: Set<string> },
  task: Task,
  fill: (add: (pages: PagesToCopy) => Promise<void>) => Promise<void>,
): Promise<void> {
  return writePdf(files, { target, version: '1.7' }, task, async (writer) => {
    const assembly = createAssembly(writer, notes, task);
    await fill(assembly.add);
    return assembly.finish();
  });
}

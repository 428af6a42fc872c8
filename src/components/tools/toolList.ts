import type { IconName } from '@/components/ui/Icon';
import type { Document, DocumentType } from '@/domain/document';
import { idsOf } from '@/domain/listing';
import { READABLE_TYPES } from '@/domain/ocr';
import { openToolForm } from '@/hooks/navigation';
import type { Accent } from '@/theme/colors';

export interface Tool {
  label: string;
  route: string;
  icon: IconName;
  accent: Accent;
  /** What it is for, shown until a file is chosen. */
  hint: string;
  chooseLabel: string;
  types: DocumentType[];
  takesSeveral: boolean;
}

export const TOOLS = {
  ocr: {
    label: 'OCR',
    route: '/tools/ocr',
    icon: 'text-outline',
    accent: 'blue',
    hint: 'Take the text out of a photo or a PDF, to copy, share or save.',
    chooseLabel: 'Choose a file',
    types: READABLE_TYPES,
    takesSeveral: false,
  },
  merge: {
    label: 'Merge',
    route: '/tools/merge',
    icon: 'layers-outline',
    accent: 'violet',
    hint: 'Join two or more PDFs into one. Bookmarks, links and filled forms are kept.',
    chooseLabel: 'Choose PDFs',
    types: ['pdf'],
    takesSeveral: true,
  },
  split: {
    label: 'Split',
    route: '/tools/split',
    icon: 'cut-outline',
    accent: 'orange',
    hint: 'Take pages out of a PDF as new files. They hold nothing of the pages left out.',
    chooseLabel: 'Choose a PDF',
    types: ['pdf'],
    takesSeveral: false,
  },
  compress: {
    label: 'Compress',
    route: '/tools/compress',
    icon: 'contract-outline',
    accent: 'cyan',
    hint: 'Make a smaller copy of a PDF by shrinking its pictures. Text stays sharp.',
    chooseLabel: 'Choose a PDF',
    types: ['pdf'],
    takesSeveral: false,
  },
  imagesToPdf: {
    label: 'Images to PDF',
    route: '/tools/images-to-pdf',
    icon: 'images-outline',
    accent: 'pink',
    hint: 'Put pictures into one PDF, a page for each.',
    chooseLabel: 'Choose images',
    types: ['jpeg', 'png'],
    takesSeveral: true,
  },
  convert: {
    label: 'Convert',
    route: '/tools/convert',
    icon: 'swap-horizontal-outline',
    accent: 'amber',
    hint: 'Turn a Word, Excel or PowerPoint file into a PDF, or a PDF into a Word file. The layout is kept.',
    chooseLabel: 'Choose a file',
    types: ['docx', 'xlsx', 'pptx', 'pdf'],
    takesSeveral: false,
  },
} satisfies Record<string, Tool>;

/** In a PDF's menu, and not on Home. */
export const MAKE_SEARCHABLE: Tool = {
  label: 'Make searchable',
  route: '/tools/make-searchable',
  icon: 'search-outline',
  accent: 'blue',
  hint: 'Makes a copy of a scanned PDF whose words any reader can search and select. It looks just the same.',
  chooseLabel: 'Choose a PDF',
  types: ['pdf'],
  takesSeveral: false,
};

export const EVERY_TOOL = [...Object.values<Tool>(TOOLS), MAKE_SEARCHABLE];

export const openTool = (
  { route }: Tool,
  documents: Document[] = [],
  { startsAtOnce = false } = {},
) => openToolForm({ route, documentIds: idsOf(documents), name: null }, startsAtOnce);

const fits = ({ types, takesSeveral }: Tool, documents: Document[]) =>
  (takesSeveral ? documents.length > 0 : documents.length === 1) &&
  documents.every(({ type, warning }) => types.includes(type) && warning === null);

/** The tools that take these documents, for a menu. */
export const toolsFor = (documents: Document[]) =>
  EVERY_TOOL.filter((tool) => fits(tool, documents)).map((tool) => ({
    label: tool.label,
    icon: tool.icon,
    open: () => openTool(tool, documents),
  }));

import type { IconName } from '@/components/ui/Icon';
import type { Document, DocumentType } from '@/domain/document';
import { isDocument, type LibraryItem } from '@/domain/listing';
import { contentsOf } from '@/hooks/library/itemWording';
import type { Accent } from '@/theme/colors';
import { countOf, formatSize, joinFacts } from '@/utils/wording';

export const TYPE_LOOKS: Record<DocumentType, { label: string; icon: IconName; accent: Accent }> = {
  pdf: { label: 'PDF', icon: 'document-text-outline', accent: 'red' },
  docx: { label: 'DOCX', icon: 'reader-outline', accent: 'blue' },
  xlsx: { label: 'XLSX', icon: 'grid-outline', accent: 'green' },
  pptx: { label: 'PPTX', icon: 'easel-outline', accent: 'orange' },
  txt: { label: 'TXT', icon: 'text-outline', accent: 'cyan' },
  jpeg: { label: 'JPEG', icon: 'image-outline', accent: 'violet' },
  png: { label: 'PNG', icon: 'images-outline', accent: 'pink' },
};

const PAGE_NOUNS: Partial<Record<DocumentType, string>> = { pptx: 'slide', xlsx: 'sheet' };

const isPicture = (type: DocumentType) => type === 'jpeg' || type === 'png';

/** Such as "3 pages · 412 kB". */
export const lengthOf = ({ type, pageCount, sizeBytes }: Document) =>
  joinFacts(
    pageCount !== null && !isPicture(type) && countOf(pageCount, PAGE_NOUNS[type] ?? 'page'),
    formatSize(sizeBytes),
  );

/** The head of a menu about these items. */
export function headingOf([first, ...others]: LibraryItem[]) {
  if (others.length > 0) return { title: countOf(others.length + 1, 'item') };
  const subtitle = isDocument(first)
    ? joinFacts(TYPE_LOOKS[first.type].label, lengthOf(first))
    : joinFacts('Folder', contentsOf(first));
  return { title: first.name, subtitle };
}

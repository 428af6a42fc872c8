import { GoToDialog } from '@/components/ui/GoToDialog';
import { parsePageNumber } from '@/hooks/viewer/pageNumber';

interface GoToPageDialogProps {
  /** A long text has parts in place of pages. */
  unit?: 'Page' | 'Part';
  pageCount: number;
  onGo(pageIndex: number): void;
  onClose(): void;
}

export function GoToPageDialog({ unit = 'Page', pageCount, ...rest }: GoToPageDialogProps) {
  return (
    <GoToDialog
      {...rest}
      title={`Go to ${unit.toLowerCase()}`}
      label={`${unit} number`}
      placeholder={`1–${pageCount}`}
      advice={`Enter a number from 1 to ${pageCount}.`}
      inputMode="numeric"
      parse={(typed) => parsePageNumber(typed, pageCount)}
    />
  );
}

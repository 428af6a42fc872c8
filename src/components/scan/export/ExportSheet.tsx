import { JobSheet } from '@/components/jobs/JobSheet';
import { TYPE_LOOKS } from '@/components/library/documentLooks';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { nameProblem } from '@/domain/names';
import type { Scan } from '@/domain/scan';
import { goHome } from '@/hooks/navigation';
import type { ScanExport } from '@/hooks/scan/useScanExport';
import { countOf } from '@/utils/wording';

import { ExportForm } from './ExportForm';

interface ExportSheetProps {
  scan: Scan;
  scanExport: ScanExport;
}

export function ExportSheet({ scan, scanExport }: ExportSheetProps) {
  const { card, choices, choose, start, isStarting, backToPages } = scanExport;

  if (card)
    return <JobSheet card={card} backLabel="Edit pages" onBack={backToPages} onDone={goHome} />;

  return (
    <Sheet
      title="Export"
      subtitle={countOf(scan.pages.length, 'page')}
      onClose={backToPages}
      footer={
        <Button
          label={`Export ${TYPE_LOOKS[choices.format].label}`}
          isDisabled={nameProblem(choices.name) !== null}
          isBusy={isStarting}
          onPress={start}
        />
      }
    >
      <ExportForm scan={scan} choices={choices} onChange={choose} />
    </Sheet>
  );
}

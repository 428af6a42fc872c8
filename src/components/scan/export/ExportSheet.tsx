import { JobStatusCard } from '@/components/jobs/JobStatusCard';
import { TYPE_LOOKS } from '@/components/library/documentLooks';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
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

  if (!card) {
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

  if (card.status === 'queued' || card.status === 'running') {
    return (
      <Sheet
        title="Exporting"
        subtitle="The result will also be on Home."
        onClose={goHome}
        ignoresBackdrop
      >
        <JobStatusCard card={card} />
      </Sheet>
    );
  }

  const isDone = card.status === 'done';
  return (
    <Sheet
      title={isDone ? 'Saved to your library' : 'Not exported'}
      onClose={isDone ? goHome : backToPages}
      ignoresBackdrop
      footer={
        <ButtonRow>
          <Button label="Edit pages" look="plain" onPress={backToPages} />
          {isDone && <Button label="Done" look="tinted" onPress={goHome} />}
        </ButtonRow>
      }
    >
      <JobStatusCard card={card} />
    </Sheet>
  );
}

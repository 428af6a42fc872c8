import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { nameProblem } from '@/domain/names';
import type { Scan, ScanOutput } from '@/domain/scan';
import { useSettings } from '@/store/settings';
import { datedName } from '@/utils/wording';

import { useBusy } from '../useBusy';
import { useJobCard } from '../useJob';
import { useServices } from '../useServices';

export interface ExportChoices extends ScanOutput {
  name: string;
  folderId: string | null;
}

export type ScanExport = ReturnType<typeof useScanExport>;

/** Outlives the sheet, so that closing it to mend a page loses nothing that was typed. */
export function useScanExport({ session }: Scan) {
  const { scans } = useServices();
  const defaultFormat = useSettings((settings) => settings.defaultExport);
  const storedName = session.name ?? datedName('Scan', session.createdAt);
  const [choices, setChoices] = useState<ExportChoices>({
    name: storedName,
    format: defaultFormat,
    size: 'full',
    folderId: null,
  });
  const [isOpen, setIsOpen] = useState(false);
  const [jobId, setJobId] = useState<string | null>(null);
  const [isQueueing, whileQueueing] = useBusy();
  const { card, isLoading } = useJobCard(jobId);

  const { name, folderId, format, size } = choices;
  useEffect(
    () => scans.darkroom.setOutput(session.id, { format, size }),
    [scans, session.id, format, size],
  );

  const isStarting = isQueueing || isLoading;

  function keepName() {
    // Only for the next visit, so a failure is not worth a message.
    if (name !== storedName && !nameProblem(name)) scans.rename(session.id, name).catch(() => {});
  }

  return {
    isOpen,
    choices,
    card,
    isStarting,
    choose: (patch: Partial<ExportChoices>) => setChoices((known) => ({ ...known, ...patch })),
    open: () => setIsOpen(true),
    backToPages() {
      // The job would run unseen, on pages that the user goes on changing.
      if (isStarting) return;
      keepName();
      setIsOpen(false);
      setJobId(null);
    },
    start: () =>
      whileQueueing(async () => {
        Keyboard.dismiss();
        const { scanText, ocrScript } = useSettings.getState();
        const script = format === 'pdf' && scanText === 'searchable' ? ocrScript : undefined;
        setJobId(
          await scans.startExport(session.id, { name, folderId, output: { format, size }, script }),
        );
        keepName();
      }),
  };
}

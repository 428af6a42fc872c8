import { useEffect, useState } from 'react';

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
  const [choices, setChoices] = useState<ExportChoices>({
    name: datedName('Scan', session.createdAt),
    format: defaultFormat,
    size: 'full',
    folderId: null,
  });
  const [isOpen, setIsOpen] = useState(false);
  const [jobId, setJobId] = useState<string | null>(null);
  const [isStarting, whileStarting] = useBusy();
  const { card, isLoading } = useJobCard(jobId);

  const { name, folderId, format, size } = choices;
  useEffect(
    () => scans.darkroom.setOutput(session.id, { format, size }),
    [scans, session.id, format, size],
  );

  return {
    isOpen,
    choices,
    card,
    isStarting: isStarting || isLoading,
    choose: (patch: Partial<ExportChoices>) => setChoices((known) => ({ ...known, ...patch })),
    open: () => setIsOpen(true),
    backToPages() {
      setIsOpen(false);
      setJobId(null);
    },
    start: () =>
      whileStarting(() =>
        scans.startExport(session.id, { name, folderId, output: { format, size } }).then(setJobId),
      ),
  };
}

import { useEffect } from 'react';

import type { Scan } from '@/domain/scan';
import { useScanExport } from '@/hooks/scan/useScanExport';
import { useServices } from '@/hooks/useServices';
import { attempt } from '@/store/notices';

import { PageEditor } from './editor/PageEditor';
import { ExportSheet } from './export/ExportSheet';

export function ScanEditing({ scan }: { scan: Scan }) {
  const { scans } = useServices();
  const scanExport = useScanExport(scan);
  const { id } = scan.session;
  useEffect(() => attempt(scans.markEditing(id)), [scans, id]);

  return (
    <>
      <PageEditor scan={scan} onExport={scanExport.open} />
      {scanExport.isOpen && <ExportSheet scan={scan} scanExport={scanExport} />}
    </>
  );
}

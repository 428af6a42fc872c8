import type { ReactNode } from 'react';

import { BackToHome } from '@/components/shell/BackToHome';
import { AlwaysDark } from '@/components/ui/AlwaysDark';
import type { ScanPage } from '@/domain/scan';
import { useScan } from '@/hooks/scan/useScan';

interface WithScanPageProps {
  scanId: string;
  pageId: string;
  children(page: ScanPage): ReactNode;
}

/** The frame of a screen about one page of a scan. */
export function WithScanPage({ scanId, pageId, children }: WithScanPageProps) {
  const scan = useScan(scanId);
  if (scan === undefined) return null;
  const page = scan?.pages.find(({ id }) => id === pageId);
  return page ? <AlwaysDark>{children(page)}</AlwaysDark> : <BackToHome />;
}

import type { ScanFilter } from '@/domain/scan';

export const FILTER_LABELS: Record<ScanFilter, string> = {
  original: 'Original',
  grayscale: 'Grayscale',
  bw: 'B&W',
  enhance: 'Enhance',
};

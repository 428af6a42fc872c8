import { useLocalSearchParams } from 'expo-router';

import { ScanEditing } from '@/components/scan/ScanEditing';
import { BackToHome } from '@/components/shell/BackToHome';
import { useScan } from '@/hooks/scan/useScan';

export default function PageEditorRoute() {
  const scan = useScan(useLocalSearchParams<{ id: string }>().id);
  if (scan === undefined) return null;
  return scan ? <ScanEditing scan={scan} /> : <BackToHome />;
}

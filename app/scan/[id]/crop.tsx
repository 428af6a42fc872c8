import { useLocalSearchParams } from 'expo-router';

import { Crop } from '@/components/scan/crop/Crop';
import { WithScanPage } from '@/components/scan/WithScanPage';

export default function CropRoute() {
  const params = useLocalSearchParams<{ id: string; page: string }>();
  return (
    <WithScanPage scanId={params.id} pageId={params.page}>
      {(page) => <Crop page={page} />}
    </WithScanPage>
  );
}

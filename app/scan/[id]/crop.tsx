import { useLocalSearchParams } from 'expo-router';

import { Crop } from '@/components/scan/crop/Crop';
import { BackToHome } from '@/components/shell/BackToHome';
import { AlwaysDark } from '@/components/ui/AlwaysDark';
import { useScan } from '@/hooks/scan/useScan';

export default function CropRoute() {
  const params = useLocalSearchParams<{ id: string; page: string }>();
  const scan = useScan(params.id);
  if (scan === undefined) return null;
  const page = scan?.pages.find(({ id }) => id === params.page);
  return <AlwaysDark>{page ? <Crop page={page} /> : <BackToHome />}</AlwaysDark>;
}

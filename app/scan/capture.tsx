import { useLocalSearchParams } from 'expo-router';

import { Capture } from '@/components/scan/capture/Capture';
import { AlwaysDark } from '@/components/ui/AlwaysDark';

export default function CaptureRoute() {
  const { scan, retake } = useLocalSearchParams<{ scan?: string; retake?: string }>();
  return (
    <AlwaysDark>
      <Capture scanId={scan} retakePageId={retake} />
    </AlwaysDark>
  );
}

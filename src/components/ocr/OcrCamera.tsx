import { CameraScreen } from '@/components/scan/capture/CameraScreen';
import { AlwaysDark } from '@/components/ui/AlwaysDark';
import { goBack } from '@/hooks/navigation';
import { useOcrCamera } from '@/hooks/ocr/useOcrCamera';

export function OcrCamera() {
  const { isBusy, shoot, pickFromGallery } = useOcrCamera();
  return (
    <AlwaysDark>
      <CameraScreen
        title="Photograph the text"
        hint="Fill the frame with the text"
        shotCount={0}
        isBusy={isBusy}
        onShoot={shoot}
        onGallery={pickFromGallery}
        onDone={goBack}
      />
    </AlwaysDark>
  );
}

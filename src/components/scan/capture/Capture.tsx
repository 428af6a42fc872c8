import { type CaptureTarget, useCapture } from '@/hooks/scan/useCapture';
import { useScans } from '@/store/scans';
import { countOf } from '@/utils/wording';

import { UnfinishedScanCard } from '../UnfinishedScanCard';
import { CameraScreen } from './CameraScreen';
import { IntakeProgress } from './IntakeProgress';

export function Capture(target: CaptureTarget) {
  const capture = useCapture(target);
  const unfinished = useScans((state) => state.unfinished.at(0));

  const { pages, isBusy, intake } = capture;
  const isRetake = Boolean(target.retakePageId);
  const offer = !target.scanId && pages.length === 0 && !isBusy ? unfinished : undefined;

  return (
    <CameraScreen
      title={isRetake ? 'Retake page' : pages.length > 0 ? countOf(pages.length, 'page') : 'Scan'}
      hint={pages.length === 0 && !offer ? 'Keep all four corners in view' : undefined}
      shotCount={isRetake ? 0 : pages.length}
      isBusy={isBusy}
      onShoot={capture.shoot}
      onGallery={capture.pickFromGallery}
      onDone={capture.finish}
      renderNotices={(isLive) => (
        <>
          {offer && (
            <UnfinishedScanCard scan={offer} onResume={isLive ? capture.resume : capture.finish} />
          )}
          {intake && <IntakeProgress {...intake} />}
        </>
      )}
    />
  );
}

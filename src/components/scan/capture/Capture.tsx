import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import type { Shutter } from '@/domain/ports/camera';
import { useCameraPermission } from '@/hooks/scan/useCameraPermission';
import { type CaptureTarget, useCapture } from '@/hooks/scan/useCapture';
import { usePorts } from '@/hooks/usePorts';
import { useScans } from '@/store/scans';
import { SPACE } from '@/theme/metrics';
import { countOf } from '@/utils/wording';

import { UnfinishedScanCard } from '../UnfinishedScanCard';
import { CaptureBar } from './CaptureBar';
import { IntakeProgress } from './IntakeProgress';
import { NoCamera } from './NoCamera';
import { ViewfinderFrame } from './ViewfinderFrame';

export function Capture(target: CaptureTarget) {
  const { Viewfinder } = usePorts().camera;
  const { permission, askAgain } = useCameraPermission();
  const capture = useCapture(target);
  const shutter = useRef<Shutter>(null);
  const [lens, setLens] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const unfinished = useScans((state) => state.unfinished.at(0));

  const { pages, isBusy, intake } = capture;
  const isRetake = Boolean(target.retakePageId);
  const problem = lens === 'failed' ? 'failed' : permission !== 'granted' && permission;
  const isLive = permission === 'granted' && !problem;
  const offer = !target.scanId && pages.length === 0 && !isBusy ? unfinished : undefined;

  return (
    <Screen fill="stage">
      <Header
        way="close"
        title={isRetake ? 'Retake page' : pages.length > 0 ? countOf(pages.length, 'page') : 'Scan'}
      >
        {isLive && (
          <IconButton
            role="switch"
            aria-checked={isTorchOn}
            label="Torch"
            icon={isTorchOn ? 'flash' : 'flash-off-outline'}
            fill={isTorchOn ? 'primaryFill' : 'panel'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </Header>
      <View style={styles.middle}>
        {isLive && (
          <ViewfinderFrame shotCount={pages.length} hasHint={pages.length === 0 && !offer}>
            <Viewfinder
              ref={shutter}
              isTorchOn={isTorchOn}
              onReady={() => setLens((state) => (state === 'failed' ? state : 'ready'))}
              onError={() => setLens('failed')}
            />
          </ViewfinderFrame>
        )}
        {problem && (
          <NoCamera
            problem={problem}
            isBusy={isBusy}
            onTryAgain={problem === 'failed' ? () => setLens('starting') : askAgain}
            onGallery={capture.pickFromGallery}
          />
        )}
        <View style={[styles.notice, isLive && styles.overViewfinder]}>
          {offer && (
            <UnfinishedScanCard scan={offer} onResume={isLive ? capture.resume : capture.finish} />
          )}
          {intake && <IntakeProgress {...intake} />}
        </View>
      </View>
      {isLive && (
        <CaptureBar
          pageCount={isRetake ? 0 : pages.length}
          isReady={lens === 'ready'}
          isBusy={isBusy}
          onShoot={() => shutter.current && capture.shoot(shutter.current)}
          onGallery={capture.pickFromGallery}
          onDone={capture.finish}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1 },
  notice: { padding: SPACE.lg },
  overViewfinder: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});

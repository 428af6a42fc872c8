import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import type { Shutter } from '@/domain/ports/camera';
import { useCameraPermission } from '@/hooks/scan/useCameraPermission';
import { usePorts } from '@/hooks/usePorts';
import { SPACE } from '@/theme/metrics';

import { CaptureBar } from './CaptureBar';
import { NoCamera } from './NoCamera';
import { ViewfinderFrame } from './ViewfinderFrame';

interface CameraScreenProps {
  title: string;
  hint?: string;
  /** With any, the counter and Done appear. */
  shotCount: number;
  isBusy: boolean;
  onShoot(shutter: Shutter): void;
  onGallery(): void;
  onDone(): void;
  /** What lies over the foot of the viewfinder, or under the reason why there is none. */
  renderNotices?(isLive: boolean): ReactNode;
}

export function CameraScreen(props: CameraScreenProps) {
  const { title, hint, shotCount, isBusy, onShoot, onGallery, onDone, renderNotices } = props;
  const { Viewfinder } = usePorts().camera;
  const { permission, askAgain } = useCameraPermission();
  const shutter = useRef<Shutter>(null);
  const [lens, setLens] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const problem = lens === 'failed' ? 'failed' : permission !== 'granted' && permission;
  const isLive = permission === 'granted' && !problem;

  return (
    <Screen fill="stage">
      <Header way="close" title={title}>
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
          <ViewfinderFrame shotCount={shotCount} hint={hint}>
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
            onGallery={onGallery}
          />
        )}
        <View style={[styles.notice, isLive && styles.overViewfinder]}>
          {renderNotices?.(isLive)}
        </View>
      </View>
      {isLive && (
        <CaptureBar
          pageCount={shotCount}
          isReady={lens === 'ready'}
          isBusy={isBusy}
          onShoot={() => shutter.current && onShoot(shutter.current)}
          onGallery={onGallery}
          onDone={onDone}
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

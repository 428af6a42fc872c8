import { Camera as ExpoCamera, CameraView, type PermissionResponse } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPermission, ViewfinderProps } from '@/domain/ports/camera';

import { startTimeLimit } from './timeLimit';

// 12 MP holds an A4 page at 300 dpi. The default, the sensor's largest, only slows the shutter.
const PICTURE_SIZE = '4096x3072';

// Without `exif` and `skipProcessing`, the pixels are turned upright and the metadata dropped.
const SHOT = { quality: 0.92, imageType: 'jpg', maxDownsampling: 2, shutterSound: false } as const;

// A camera that another app holds, or that a policy has turned off, never opens and reports nothing.
const OPENING_LIMIT_S = 10;

function toPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps) {
  const view = useRef<CameraView>(null);
  const [isOpen, setIsOpen] = useState(false);

  const giveUp = useEffectEvent(onError);
  useEffect(() => {
    if (!isOpen) return startTimeLimit(OPENING_LIMIT_S, () => giveUp());
  }, [isOpen]);

  useImperativeHandle(ref, () => ({
    async shoot() {
      const picture = await view.current?.takePictureAsync({ ...SHOT });
      if (!picture) throw new Error('The camera is closed');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={view}
      facing="back"
      ratio="4:3"
      pictureSize={PICTURE_SIZE}
      enableTorch={isTorchOn}
      animateShutter={false}
      onCameraReady={() => {
        setIsOpen(true);
        onReady();
      }}
      onMountError={onError}
      style={styles.fill}
    />
  );
}

export const camera: Camera = {
  checkPermission: () => ExpoCamera.getCameraPermissionsAsync().then(toPermission),
  requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(toPermission),
  openSettings,
  Viewfinder,
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

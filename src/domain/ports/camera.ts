import type { ComponentType, Ref } from 'react';

/** `blocked` is a refusal that only the system's settings can undo. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

export interface Shutter {
  /** The address of the new photo. */
  shoot(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  isTorchOn: boolean;
  /** The shutter works from here on. */
  onReady(): void;
  onError(): void;
}

export interface Camera {
  checkPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

// An entry that breaks each promise about the bundle.
import 'canvaskit-wasm/package.json';
import 'react-native-web/package.json';

import { runCases } from '../../../../dev/hermes/cases';

export const loadTitle = () => import('./needsBuffer');
export const loadTool = (name: string) => import(/* @metro-ignore */ name);

const halve = (value: number) => value / 2;

export const followFinger = (onMove: (x: number) => void) => (x: number) => {
  'worklet';
  onMove(halve(x));
  return runCases({}, {});
};

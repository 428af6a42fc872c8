import { create } from 'zustand';

// Android's own limit between the taps of a double tap, and the time of a tap.
export const DOUBLE_TAP_MS = 400;

let lastTapAt = -Infinity;

export const useTapShield = create(() => ({ isUp: false }));

export const noteTap = () => void (lastTapAt = performance.now());

/**
 * Call when new controls have appeared. If a tap brought them, its twin in a double tap would
 * press whatever now lies under the finger, such as Delete, so touches are held off until it has passed.
 */
export function shieldFromSecondTap() {
  const remainingMs = lastTapAt + DOUBLE_TAP_MS - performance.now();
  if (remainingMs <= 0 || useTapShield.getState().isUp) return;
  useTapShield.setState({ isUp: true });
  setTimeout(() => useTapShield.setState({ isUp: false }), remainingMs);
}

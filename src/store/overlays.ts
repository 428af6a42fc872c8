import type { ReactNode } from 'react';
import { create } from 'zustand';

interface OverlaysState {
  /** Bottom to top. */
  layers: { id: string; content: ReactNode }[];
}

export const useOverlays = create<OverlaysState>(() => ({ layers: [] }));

export function putOverlay(id: string, content: ReactNode) {
  useOverlays.setState(({ layers }) => ({
    layers: layers.some((layer) => layer.id === id)
      ? layers.map((layer) => (layer.id === id ? { id, content } : layer))
      : [...layers, { id, content }],
  }));
}

export function removeOverlay(id: string) {
  useOverlays.setState(({ layers }) => ({ layers: layers.filter((layer) => layer.id !== id) }));
}

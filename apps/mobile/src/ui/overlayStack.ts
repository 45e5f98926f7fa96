import type { ReactNode } from 'react';
import { create } from 'zustand';

interface Layer {
  id: string;
  content: ReactNode;
  onClose: () => void;
}

interface OverlayStack {
  /** Every open overlay, the lowest first. */
  layers: readonly Layer[];
  /** The overlay whose modal is on screen. It stays there a moment after it closes. */
  presenterId: string | null;
}

export const useOverlayStack = create<OverlayStack>(() => ({ layers: [], presenterId: null }));

/** Puts a layer on top, or updates it where it lies. */
export function putLayer(layer: Layer): void {
  useOverlayStack.setState(({ layers }) => ({
    layers: layers.some(({ id }) => id === layer.id)
      ? layers.map((other) => (other.id === layer.id ? layer : other))
      : [...layers, layer],
  }));
}

export function removeLayer(id: string): void {
  useOverlayStack.setState(({ layers }) => ({ layers: layers.filter((layer) => layer.id !== id) }));
}

export function closeTopLayer(): void {
  useOverlayStack.getState().layers.at(-1)?.onClose();
}

export function setPresenter(presenterId: string | null): void {
  useOverlayStack.setState({ presenterId });
}

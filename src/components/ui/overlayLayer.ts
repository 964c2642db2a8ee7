import { createContext } from 'react';
import { createStore } from 'zustand';

export interface OverlayLayer {
  /** The overlays that want to open, in the order of their asking. */
  ids: string[];
  /** Where the tap landed that has just closed one. */
  closingTap?: { pageX: number; pageY: number };
}

export const createOverlayLayer = () => createStore<OverlayLayer>(() => ({ ids: [] }));

/** The layer above the app or, inside an overlay, the one above that. */
export const OverlayLayerContext = createContext(createOverlayLayer());

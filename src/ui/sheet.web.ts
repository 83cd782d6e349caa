import {
  createElement,
  useEffect,
  useEffectEvent,
  type ReactElement,
} from 'react';
import { create } from 'zustand';

import type { SheetProps } from './draggable-sheet';
import { showSnack } from './snackbar';

const FETCH_AHEAD_AFTER_MS = 1500;

const useLoaded = create<Partial<typeof import('./draggable-sheet')>>(
  () => ({}),
);

/** The gesture and animation libraries are a third of the app, so a browser fetches them once a screen with a sheet is up. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { DraggableSheet } = useLoaded();
  const { open, onClose } = props;
  const giveUp = useEffectEvent(() => {
    if (!open) return;
    onClose();
    showSnack("That couldn't open. Check your connection and try again.");
  });
  useEffect(() => {
    if (DraggableSheet) return undefined;
    const timer = setTimeout(
      () => void import('./draggable-sheet').then(useLoaded.setState, giveUp),
      open ? 0 : FETCH_AHEAD_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, [DraggableSheet, open]);
  return DraggableSheet ? createElement(DraggableSheet, props) : null;
}

import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface Layer {
  id: number;
  content: ReactNode;
  close: () => void;
}

export const useOverlays = create<{ layers: Layer[] }>(() => ({ layers: [] }));

let nextId = 0;

/** Shows a sheet or dialog, which keeps its own state, over everything. Returns what closes it. */
export function present(render: (close: () => void) => ReactNode, onClosed?: () => void) {
  const id = nextId++;
  function close() {
    useOverlays.setState(({ layers }) => ({ layers: layers.filter((layer) => layer.id !== id) }));
    onClosed?.();
  }
  Keyboard.dismiss();
  useOverlays.setState(({ layers }) => ({
    layers: [...layers, { id, close, content: render(close) }],
  }));
  return close;
}

/** Presents something that gives an answer; undefined when it is closed without one. */
export function ask<T>(render: (answer: (value?: T) => void) => ReactNode): Promise<T | undefined> {
  return new Promise((resolve) =>
    present(
      (close) =>
        render((value) => {
          resolve(value);
          close();
        }),
      () => resolve(undefined),
    ),
  );
}

export const closeOverlays = () => useOverlays.getState().layers.forEach(({ close }) => close());

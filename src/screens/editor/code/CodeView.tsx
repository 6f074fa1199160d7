'use dom';

import { redo, undo } from '@codemirror/commands';
import { findNext, findPrevious } from '@codemirror/search';
import { Compartment } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type Ref } from 'react';

import type { TextEdit } from '@/domain/textEdit';

import { createEditor, type EditorStatus, type Opening } from './createEditor';
import { findText } from './find';
import { lookOf, type Look } from './look';

const COMMANDS = {
  undo,
  redo,
  findNext,
  findPrevious,
  blur: (view: EditorView) => view.contentDOM.blur(),
  type(view: EditorView, text: string) {
    view.dispatch(view.state.replaceSelection(text), {
      scrollIntoView: true,
      userEvent: 'input.type',
    });
    view.focus();
  },
};

export type Command = keyof typeof COMMANDS;

// On a phone, every prop is sent to the web view again at each render. So the text is no prop:
// it is asked for once, and only the edits travel back.
interface Props extends Look {
  /** The text is read again when this changes. Null while there is none. */
  revision: number | null;
  find: string;
  read: () => Promise<Opening | null>;
  onEdits: (revision: number, edits: TextEdit[]) => void;
  onStatus: (status: EditorStatus) => void;
  /** Has `run(command, text)`. */
  ref: Ref<DOMImperativeFactory>;
  dom?: DOMProps;
}

const lookSlot = new Compartment();

export default function CodeView({ revision, find, isDark, fontSize, wrap, ref, ...app }: Props) {
  const frame = useRef<HTMLDivElement>(null);
  const [view, setView] = useState<EditorView>();
  const look = useMemo(() => lookOf({ isDark, fontSize, wrap }), [isDark, fontSize, wrap]);

  const read = useEffectEvent(app.read);
  const open = useEffectEvent((opening: Opening, parent: HTMLElement, of: number) =>
    createEditor(opening, {
      parent,
      look: lookSlot.of(look),
      onEdits: (edits) => app.onEdits(of, edits),
      onStatus: app.onStatus,
    }),
  );

  useEffect(() => {
    if (revision === null) return;
    let opened: EditorView | undefined;
    let isWanted = true;
    read().then((opening) => {
      if (isWanted && opening && frame.current)
        setView((opened = open(opening, frame.current, revision)));
    });
    return () => {
      isWanted = false;
      opened?.destroy();
    };
  }, [revision]);

  useEffect(() => view?.dispatch({ effects: lookSlot.reconfigure(look) }), [view, look]);
  useEffect(() => view && findText(view, find), [view, find]);

  // The keyboard shrinks the frame, which can leave the caret below it, and makes iOS shift the page.
  useEffect(() => {
    if (!view) return;
    const observer = new ResizeObserver(() => {
      window.scrollTo(0, 0);
      if (view.hasFocus) view.dispatch({ scrollIntoView: true });
    });
    observer.observe(view.dom);
    return () => observer.disconnect();
  }, [view]);

  useDOMImperativeHandle<DOMImperativeFactory>(
    ref,
    () => ({ run: (command, text) => view && COMMANDS[command as Command](view, String(text)) }),
    [view],
  );

  return <div ref={frame} style={{ position: 'absolute', inset: 0 }} />;
}

import {
  deleteCharBackwardStrict,
  history,
  historyKeymap,
  insertNewlineKeepIndent,
  redoDepth,
  standardKeymap,
  undoDepth,
} from '@codemirror/commands';
import { EditorState, type Extension } from '@codemirror/state';
import {
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  highlightSpecialChars,
  keymap,
  lineNumbers,
} from '@codemirror/view';

import type { TextEdit } from '@/domain/textEdit';

import { countMatches, finding, type Matches } from './find';
import { languageFor } from './languages';
import { exactEdits, keepLineEnds } from './lineEnds';

export interface Opening {
  name: string;
  text: string;
  line: number;
  readOnly: boolean;
  /** The app's words for those that CodeMirror says to a screen reader. */
  phrases: Record<string, string>;
}

export interface EditorStatus {
  line: number;
  canUndo: boolean;
  canRedo: boolean;
  matches: Matches | null;
}

interface Setting {
  parent: HTMLElement;
  look: Extension;
  onEdits(edits: TextEdit[]): void;
  onStatus(status: EditorStatus): void;
}

const statusOf = (state: EditorState): EditorStatus => ({
  line: state.doc.lineAt(state.selection.main.head).number,
  canUndo: undoDepth(state) > 0,
  canRedo: redoDepth(state) > 0,
  matches: countMatches(state),
});

/**
 * CodeMirror itself turns off autocorrect, capitals and spell checking. Without spell checking,
 * iOS leaves quotes and dashes alone too.
 */
export function createEditor(
  { name, text, line, readOnly, phrases }: Opening,
  { parent, look, onEdits, onStatus }: Setting,
) {
  const view = new EditorView({
    parent,
    doc: text,
    extensions: [
      keepLineEnds(text),
      history(),
      lineNumbers(),
      highlightActiveLine(),
      highlightActiveLineGutter(),
      highlightSpecialChars(),
      languageFor(name),
      finding,
      look,
      keymap.of([
        // The usual Enter and Backspace also take away spaces around the cursor.
        { key: 'Enter', run: insertNewlineKeepIndent, shift: insertNewlineKeepIndent },
        { key: 'Backspace', run: deleteCharBackwardStrict, shift: deleteCharBackwardStrict },
        ...standardKeymap,
        ...historyKeymap,
      ]),
      EditorState.phrases.of(phrases),
      EditorState.readOnly.of(readOnly),
      EditorState.changeFilter.of(() => !readOnly),
      EditorView.editable.of(!readOnly),
      EditorView.contentAttributes.of({ 'aria-label': name, tabindex: '0' }),
      EditorView.scrollMargins.of(({ defaultLineHeight }) => ({ bottom: defaultLineHeight })),
      EditorView.updateListener.of(({ transactions, state }) => {
        for (const step of transactions) if (step.docChanged) onEdits(exactEdits(step));
        if (transactions.length > 0) onStatus(statusOf(state));
      }),
    ],
  });
  const { doc } = view.state;
  const anchor = doc.line(Math.max(1, Math.min(line, doc.lines))).from;
  view.dispatch({
    selection: { anchor },
    effects: EditorView.scrollIntoView(anchor, { y: 'center' }),
  });
  return view;
}

import { history } from '@codemirror/commands';
import { EditorState, type Transaction } from '@codemirror/state';

import { applyEdits } from '@/domain/textEdit';
import { exactEdits, keepLineEnds } from '@/screens/editor/code/lineEnds';

/** The editor without its view. `text` is what the app holds, and would save. */
export function startEditing(text: string) {
  const editor = {
    text,
    state: EditorState.create({ doc: text, extensions: [keepLineEnds(text), history()] }),
    dispatch(step: Transaction) {
      editor.text = applyEdits(editor.text, JSON.parse(JSON.stringify(exactEdits(step))));
      editor.state = step.state;
    },
  };
  return editor;
}

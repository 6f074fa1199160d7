import { invertedEffects } from '@codemirror/commands';
import { StateEffect, StateField, type EditorState, type Transaction } from '@codemirror/state';

import { applyEdits, type TextEdit } from '@/domain/textEdit';

// CodeMirror knows one kind of line break, and a file can mix three. So each break's real
// spelling is kept beside the document, as one digit: its place in this list.
const SPELLINGS = ['\n', '\r\n', '\r'];
const CRLF = '1';

interface LineEnds {
  breaks: string;
  /** The file's most common one, which new lines take. */
  usual: string;
}

function readLineEnds(text: string): LineEnds {
  const breaks = (text.match(/\r\n?|\n/g) ?? []).map((end) => SPELLINGS.indexOf(end)).join('');
  const counts = SPELLINGS.map((_, digit) => breaks.split(`${digit}`).length);
  return { breaks, usual: `${counts.indexOf(Math.max(...counts))}` };
}

const breaksBefore = (state: EditorState, position: number) =>
  state.doc.lineAt(position).number - 1;

const restore = StateEffect.define<LineEnds>();

const lineEnds = StateField.define<LineEnds>({
  create: () => readLineEnds(''),
  update(ends, { effects, changes, startState }) {
    // Where several steps are undone at once, the earliest comes last.
    const restored = effects.filter((effect) => effect.is(restore)).pop();
    if (restored) return restored.value;
    const edits: TextEdit[] = [];
    changes.iterChanges((from, to, _newFrom, _newTo, inserted) =>
      edits.push({
        from: breaksBefore(startState, from),
        to: breaksBefore(startState, to),
        insert: ends.usual.repeat(inserted.lines - 1),
      }),
    );
    const breaks = applyEdits(ends.breaks, edits);
    return breaks === ends.breaks ? ends : { ...ends, breaks };
  },
});

/** Remembers how each line of `text` ends, through every edit, undo and redo. */
export const keepLineEnds = (text: string) => [
  lineEnds.init(() => readLineEnds(text)),
  invertedEffects.of(({ docChanged, startState }) =>
    docChanged ? [restore.of(startState.field(lineEnds))] : [],
  ),
];

function exactPosition(state: EditorState, position: number) {
  const { breaks } = state.field(lineEnds);
  let exact = position;
  for (let at = breaksBefore(state, position); at-- > 0;) if (breaks[at] === CRLF) exact++;
  return exact;
}

function exactSlice(state: EditorState, from: number, to: number) {
  const { breaks } = state.field(lineEnds);
  let at = breaksBefore(state, from);
  return state.sliceDoc(from, to).replace(/\n/g, (end) => SPELLINGS[Number(breaks[at++])] ?? end);
}

/** What a transaction does to the file's exact text. */
export function exactEdits({ changes, startState, state }: Transaction): TextEdit[] {
  const edits: TextEdit[] = [];
  changes.iterChanges((from, to, newFrom, newTo) =>
    edits.push({
      from: exactPosition(startState, from),
      to: exactPosition(startState, to),
      insert: exactSlice(state, newFrom, newTo),
    }),
  );
  return edits;
}

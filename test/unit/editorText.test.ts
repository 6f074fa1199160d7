import { isolateHistory, redo, undo } from '@codemirror/commands';
import fc from 'fast-check';

import { openText, saveText } from '@/services/files/text';
import { sourceOf } from '@/services/files/upload';
import { memoryFileStore } from '@test/fakes/memoryFileStore';
import { startEditing } from '@test/support/editing';

const ENDS = ['\n', '\r\n', '\r'];
const PIECES = [...ENDS, ...ENDS, 'a', ' ', '\t', 'ñ', '\u2028', '\x85', '`', '$&', '</script>'];

const anyText = (maxLength: number) => fc.string({ unit: fc.constantFrom(...PIECES), maxLength });
const anyEdits = fc.array(
  fc.record({ at: fc.nat(), length: fc.nat(12), insert: anyText(3), pause: fc.boolean() }),
  { minLength: 1, maxLength: 8 },
);

/** One entry for each position in the editor. */
const positions = (text: string): string[] => text.match(/\r\n|[^]/g) ?? [];

function commonestEnd(text: string) {
  const count = (end: string) => positions(text).filter((each) => each === end).length;
  return ENDS.reduce((best, end) => (count(end) > count(best) ? end : best));
}

test('any edits leave every other byte as it was, and undo and redo are exact', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('', '\ufeff'),
      anyText(40),
      anyEdits,
      async (mark, text, edits) => {
        const store = memoryFileStore();
        await store.put('/file', sourceOf(Buffer.from(mark + text)));
        const opened = await openText(store, '/file');
        const editor = startEditing(opened.text);
        const expected = positions(text);

        for (const { at, length, insert, pause } of edits) {
          const from = at % (expected.length + 1);
          const to = Math.min(from + length, expected.length);
          const annotations = pause ? isolateHistory.of('before') : [];
          editor.dispatch(editor.state.update({ changes: { from, to, insert }, annotations }));
          const typed = positions(insert).map((each) =>
            ENDS.includes(each) ? commonestEnd(text) : each,
          );
          expected.splice(from, to - from, ...typed);
        }
        await saveText(store, opened, editor.text);
        expect((await openText(store, '/file')).bytes).toEqual(
          Buffer.from(mark + expected.join('')),
        );

        while (undo(editor));
        expect(editor.text).toBe(text);
        while (redo(editor));
        expect(editor.text).toBe(expected.join(''));
      },
    ),
    { seed: 4, numRuns: 1000 },
  ));

test.each([
  ['a\r\nb', 'x\r\ny\r\na\r\nb'],
  ['a\rb\r', 'x\ry\ra\rb\r'],
  ['a\nb\r\nc\r\n', 'x\r\ny\r\na\nb\r\nc\r\n'],
  ['a', 'x\ny\na'],
])('lines pasted into %j take its own ending', (text, expected) => {
  const editor = startEditing(text);
  editor.dispatch(editor.state.update({ changes: { from: 0, insert: 'x\ny\r\n' } }));
  expect(editor.text).toBe(expected);
});

test('moving text edits two places at once', () => {
  const editor = startEditing('a\r\nb\nc\r\nd');
  const changes = [
    { from: 0, to: 2 },
    { from: 6, insert: 'a\n' },
  ];
  editor.dispatch(editor.state.update({ changes }));
  expect(editor.text).toBe('b\nc\r\na\r\nd');
});

/** Replaces a stretch of a file's exact text, line ends included. */
export interface TextEdit {
  from: number;
  to: number;
  insert: string;
}

/** The edits are in order, and all their positions refer to `text`. */
export function applyEdits(text: string, edits: TextEdit[]): string {
  let [edited, at] = ['', 0];
  for (const { from, to, insert } of edits) {
    edited += text.slice(at, from) + insert;
    at = to;
  }
  return edited + text.slice(at);
}

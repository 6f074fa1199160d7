import {
  closeSearchPanel,
  findNext,
  getSearchQuery,
  openSearchPanel,
  search,
  searchPanelOpen,
  SearchQuery,
  setSearchQuery,
} from '@codemirror/search';
import type { EditorState } from '@codemirror/state';
import { EditorView } from '@codemirror/view';

const MOST_COUNTED = 999;

export interface Matches {
  /** Which one is selected, from 1; 0 for none. */
  current: number;
  count: number;
  hasMore: boolean;
}

// The find field is the app's own. CodeMirror marks matches only while it has a panel open.
export const finding = search({
  createPanel: () => ({ dom: document.createElement('div') }),
  scrollToMatch: (range) => EditorView.scrollIntoView(range, { y: 'center' }),
});

// iOS can curl the quotes and join the dashes typed into that field.
const patternFor = (typed: string) =>
  typed
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
    .replace(/[‘’]/g, "['‘’]")
    .replace(/[“”«»]/g, '["$&]')
    .replace(/—/g, '(?:—|--)');

/** Marks every match, and goes to the first one from the cursor on. */
export function findText(view: EditorView, typed: string) {
  if (typed === '') return void closeSearchPanel(view);
  openSearchPanel(view);
  view.dispatch({
    effects: setSearchQuery.of(new SearchQuery({ search: patternFor(typed), regexp: true })),
    selection: { anchor: view.state.selection.main.from },
  });
  findNext(view);
}

export function countMatches(state: EditorState): Matches | null {
  if (!searchPanelOpen(state) || !getSearchQuery(state).valid) return null;
  const { main } = state.selection;
  const cursor = getSearchQuery(state).getCursor(state);
  const matches = { current: 0, count: 0, hasMore: false };
  for (let match = cursor.next(); !match.done; match = cursor.next()) {
    if (matches.count === MOST_COUNTED) return { ...matches, hasMore: true };
    matches.count++;
    if (match.value.from === main.from && !main.empty) matches.current = matches.count;
  }
  return matches;
}

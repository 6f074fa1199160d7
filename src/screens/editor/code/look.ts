import { HighlightStyle, syntaxHighlighting } from '@codemirror/language';
import { EditorView } from '@codemirror/view';
import { tags } from '@lezer/highlight';

import { darkPalette, lightPalette } from '@/theme/palette';

export interface Look {
  isDark: boolean;
  fontSize: number;
  wrap: boolean;
}

export function lookOf({ isDark, fontSize, wrap }: Look) {
  const { raised, ink, muted, hairline, tones } = isDark ? darkPalette : lightPalette;
  const { accent, info, success, warning, danger } = tones;
  const frame = EditorView.theme(
    {
      '&': { height: '100%', color: ink, backgroundColor: raised, fontSize: `${fontSize}px` },
      '&.cm-focused': { outline: 'none' },
      '.cm-scroller': {
        fontFamily: 'Menlo, monospace',
        fontVariantLigatures: 'none',
        lineHeight: '1.6',
        colorScheme: isDark ? 'dark' : 'light',
        overscrollBehavior: 'contain',
      },
      '.cm-content': { padding: '12px 0 32px', caretColor: accent.text },
      '.cm-line': { padding: '0 12px 0 10px' },
      '.cm-gutters': {
        color: muted,
        backgroundColor: raised,
        borderRight: `1px solid ${hairline}`,
      },
      '.cm-lineNumbers .cm-gutterElement': { minWidth: '40px', padding: '0 8px' },
      '.cm-activeLine': { backgroundColor: isDark ? darkPalette.page : lightPalette.well },
      '.cm-activeLineGutter': { color: accent.text, backgroundColor: accent.tint },
      '.cm-specialChar': { color: danger.text },
      '.cm-panels': { display: 'none' },
      '.cm-searchMatch': {
        backgroundColor: warning.tint,
        borderRadius: '2px',
        outline: `1px solid ${warning.hue}`,
      },
      '.cm-searchMatch, .cm-searchMatch *': { color: ink },
      '.cm-searchMatch-selected': { outline: `2px solid ${warning.hue}` },
    },
    { dark: isDark },
  );
  const syntax = HighlightStyle.define([
    { tag: tags.comment, color: muted, fontStyle: 'italic' },
    { tag: [tags.meta, tags.angleBracket], color: muted },
    { tag: [tags.keyword, tags.tagName], color: accent.text },
    { tag: [tags.string, tags.quote, tags.regexp], color: success.text },
    { tag: [tags.literal, tags.atom, tags.null, tags.className], color: warning.text },
    {
      tag: [
        tags.propertyName,
        tags.typeName,
        tags.function(tags.variableName),
        tags.definition(tags.variableName),
      ],
      color: info.text,
    },
    { tag: tags.heading, color: accent.text, fontWeight: '600' },
    { tag: tags.invalid, color: danger.text },
  ]);
  return [frame, syntaxHighlighting(syntax), wrap ? EditorView.lineWrapping : []];
}

import type { DOMImperativeFactory } from 'expo/dom';
import { createRef, lazy, Suspense, useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Loading } from '@/components/state/Loading';
import type { TextEdit } from '@/domain/textEdit';
import { useBottomInset } from '@/hooks/useBottomInset';
import { t } from '@/i18n';
import { useOverlays } from '@/stores/overlays';
import { textVariants, themedStyles, usePalette } from '@/theme';

import type { Command } from './code/CodeView';
import type { EditorStatus } from './code/createEditor';
import { EditorToolbar, FindBar } from './EditorToolbar';
import type { Draft } from './useTextFile';

const CodeView = lazy(() => import('./code/CodeView'));

// Expo ties a ref to its first web view for good, so a new view needs a new ref.
const newWebView = (id: number) => ({ id, handle: createRef<DOMImperativeFactory>() });

const phrases = () => ({
  'current match': t('editor.spoken.match'),
  'on line': t('editor.spoken.onLine'),
  'Control character': t('editor.spoken.control'),
  'Selection deleted': t('editor.spoken.deleted'),
});

interface Props {
  name: string;
  /** Null while the file is on its way. The web view starts meanwhile, and shows nothing. */
  draft: Draft | null;
  line: number;
  onEdits: (revision: number, edits: TextEdit[]) => void;
  /** Between the text and its toolbar. */
  children: ReactNode;
}

/** The text and its toolbar, in whatever room the keyboard leaves. */
export function EditorPane({ name, draft, line, onEdits, children }: Props) {
  const styles = useStyles();
  const { isDark } = usePalette();
  const { fontScale } = useWindowDimensions();
  const [{ id, handle }, setWebView] = useState(() => newWebView(0));
  const [status, setStatus] = useState<EditorStatus | null>(null);
  const [wrap, setWrap] = useState(true);
  const [find, setFind] = useState<string | null>(null);
  const readOnly = !draft?.saved.isUtf8;

  const inset = useBottomInset();
  const { height: keyboardShift } = useReanimatedKeyboardAnimation();
  const keyboardRoom = useAnimatedStyle(() => ({ height: Math.max(inset, -keyboardShift.get()) }));

  // A sheet dismisses the keyboard of a native field only.
  const isCovered = useOverlays(({ layers }) => layers.length > 0);
  useEffect(() => {
    if (isCovered) handle.current?.run?.('blur');
  }, [isCovered, handle]);

  const run = (command: Command, text = '') => handle.current?.run?.(command, text);
  // Android cannot use a web view again once the system has ended its process.
  const replaceWebView = () => setWebView(newWebView(id + 1));
  // Android's web view follows the system's text size by itself.
  const scale = Platform.OS === 'ios' ? Math.min(fontScale, 2) : 1;

  return (
    <>
      <View style={styles.text}>
        <Suspense>
          <CodeView
            key={id}
            ref={handle}
            {...{ isDark, wrap, onEdits }}
            revision={draft?.revision ?? null}
            fontSize={textVariants.body.fontSize * scale}
            find={find ?? ''}
            read={async () =>
              draft && {
                name,
                text: draft.text,
                line: status?.line ?? line,
                readOnly,
                phrases: phrases(),
              }
            }
            onStatus={setStatus}
            dom={{
              style: styles.webView,
              scrollEnabled: false,
              hideKeyboardAccessoryView: true,
              automaticallyAdjustContentInsets: false,
              contentInsetAdjustmentBehavior: 'never',
              onContentProcessDidTerminate: replaceWebView,
              onRenderProcessGone: replaceWebView,
            }}
          />
        </Suspense>
        {!status && (
          <View style={StyleSheet.absoluteFill}>
            <Loading />
          </View>
        )}
      </View>
      {children}
      {status &&
        (find === null ? (
          <EditorToolbar
            {...{ status, run, readOnly, wrap }}
            onWrap={setWrap}
            onFind={() => setFind('')}
          />
        ) : (
          <FindBar matches={status.matches} run={run} typed={find} onChange={setFind} />
        ))}
      <Animated.View style={keyboardRoom} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  text: {
    flex: 1,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.raised,
  },
  webView: { backgroundColor: palette.raised },
}));

import { useImperativeHandle, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';

import type { Visit } from '@/domain/browser';

import { LOGOUT_WAIT_MS, type WebPageProps } from './WebPage.types';

const WIPE_WAIT_MS = 300;

// The library hands whatever misses this list to any app that takes it, so nothing may miss.
const EVERY_ORIGIN = ['*'];

function sourceOf({ url, form }: Visit): WebViewProps['source'] {
  if (form === undefined) return { uri: url };
  // Android sets this header itself, and warns when it is given one.
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
  return { uri: url, method: 'POST', body: form, ...(Platform.OS === 'ios' && { headers }) };
}

export function WebPage({ ref, title, visit, mayFollow, onChange, onHttpError }: WebPageProps) {
  const view = useRef<WebView>(null);
  const onLoadEnd = useRef(() => {});
  const [wiping, setWiping] = useState(false);

  const go = (how: 'assign' | 'replace', url: string) =>
    view.current?.injectJavaScript(`location.${how}(${JSON.stringify(url)}); true;`);
  // With its fragment, the same address would only scroll.
  const load = (url: string) => go('replace', url.replace(/#.*/, ''));
  const fail = () => onChange({ failed: true });

  const untilLoaded = (atMostMs: number) =>
    new Promise<void>((resolve) => {
      onLoadEnd.current = resolve;
      setTimeout(resolve, atMostMs);
    });

  useImperativeHandle(ref, () => ({
    load,
    goBack: () => view.current?.goBack(),
    async close(logoutUrl) {
      if (logoutUrl) {
        load(logoutUrl);
        await untilLoaded(LOGOUT_WAIT_MS);
      }
      if (Platform.OS !== 'android') return;
      setWiping(true);
      await untilLoaded(WIPE_WAIT_MS);
    },
  }));

  // Android has one cookie jar, which is emptied only when an incognito view is made.
  if (wiping) {
    return (
      <WebView key="wipe" incognito source={{ html: '' }} onLoadEnd={() => onLoadEnd.current()} />
    );
  }
  return (
    <WebView
      ref={view}
      accessibilityLabel={title}
      source={sourceOf(visit)}
      incognito
      cacheEnabled={false}
      saveFormDataDisabled
      thirdPartyCookiesEnabled={false}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={({ url, isTopFrame, navigationType }) => {
        // Only iOS asks about a page's own frames, and only iOS would post a form a second time.
        if (isTopFrame === false) return true;
        if (!mayFollow(url)) return false;
        if (navigationType === 'formresubmit') load(url);
        return navigationType !== 'formresubmit';
      }}
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (mayFollow(targetUrl)) go('assign', targetUrl);
      }}
      onNavigationStateChange={({ url, canGoBack }) =>
        onChange(url.startsWith('http') ? { url, canGoBack } : { canGoBack })
      }
      onLoadProgress={({ nativeEvent: { progress } }) => onChange({ progress })}
      onLoadEnd={() => onLoadEnd.current()}
      onHttpError={({ nativeEvent: { url } }) => onHttpError(url)}
      onError={(event) => {
        // Keeps the library's own error page away.
        event.preventDefault();
        fail();
      }}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
    />
  );
}

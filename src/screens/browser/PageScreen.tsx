import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Body } from '@/components/screen/Body';
import { Screen } from '@/components/screen/Screen';
import { Notice } from '@/components/state/Notice';
import { hostOf, judgeLink } from '@/domain/browser';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useOnline } from '@/hooks/useOnline';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { WebPage } from '@/platform/WebPage';
import type { PageState, WebPageHandle } from '@/platform/WebPage.types';
import { GUTTER, themedStyles } from '@/theme';

import { openOutside } from './openOutside';
import type { PlannedVisit } from './useVisit';

interface Props extends PlannedVisit {
  title: string;
  onRestart: () => void;
}

const STARTING = { progress: 0, canGoBack: false, failed: false };
const ENCRYPTED = { icon: 'lock-closed', tone: 'success' } as const;

export function PageScreen({ title, opening, visit, onRefused, onRestart }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const online = useOnline();
  const marginBottom = useBottomInset();
  const view = useRef<WebPageHandle>(null);
  const [page, setPage] = useState<PageState>({ ...STARTING, url: visit.url });
  const [refused, setRefused] = useState(false);

  const host = hostOf(page.url);
  const atLogin = visit.form !== undefined && page.url === visit.url;
  const canGoBack = page.canGoBack && !page.failed;
  const goBack = () => view.current?.goBack();
  useAndroidBack(goBack, canGoBack);

  const leave = useTask(async (action: NavigationAction) => {
    await view.current?.close(online && visit.origin ? `${visit.origin}/logout/` : null);
    navigation.dispatch(action);
  });
  usePreventRemove(true, ({ data }) => leave.run(data.action));

  function mayFollow(url: string) {
    const verdict = judgeLink(url, visit.origin);
    // Some hosts send the logout on to their own site.
    if (verdict === 'leave' && !leave.busy) void openOutside(url);
    return verdict === 'stay';
  }

  function noteRefusal(url: string) {
    if (!visit.form || url !== visit.url) return;
    setRefused(true);
    onRefused();
  }

  // A signed-in page's own address holds its session token.
  const toSystemBrowser = () => openOutside(visit.origin ? opening.url : page.url);

  const actions = (
    <>
      <IconButton
        icon="refresh"
        label={t('browser.reload')}
        disabled={atLogin && !refused}
        onPress={() => view.current?.load(page.url)}
      />
      {canGoBack ? (
        <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
      ) : (
        !visit.origin && (
          <IconButton
            icon="open-outline"
            label={t('browser.openOutside')}
            onPress={toSystemBrowser}
          />
        )
      )}
    </>
  );

  return (
    <Screen
      title={title}
      note={{ text: host, ...(page.url.startsWith('https:') && !page.failed && ENCRYPTED) }}
      onBack={canGoBack ? goBack : undefined}
      actions={!page.failed && actions}
    >
      {refused && atLogin && (
        <View style={styles.banner}>
          <Banner tone="warning" message={t('browser.refused')} />
        </View>
      )}
      {page.failed && (
        <Body>
          <Notice
            icon="alert-circle-outline"
            tone="danger"
            title={t('browser.failed.title')}
            message={t('browser.failed.message', { host })}
          >
            <Button variant="tinted" label={t('common.retry')} onPress={onRestart} />
            <Button variant="plain" label={t('browser.openOutside')} onPress={toSystemBrowser} />
          </Notice>
        </Body>
      )}
      {/* A failed page stays mounted, since only it can log out. */}
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        enabled={Platform.OS === 'android'}
        aria-hidden={page.failed}
        style={page.failed ? styles.folded : [styles.page, { marginBottom }]}
      >
        <WebPage
          ref={view}
          title={title}
          visit={visit}
          mayFollow={mayFollow}
          onChange={(change) => setPage((before) => ({ ...before, ...change }))}
          onHttpError={noteRefusal}
        />
        {page.progress < 1 && (
          <View
            accessible
            role="progressbar"
            aria-label={t('common.loading')}
            style={[styles.progress, { width: `${Math.max(10, page.progress * 100)}%` }]}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: { paddingHorizontal: GUTTER, paddingBottom: 12 },
  page: { flex: 1, borderTopWidth: 1, borderTopColor: palette.hairline },
  folded: { height: 0, overflow: 'hidden' },
  progress: { position: 'absolute', height: 3, backgroundColor: palette.tones.accent.hue },
}));

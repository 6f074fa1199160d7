import { useState } from 'react';

import { Button } from '@/components/Button';
import { AwaitData } from '@/components/screen/AwaitData';
import { Body } from '@/components/screen/Body';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { Notice } from '@/components/state/Notice';
import { hostOf } from '@/domain/browser';
import { t } from '@/i18n';

import { openOutside } from './openOutside';
import { PageScreen } from './PageScreen';
import { useVisit } from './useVisit';

type Params = ScreenProps<'Browser'>['route']['params'];

export function BrowserScreen({ route }: ScreenProps<'Browser'>) {
  const [attempt, setAttempt] = useState(0);
  return <Attempt key={attempt} params={route.params} onRestart={() => setAttempt(attempt + 1)} />;
}

function Attempt({ params, onRestart }: { params: Params; onRestart: () => void }) {
  const { title } = params;
  return (
    <AwaitData title={title} query={useVisit(params)}>
      {(planned) =>
        planned.opening.way === 'systemBrowser' ? (
          <PinnedHost title={title} url={planned.opening.url} />
        ) : (
          <PageScreen {...planned} title={title} onRestart={onRestart} />
        )
      }
    </AwaitData>
  );
}

function PinnedHost({ title, url }: { title: string; url: string }) {
  return (
    <Screen title={title}>
      <Body>
        <Notice
          icon="compass-outline"
          title={t('browser.pinned.title')}
          message={t('browser.pinned.message', { host: hostOf(url) })}
        >
          <Button
            icon="open-outline"
            label={t('browser.openOutside')}
            onPress={() => openOutside(url)}
          />
        </Notice>
      </Body>
    </Screen>
  );
}

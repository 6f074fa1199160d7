import type { ReactNode } from 'react';
import { Share } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { copyText } from '@/components/copyText';
import { FactList } from '@/components/FactList';
import { Body } from '@/components/screen/Body';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { NoData } from '@/components/state/QueryState';
import { encryptionOf, type MailSettings } from '@/domain/mailbox';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';

import { mailSettingsQuery } from '../queries';
import { useWebmail } from './useWebmail';

export function SetupScreen({ route }: ScreenProps<'MailboxSetup'>) {
  return (
    <Screen title={t('mailboxes.setup.title')}>
      <SetupCard email={route.params.email} />
    </Screen>
  );
}

const groupsOf = (settings: MailSettings) =>
  (['incoming', 'outgoing'] as const).map((direction) => {
    const server = settings[direction];
    return {
      title: [t(`mailboxes.setup.${direction}`), server.protocol, encryptionOf(server)].join(' · '),
      facts: [
        { label: t('mailboxes.setup.server', { protocol: server.protocol }), value: server.host },
        {
          label: t('mailboxes.setup.port', { protocol: server.protocol }),
          value: `${server.port}`,
        },
        { label: t('mailboxes.setup.user', { protocol: server.protocol }), value: server.username },
      ],
    };
  });

function share(email: string, settings: MailSettings) {
  const paragraphs = groupsOf(settings).map(({ title, facts }) =>
    [title, ...facts.map(({ label, value }) => `${label}: ${value}`)].join('\n'),
  );
  const message = [t('mailboxes.setup.heading', { email }), ...paragraphs].join('\n\n');
  return Share.share({ message }).catch(() => copyText(message));
}

/** The children come first, and show even when the settings cannot be read. */
export function SetupCard({ email, children }: { email: string; children?: ReactNode }) {
  const query = useServerQuery(mailSettingsQuery(email));
  const webmail = useWebmail(email);
  const settings = query.data;
  return (
    <Body onRefresh={query.refetch}>
      {children}
      {settings ? (
        groupsOf(settings).map(({ title, facts }) => (
          <Section key={title} title={title}>
            <FactList facts={facts} />
          </Section>
        ))
      ) : (
        <NoData query={query} />
      )}
      <ButtonRow>
        {settings && (
          <Button
            variant="tinted"
            icon="share-outline"
            label={t('mailboxes.setup.share')}
            onPress={() => share(email, settings)}
          />
        )}
        {webmail && <Button variant="tinted" {...webmail} />}
      </ButtonRow>
    </Body>
  );
}

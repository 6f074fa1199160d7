import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Meter, usageTone } from '@/components/Meter';
import { Pills } from '@/components/Pills';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { mailboxShare, mailboxViews, type Mailbox } from '@/domain/mailbox';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { formatUsage } from '@/i18n/format';
import { mailboxesQuery } from '@/stores/accountQueries';

const VIEWS = ['fullest', 'byName'] as const;
const addressOf = ({ email }: Mailbox) => email;

export function MailboxesTab() {
  const navigation = useNavigation();
  const mailboxes = useServerQuery(mailboxesQuery);
  const [view, setView] = useState<(typeof VIEWS)[number]>('fullest');
  const views = VIEWS.map((value) => ({ value, label: t(`mailboxes.views.${value}`) }));

  return (
    <QueryList
      query={mailboxes}
      keyOf={addressOf}
      renderRow={(mailbox) => <MailboxRow mailbox={mailbox} />}
      searchText={addressOf}
      searchPlaceholder={t('mailboxes.search', { count: mailboxes.data?.length ?? 0 })}
      arrange={mailboxViews[view]}
      viewKey={view}
      filters={
        <Pills
          scrolls
          label={t('mailboxes.views.label')}
          options={views}
          value={view}
          onChange={setView}
        />
      }
      empty={{
        icon: 'mail-outline',
        title: t('mailboxes.empty.title'),
        message: t('mailboxes.empty.message'),
      }}
      add={{ label: t('mailboxes.new'), onPress: () => navigation.navigate('NewMailbox') }}
    />
  );
}

function MailboxRow({ mailbox }: { mailbox: Mailbox }) {
  const navigation = useNavigation();
  const { email, usedMB, quotaMB } = mailbox;
  const share = mailboxShare(mailbox);
  return (
    <Row
      icon="mail-outline"
      tone={usageTone(share)}
      title={email}
      detail={formatUsage(usedMB, quotaMB)}
      onPress={() => navigation.navigate('Mailbox', { email })}
    >
      {quotaMB !== null && <Meter share={share} tone={usageTone(share)} />}
    </Row>
  );
}

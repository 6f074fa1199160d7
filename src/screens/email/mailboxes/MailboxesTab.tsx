import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import type { BadgeProps } from '@/components/Badge';
import { Meter, usageTone } from '@/components/Meter';
import { pickOption } from '@/components/overlay/pickOption';
import { Pill, Pills } from '@/components/Pills';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { domainOptions } from '@/domain/domain';
import { mailboxShare, mailboxViews, restrictionsOf, type Mailbox } from '@/domain/mailbox';
import { fullness } from '@/domain/usage';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { formatUsage } from '@/i18n/format';
import { mailboxesQuery } from '@/stores/accountQueries';

const VIEWS = ['fullest', 'byName', 'restricted'] as const;
const addressOf = ({ email }: Mailbox) => email;

export function MailboxesTab() {
  const navigation = useNavigation();
  const mailboxes = useServerQuery(mailboxesQuery);
  const [view, setView] = useState<(typeof VIEWS)[number]>('fullest');
  const [domain, setDomain] = useState('');
  const domains = useMemo(
    () => [...new Set(mailboxes.data?.map((mailbox) => mailbox.domain))].sort(),
    [mailboxes.data],
  );
  const arrange = useCallback(
    (all: readonly Mailbox[]) =>
      mailboxViews[view](domain ? all.filter((mailbox) => mailbox.domain === domain) : all),
    [view, domain],
  );

  async function pickDomain() {
    const options = [{ value: '', label: t('mailboxes.allDomains') }, ...domainOptions(domains)];
    setDomain((await pickOption({ title: t('common.domain'), options, value: domain })) ?? domain);
  }

  return (
    <QueryList
      query={mailboxes}
      keyOf={addressOf}
      renderRow={(mailbox) => <MailboxRow mailbox={mailbox} />}
      searchText={addressOf}
      searchPlaceholder={t('mailboxes.search', { count: mailboxes.data?.length ?? 0 })}
      arrange={arrange}
      viewKey={`${view}/${domain}`}
      filters={
        <Pills
          scrolls
          label={t('mailboxes.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`mailboxes.views.${value}`) }))}
          value={view}
          onChange={setView}
        >
          {(domains.length > 1 || domain !== '') && (
            <Pill
              label={domain || t('common.domain')}
              icon="chevron-down"
              selected={domain !== ''}
              onPress={pickDomain}
            />
          )}
        </Pills>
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

function badgesOf(mailbox: Mailbox): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (fullness(mailboxShare(mailbox)) === 'full')
    badges.push({ label: t('mailboxes.badges.full'), tone: 'danger' });
  if (mailbox.suspended.login) badges.push({ label: t('mailboxes.badges.locked'), tone: 'danger' });
  else if (restrictionsOf(mailbox).length > 0)
    badges.push({ label: t('mailboxes.badges.restricted'), tone: 'warning' });
  return badges;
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
      badges={badgesOf(mailbox)}
      detail={formatUsage(usedMB, quotaMB)}
      onPress={() => navigation.navigate('Mailbox', { email })}
    >
      {quotaMB !== null && <Meter share={share} tone={usageTone(share)} />}
    </Row>
  );
}

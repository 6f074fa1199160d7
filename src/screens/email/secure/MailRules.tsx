import type { ComponentProps } from 'react';

import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { confirmDelete } from '@/components/overlay/confirm';
import { Row } from '@/components/Row';
import { targetOf } from '@/domain/forwarder';
import { useOnline } from '@/hooks/useOnline';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { deleteMailFilter } from '@/services/panel/mailFilters';
import {
  changeServer,
  patchServerData,
  refreshServerData,
  type ServerQuery,
} from '@/stores/serverData';

import { confirmResponderDeletion } from '../autoResponders/changes';
import { confirmForwarderDeletion } from '../forwarders/changes';
import { forwardersFromQuery, mailFiltersQuery, respondersOfQuery } from '../queries';
import { describeTarget, TargetLines } from '../TargetLines';
import { describeConditions } from './describeConditions';

const ICONS = {
  forwarders: 'arrow-redo-outline',
  filters: 'funnel-outline',
  responder: 'airplane-outline',
} as const;

export const rereadMailRules = (email: string) =>
  refreshServerData([
    forwardersFromQuery(email),
    mailFiltersQuery(email),
    respondersOfQuery(email),
  ]);

const confirmFilterDeletion = (email: string, name: string) =>
  confirmDelete(t('mailboxes.secure.filters.inSentence', { name }), {
    message: t('mailboxes.secure.filters.deleteMessage'),
    async action() {
      const query = mailFiltersQuery(email);
      await changeServer(({ panel }) => deleteMailFilter(panel, email, name), [query]);
      patchServerData(query, (all) => all.filter((filter) => filter.name !== name));
    },
  });

/** Everything that acts on a mailbox's mail, which is where an intruder keeps a way in. */
export function MailRules({ email }: { email: string }) {
  return (
    <>
      <Rules
        kind="forwarders"
        query={forwardersFromQuery(email)}
        nameOf={(forwarder) => describeTarget(targetOf(forwarder))}
        rowOf={(forwarder) => ({
          title: t('mailboxes.secure.forwarders.title'),
          children: <TargetLines targets={[targetOf(forwarder)]} />,
        })}
        onDelete={confirmForwarderDeletion}
      />
      <Rules
        kind="filters"
        query={mailFiltersQuery(email)}
        nameOf={({ name }) => name}
        rowOf={({ name, enabled, conditions, targets }) => ({
          title: t('mailboxes.secure.filters.title', { name }),
          badges: enabled ? [] : [{ label: t('mailboxes.secure.filters.off'), tone: 'neutral' }],
          detail: describeConditions(conditions),
          mono: 'detail',
          children: <TargetLines targets={targets} />,
        })}
        onDelete={({ name }) => confirmFilterDeletion(email, name)}
      />
      <Rules
        kind="responder"
        query={respondersOfQuery(email)}
        nameOf={({ subject }) => subject}
        rowOf={({ subject, body }) => ({
          title: t('email.responders.one'),
          detail: `${subject}\n${body.trim()}`,
          lines: 8,
        })}
        onDelete={() => confirmResponderDeletion(email)}
      />
    </>
  );
}

interface RulesProps<T> {
  kind: keyof typeof ICONS;
  query: ServerQuery<T[]>;
  nameOf: (rule: T) => string;
  rowOf: (rule: T) => ComponentProps<typeof Row>;
  onDelete: (rule: T) => unknown;
}

function Rules<T>({ kind, query, nameOf, rowOf, onDelete }: RulesProps<T>) {
  const online = useOnline();
  // Never from an earlier visit: an old "none" would pass for a clean mailbox.
  const { data, error, refetch } = useServerQuery(query, { staleTime: 0, gcTime: 0 });

  if (error || (!data && !online)) {
    return (
      <Banner
        tone="warning"
        title={t(`mailboxes.secure.${kind}.unread`)}
        message={error?.message ?? t('common.offline.message')}
        onPress={refetch}
      />
    );
  }
  if (!data)
    return <Row icon={ICONS[kind]} tone="neutral" title={t('mailboxes.secure.checking')} />;
  if (data.length === 0)
    return <Row icon="checkmark" tone="success" title={t(`mailboxes.secure.${kind}.none`)} />;
  return data.map((rule, index) => (
    <Row
      key={index}
      lines={0}
      icon={ICONS[kind]}
      tone="warning"
      control={
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('email.deleteRule', { name: nameOf(rule) })}
          disabled={!online}
          onPress={() => onDelete(rule)}
        />
      }
      {...rowOf(rule)}
    />
  ));
}

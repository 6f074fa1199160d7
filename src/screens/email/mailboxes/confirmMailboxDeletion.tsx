import { Banner } from '@/components/Banner';
import { confirmDelete } from '@/components/overlay/confirm';
import { deliversTo } from '@/domain/forwarder';
import type { Mailbox } from '@/domain/mailbox';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { formatMegabytes } from '@/i18n/format';

import { forwardersQuery } from '../queries';
import { removeMailbox } from './changes';

const MOST_NAMED = 4;

export const confirmMailboxDeletion = (mailbox: Mailbox) =>
  confirmDelete(mailbox.email, {
    message:
      mailbox.usedMB > 0
        ? t('mailboxes.deletion.message', { size: formatMegabytes(mailbox.usedMB) })
        : t('mailboxes.deletion.messageEmpty'),
    details: <IncomingForwarders email={mailbox.email} />,
    action: () => removeMailbox(mailbox),
  });

function IncomingForwarders({ email }: { email: string }) {
  const { data, error } = useServerQuery(forwardersQuery);
  if (error) return <Banner tone="warning" message={t('mailboxes.deletion.unchecked')} />;
  const sources = data?.filter((each) => deliversTo(each, email)).map(({ source }) => source);
  if (!sources?.length) {
    const message = t(sources ? 'mailboxes.deletion.noForwarders' : 'mailboxes.deletion.checking');
    return <Banner tone="neutral" icon="arrow-redo-outline" message={message} />;
  }
  const lines = sources.slice(0, MOST_NAMED);
  if (sources.length > MOST_NAMED)
    lines.push(t('email.andMore', { count: sources.length - MOST_NAMED }));
  return (
    <Banner
      tone="warning"
      title={t('mailboxes.deletion.forwarders', { count: sources.length })}
      message={lines.join('\n')}
    />
  );
}

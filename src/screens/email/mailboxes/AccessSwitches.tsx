import { Sheet } from '@/components/overlay/Sheet';
import { Row } from '@/components/Row';
import { SwitchRow } from '@/components/SwitchRow';
import { MAILBOX_ACCESS, restrictionsOf, type Mailbox, type MailboxAccess } from '@/domain/mailbox';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { mailboxesQuery } from '@/stores/accountQueries';
import { present } from '@/stores/overlays';

import { setAccess } from './changes';

const ICONS = {
  login: 'log-in-outline',
  sending: 'paper-plane-outline',
  receiving: 'file-tray-outline',
} as const;

export function RestrictionsRow({ mailbox }: { mailbox: Mailbox }) {
  const title = t('mailboxes.restrictions.title');
  const off = restrictionsOf(mailbox).map((access) => t(`mailboxes.restrictions.${access}.isOff`));
  const open = () =>
    present((close) => (
      <Sheet title={title} subtitle={mailbox.email} onClose={close}>
        <AccessSwitches email={mailbox.email} />
      </Sheet>
    ));
  return (
    <Row
      needsServer
      icon="options-outline"
      tone={off.length > 0 ? 'danger' : 'accent'}
      title={title}
      detail={off.join(' · ') || t('mailboxes.restrictions.none')}
      onPress={open}
    />
  );
}

export function AccessSwitches({ email }: { email: string }) {
  const mailbox = useServerQuery(mailboxesQuery).data?.find((each) => each.email === email);
  return (
    mailbox &&
    MAILBOX_ACCESS.map((access) => <AccessSwitch key={access} {...{ mailbox, access }} />)
  );
}

function AccessSwitch({ mailbox, access }: { mailbox: Mailbox; access: MailboxAccess }) {
  const { run, busy } = useTask((allowed: boolean) => setAccess(mailbox.email, access, allowed));
  const allowed = !mailbox.suspended[access];
  return (
    <SwitchRow
      needsServer
      icon={ICONS[access]}
      tone={allowed ? 'accent' : 'danger'}
      label={t(`mailboxes.restrictions.${access}.label`)}
      detail={t(`mailboxes.restrictions.${access}.${allowed ? 'whenOn' : 'whenOff'}`)}
      value={allowed}
      busy={busy}
      onChange={run}
    />
  );
}

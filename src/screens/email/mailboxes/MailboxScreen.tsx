import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { askNewPassword } from '@/components/form/askNewPassword';
import { askNewQuota } from '@/components/form/askNewQuota';
import { confirmDelete } from '@/components/overlay/confirm';
import { Row } from '@/components/Row';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { ItemBody } from '@/components/state/QueryState';
import { UsageSummary } from '@/components/UsageSummary';
import type { Mailbox } from '@/domain/mailbox';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { formatMegabytes, formatQuota } from '@/i18n/format';
import {
  changeMailboxPassword,
  changeMailboxQuota,
  deleteMailbox,
} from '@/services/panel/mailboxes';
import { mailboxesQuery } from '@/stores/accountQueries';
import { changeServer } from '@/stores/serverData';

import { quotaCapQuery } from './queries';

export function MailboxScreen({ route }: ScreenProps<'Mailbox'>) {
  const { email } = route.params;
  return (
    <Screen title={t('mailboxes.one')}>
      <ItemBody
        query={useServerQuery(mailboxesQuery)}
        name={email}
        find={(mailbox) => mailbox.email === email}
      >
        {(mailbox) => <MailboxDetails mailbox={mailbox} />}
      </ItemBody>
    </Screen>
  );
}

function MailboxDetails({ mailbox: { email, usedMB, quotaMB } }: { mailbox: Mailbox }) {
  const navigation = useNavigation();
  const capMB = useServerQuery(quotaCapQuery).data;

  const changeQuota = () =>
    askNewQuota({
      name: email,
      usedMB,
      quotaMB,
      capMB,
      save: (quota) =>
        changeServer(({ panel }) => changeMailboxQuota(panel, email, quota), [mailboxesQuery]),
    });

  const changePassword = () =>
    askNewPassword({
      name: email,
      reminder: t('mailboxes.passwordReminder'),
      save: (password) =>
        changeServer(({ panel }) => changeMailboxPassword(panel, email, password), []),
    });

  async function remove() {
    const deleted = await confirmDelete(email, {
      message: t('mailboxes.deleteMessage', { size: formatMegabytes(usedMB) }),
      action: () => changeServer(({ panel }) => deleteMailbox(panel, email), [mailboxesQuery]),
    });
    if (deleted) navigation.goBack();
  }

  return (
    <>
      <UsageSummary name={email} usedMB={usedMB} quotaMB={quotaMB} />
      <Section title={t('mailboxes.storage')}>
        <Row
          needsServer
          icon="speedometer-outline"
          title={t('common.quota.change')}
          detail={formatQuota(quotaMB)}
          onPress={changeQuota}
        />
      </Section>
      <Section title={t('mailboxes.access')}>
        <Row
          needsServer
          icon="key-outline"
          title={t('common.password.change')}
          detail={t('common.password.changeDetail')}
          onPress={changePassword}
        />
      </Section>
      <Button
        needsServer
        variant="tinted"
        tone="danger"
        label={t('mailboxes.delete')}
        onPress={remove}
      />
    </>
  );
}

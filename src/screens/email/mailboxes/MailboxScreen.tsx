import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { askNewPassword } from '@/components/form/askNewPassword';
import { askNewQuota } from '@/components/form/askNewQuota';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { ItemBody } from '@/components/state/QueryState';
import { UsageSummary } from '@/components/UsageSummary';
import type { Mailbox } from '@/domain/mailbox';
import { disposableFolders, totalOf } from '@/domain/mailFolder';
import { useFeatures } from '@/hooks/useFeatures';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { formatBytes, formatQuota } from '@/i18n/format';
import { mailboxesQuery } from '@/stores/accountQueries';

import { mailFoldersQuery, quotaCapQuery } from '../queries';
import { RestrictionsRow } from './AccessSwitches';
import { setPassword, setQuota } from './changes';
import { confirmMailboxDeletion } from './confirmMailboxDeletion';
import { CopyPasswordRow } from './CopyPasswordRow';
import { useWebmail } from './useWebmail';

export function MailboxScreen({ route, navigation }: ScreenProps<'Mailbox'>) {
  const { email } = route.params;
  const mailboxes = useServerQuery(mailboxesQuery);
  const webmail = useWebmail(email);
  // Keeps "Not found" from showing while the screen slides away.
  const [deleted, setDeleted] = useState(false);

  async function remove(mailbox: Mailbox) {
    if (!(await confirmMailboxDeletion(mailbox))) return;
    setDeleted(true);
    navigation.goBack();
  }

  return (
    <Screen title={t('mailboxes.one')} actions={webmail && <IconButton {...webmail} />}>
      {!deleted && (
        <ItemBody query={mailboxes} name={email} find={(mailbox) => mailbox.email === email}>
          {(mailbox) => (
            <>
              <UsageSummary name={email} usedMB={mailbox.usedMB} quotaMB={mailbox.quotaMB} />
              <Storage mailbox={mailbox} />
              <Access mailbox={mailbox} />
              <Button
                needsServer
                variant="tinted"
                tone="danger"
                label={t('mailboxes.delete')}
                onPress={() => remove(mailbox)}
              />
            </>
          )}
        </ItemBody>
      )}
    </Screen>
  );
}

function Storage({ mailbox: { email, usedMB, quotaMB } }: { mailbox: Mailbox }) {
  const navigation = useNavigation();
  const capMB = useServerQuery(quotaCapQuery).data;
  const canCleanUp = useFeatures()('email_disk_usage');
  const folders = useServerQuery(mailFoldersQuery(email), { enabled: canCleanUp }).data;
  const waste = totalOf(disposableFolders(folders ?? []), 'bytes');

  return (
    <Section title={t('mailboxes.storage')}>
      <Row
        needsServer
        icon="speedometer-outline"
        title={t('common.quota.change')}
        detail={formatQuota(quotaMB)}
        onPress={() =>
          askNewQuota({ name: email, usedMB, quotaMB, capMB, save: (mb) => setQuota(email, mb) })
        }
      />
      {canCleanUp && (
        <Row
          icon="sparkles-outline"
          tone="success"
          title={t('mailboxes.cleanUp.title')}
          detail={
            waste > 0
              ? t('mailboxes.cleanUp.waste', { size: formatBytes(waste) })
              : t('mailboxes.cleanUp.detail')
          }
          onPress={() => navigation.navigate('MailboxCleanUp', { email })}
        />
      )}
    </Section>
  );
}

function Access({ mailbox }: { mailbox: Mailbox }) {
  const { email } = mailbox;
  const navigation = useNavigation();
  const [newPassword, setNewPassword] = useState<string>();

  const changePassword = () =>
    askNewPassword({
      name: email,
      reminder: t('mailboxes.passwordReminder'),
      async save(password) {
        setNewPassword(undefined);
        await setPassword(email, password);
        setNewPassword(password);
      },
    });

  function secure() {
    setNewPassword(undefined);
    navigation.navigate('SecureMailbox', { email });
  }

  return (
    <Section title={t('mailboxes.access')}>
      <Row
        needsServer
        icon="key-outline"
        title={t('common.password.change')}
        detail={t('common.password.changeDetail')}
        onPress={changePassword}
      />
      {newPassword !== undefined && <CopyPasswordRow password={newPassword} />}
      <Row
        icon="phone-portrait-outline"
        tone="info"
        title={t('mailboxes.setup.title')}
        detail={t('mailboxes.setup.detail')}
        onPress={() => navigation.navigate('MailboxSetup', { email })}
      />
      <RestrictionsRow mailbox={mailbox} />
      <Row
        needsServer
        icon="lock-closed-outline"
        tone="warning"
        title={t('mailboxes.secure.title')}
        detail={t('mailboxes.secure.detail')}
        onPress={secure}
      />
    </Section>
  );
}

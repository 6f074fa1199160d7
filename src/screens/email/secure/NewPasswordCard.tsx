import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { copyText } from '@/components/copyText';
import { confirm } from '@/components/overlay/confirm';
import { Text } from '@/components/Text';
import { t } from '@/i18n';

/** The only place where this password exists, so it asks before the screen is left without it. */
export function NewPasswordCard({ password, confirmed }: { password: string; confirmed: boolean }) {
  const navigation = useNavigation();
  const [copied, setCopied] = useState(false);

  usePreventRemove(!copied, async ({ data }) => {
    const leaves = await confirm({
      title: t('mailboxes.secure.leave.title'),
      message: t('mailboxes.secure.leave.message'),
      confirmLabel: t('mailboxes.secure.leave.confirm'),
    });
    if (leaves) navigation.dispatch(data.action);
  });

  async function copy() {
    if (await copyText(password)) setCopied(true);
  }

  return (
    <Card>
      <Text variant="heading" mono centered selectable>
        {password}
      </Text>
      <Button
        variant="tinted"
        icon="copy-outline"
        label={t('mailboxes.copyPassword')}
        onPress={copy}
      />
      <Text variant="detail" color="muted" aria-live="polite">
        {t(confirmed ? 'mailboxes.passwordReminder' : 'mailboxes.secure.unconfirmed')}
      </Text>
    </Card>
  );
}

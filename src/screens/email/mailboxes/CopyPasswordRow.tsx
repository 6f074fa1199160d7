import { copyText } from '@/components/copyText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { t } from '@/i18n';

/** A last chance for a generated password that was saved without being copied. */
export function CopyPasswordRow({ password }: { password: string }) {
  return (
    <Row
      icon="key-outline"
      tone="success"
      title={t('mailboxes.copyPassword')}
      detail={t('mailboxes.passwordNotKept')}
      value={<Icon name="copy-outline" color="muted" />}
      onPress={() => copyText(password)}
    />
  );
}

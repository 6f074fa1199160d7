import { z } from 'zod';

import { newPassword } from '@/domain/rules';
import { useAppForm } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { present } from '@/stores/overlays';
import { toast } from '@/stores/toasts';

import { Banner } from '../Banner';
import { FormSheet } from './FormSheet';
import { PasswordField } from './PasswordField';

interface Change {
  /** Whose password it is. */
  name: string;
  /** What else must follow the change. */
  reminder?: string;
  save: (password: string) => Promise<unknown>;
}

const schema = z.object({ password: newPassword });

/** Changes the password of a mailbox, an FTP account or any other login. */
export const askNewPassword = (change: Change) =>
  present((close) => <PasswordSheet {...change} onClose={close} />);

function PasswordSheet({ name, reminder, save, onClose }: Change & { onClose: () => void }) {
  const form = useAppForm({
    schema,
    initial: { password: '' },
    save: ({ password }) => save(password),
    fieldFor: { weakPassword: 'password' },
    onSaved() {
      toast.done(t('common.password.changed'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('common.password.change')}
      subtitle={name}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('common.password.new')}
      />
      {reminder && <Banner message={reminder} />}
    </FormSheet>
  );
}

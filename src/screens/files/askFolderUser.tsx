import { FormSheet } from '@/components/form/FormSheet';
import { PasswordField } from '@/components/form/PasswordField';
import { TextField } from '@/components/form/TextField';
import { folderUserForm, type FolderUser } from '@/domain/folderPrivacy';
import { useAppForm } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { ask } from '@/stores/overlays';

interface Question {
  subtitle?: string;
  save: (login: FolderUser) => Promise<unknown>;
}

/** The new user's name, or undefined when the sheet was closed. */
export const askFolderUser = (question: Question) =>
  ask<string>((answer) => <UserSheet {...question} answer={answer} />);

function UserSheet({ subtitle, save, answer }: Question & { answer: (user?: string) => void }) {
  const form = useAppForm({
    schema: folderUserForm,
    initial: { user: '', password: '' },
    save,
    fieldFor: { alreadyExists: 'user', weakPassword: 'password' },
    onSaved: (_, { user }) => answer(user),
  });
  const { control } = form;
  return (
    <FormSheet
      title={t('files.protect.addUser')}
      submitLabel={t('common.add')}
      {...{ subtitle, form }}
      onClose={() => answer()}
    >
      <TextField
        autoFocus
        control={control}
        name="user"
        label={t('files.protect.user')}
        enterKeyHint="next"
      />
      <PasswordField isNew control={control} name="password" label={t('common.password.label')} />
    </FormSheet>
  );
}

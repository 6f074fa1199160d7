import type { Control } from 'react-hook-form';

import { PasswordField } from '@/components/form/PasswordField';
import { TextField } from '@/components/form/TextField';
import type { BackupDraft, BackupRequest } from '@/domain/backup';
import { t } from '@/i18n';

interface Props {
  control: Control<BackupDraft, unknown, BackupRequest>;
}

export function RemoteFields({ control }: Props) {
  const field = { control, enterKeyHint: 'next' } as const;
  return (
    <>
      <TextField {...field} name="host" label={t('backups.host')} inputMode="url" />
      <TextField {...field} name="port" label={t('backups.port')} inputMode="numeric" />
      <TextField {...field} name="user" label={t('backups.user')} inputMode="email" />
      <PasswordField
        {...field}
        name="password"
        label={t('common.password.label')}
        hint={t('backups.passwordHint')}
      />
      <TextField
        {...field}
        name="directory"
        label={t('backups.directory')}
        hint={t('backups.directoryHint')}
        mono
      />
    </>
  );
}

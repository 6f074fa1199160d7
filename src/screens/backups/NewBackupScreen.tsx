import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { ChoiceField } from '@/components/form/choiceFields';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { confirm } from '@/components/overlay/confirm';
import type { ScreenProps } from '@/components/screen/routes';
import { backupForm, DESTINATIONS, lackOfRoom, portFor } from '@/domain/backup';
import { Failure } from '@/domain/failure';
import { useAccountInfo } from '@/hooks/useAccountInfo';
import { useAppForm } from '@/hooks/useAppForm';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { formatMegabytes } from '@/i18n/format';
import { toast } from '@/stores/toasts';

import { backupsQuery, requestBackup } from './queries';
import { RemoteFields } from './RemoteFields';

const NO_REMOTE = { host: '', port: '', user: '', password: '', directory: '' };

export function NewBackupScreen({ navigation }: ScreenProps<'NewBackup'>) {
  const info = useAccountInfo().data;
  const earlier = useServerQuery(backupsQuery).data;
  const lack = info && lackOfRoom(info, earlier ?? []);
  const warning = lack && {
    title: t('backups.noRoom.title'),
    message: t('backups.noRoom.message', {
      needed: formatMegabytes(lack.neededMB),
      free: formatMegabytes(lack.freeMB),
    }),
  };

  const form = useAppForm({
    schema: backupForm,
    initial: { destination: 'homedir', ...NO_REMOTE, email: info?.contactEmail ?? '' },
    async save(request) {
      const risk = request.destination === 'homedir' && warning;
      if (risk && !(await confirm({ ...risk, confirmLabel: t('backups.noRoom.confirm') })))
        throw new Failure('cancelled');
      await requestBackup(request);
    },
    onSaved(_, { host }) {
      toast.done(host ? t('backups.startedRemote', { host }) : t('backups.started'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const destination = useWatch({ control, name: 'destination' });

  return (
    <FormScreen title={t('backups.new')} form={form} submitLabel={t('backups.start')}>
      <ChoiceField
        control={control}
        name="destination"
        label={t('backups.destination')}
        hint={t(`backups.destinationHints.${destination}`)}
        options={DESTINATIONS.map((value) => ({
          value,
          label: t(`backups.destinations.${value}`),
        }))}
        onChoose={(chosen) =>
          form.setValue('port', portFor(chosen, form.getValues('port')), { shouldValidate: true })
        }
      />
      {destination === 'homedir' ? (
        warning && <Banner tone="warning" {...warning} />
      ) : (
        <RemoteFields control={control} />
      )}
      <TextField
        control={control}
        name="email"
        label={t('backups.email')}
        hint={t('backups.emailHint')}
        inputMode="email"
        enterKeyHint="done"
      />
      <Banner message={t('backups.startsNow')} />
    </FormScreen>
  );
}

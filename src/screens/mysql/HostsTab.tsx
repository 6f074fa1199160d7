import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { confirmDelete } from '@/components/overlay/confirm';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { admitsAnyone, remoteHostForm } from '@/domain/mysql';
import { useAppForm } from '@/hooks/useAppForm';
import { useOnline } from '@/hooks/useOnline';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { present } from '@/stores/overlays';
import { toast } from '@/stores/toasts';

import { addHost, removeHost } from './changes';
import { remoteHostsQuery } from './queries';

export function HostsTab() {
  return (
    <QueryList
      query={useServerQuery(remoteHostsQuery)}
      keyOf={String}
      renderRow={(host) => <HostRow host={host} />}
      searchText={String}
      empty={{
        icon: 'globe-outline',
        title: t('mysql.hosts.empty.title'),
        message: t('mysql.hosts.empty.message'),
      }}
      add={{
        label: t('mysql.hosts.new'),
        onPress: () => present((close) => <NewHostSheet onClose={close} />),
      }}
    />
  );
}

function HostRow({ host }: { host: string }) {
  const isOpen = admitsAnyone(host);
  const remove = () =>
    confirmDelete(host, {
      message: t('mysql.hosts.deleteMessage'),
      action: () => removeHost(host),
    });
  return (
    <Row
      icon={isOpen ? 'warning-outline' : 'globe-outline'}
      tone={isOpen ? 'warning' : 'success'}
      mono="title"
      title={host}
      detail={isOpen ? t('mysql.hosts.anyone.title') : undefined}
      control={
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('mysql.hosts.delete', { host })}
          disabled={!useOnline()}
          onPress={remove}
        />
      }
    />
  );
}

function NewHostSheet({ onClose }: { onClose: () => void }) {
  const form = useAppForm({
    schema: remoteHostForm,
    initial: { host: '' },
    save: ({ host }) => addHost(host),
    onSaved(_, { host }) {
      toast.done(t('mysql.hosts.added', { host }));
      onClose();
    },
  });
  const { control } = form;
  const isOpen = admitsAnyone(useWatch({ control, name: 'host' }));

  return (
    <FormSheet
      title={t('mysql.hosts.new')}
      form={form}
      submitLabel={t('mysql.hosts.allow')}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="host"
        label={t('mysql.hosts.label')}
        hint={t('mysql.hosts.hint')}
        enterKeyHint="done"
        mono
        autoFocus
      />
      {isOpen && (
        <Banner
          tone="warning"
          title={t('mysql.hosts.anyone.title')}
          message={t('mysql.hosts.anyone.message')}
        />
      )}
    </FormSheet>
  );
}

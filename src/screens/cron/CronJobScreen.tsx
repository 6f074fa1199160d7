import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { ItemBody } from '@/components/state/QueryState';
import { cronJobForm, type CronJob, type CronLine } from '@/domain/cron';
import { DEFAULT_SCHEDULE } from '@/domain/cronSchedule';
import { useAppForm } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { addCronJob, editCronJob } from '@/services/panel/cron';
import { toast } from '@/stores/toasts';

import { CommandWarnings } from './CommandWarnings';
import { changeCrontab, useCrontab } from './queries';
import { ScheduleFields } from './ScheduleFields';

export function CronJobScreen({ route }: ScreenProps<'CronJob'>) {
  return route.params ? <StoredJob key={route.params.id} id={route.params.id} /> : <JobForm />;
}

/** Holds on to the job as it was opened, so that the form outlives a change of the table. */
function StoredJob({ id }: Pick<CronJob, 'id'>) {
  const { jobs } = useCrontab();
  const isChosen = (job: CronJob) => job.id === id;
  const listed = jobs.data?.find(isChosen);
  const [opened, setOpened] = useState(listed);
  if (listed && !opened) setOpened(listed);

  if (opened) return <JobForm stored={opened} />;
  return (
    <Screen title={t('cron.edit')}>
      <ItemBody query={jobs} name={t('cron.thisJob')} find={isChosen}>
        {() => null}
      </ItemBody>
    </Screen>
  );
}

function JobForm({ stored }: { stored?: CronLine }) {
  const navigation = useNavigation();
  const form = useAppForm({
    schema: cronJobForm(stored),
    initial: stored ?? { ...DEFAULT_SCHEDULE, command: '' },
    save: (line) =>
      changeCrontab((panel) =>
        stored ? editCronJob(panel, stored, line) : addCronJob(panel, line),
      ),
    onSaved() {
      toast.done(t(stored ? 'cron.saved' : 'cron.added'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const command = useWatch({ control, name: 'command' });
  const change = (name: keyof CronLine, value: string) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });

  return (
    <FormScreen
      title={t(stored ? 'cron.edit' : 'cron.new')}
      form={form}
      submitLabel={t(stored ? 'common.save' : 'cron.add')}
    >
      <TextField
        control={control}
        name="command"
        label={t('cron.command')}
        hint={t('cron.commandHint')}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        multiline
        mono
      />
      <CommandWarnings command={command} onFix={(fixed) => change('command', fixed)} />
      <ScheduleFields control={control} stored={stored} onChange={change} />
    </FormScreen>
  );
}

import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/Banner';
import { FactList } from '@/components/FactList';
import { confirm } from '@/components/overlay/confirm';
import { showActions, type Action } from '@/components/overlay/showActions';
import { Row } from '@/components/Row';
import { isEditable, type CronJob } from '@/domain/cron';
import { describeSchedule, scheduleText } from '@/domain/cronSchedule';
import { t } from '@/i18n';
import { deleteCronJob } from '@/services/panel/cron';
import { toast } from '@/stores/toasts';

import { changeCrontab } from './queries';

const factsOf = (job: CronJob) => [
  { label: t('cron.schedule'), value: scheduleText(job), mono: true },
  { label: t('cron.command'), value: job.command, mono: true },
];

async function confirmDeleteJob(job: CronJob) {
  const deleted = await confirm({
    title: t('cron.deleteTitle'),
    message: t('cron.deleteMessage'),
    details: <FactList facts={factsOf(job)} copyable={false} />,
    confirmLabel: t('common.delete'),
    action: () => changeCrontab((panel) => deleteCronJob(panel, job)),
  });
  if (deleted) toast.done(t('cron.deleted'));
}

export function CronRow({ job }: { job: CronJob }) {
  const navigation = useNavigation();
  const title = describeSchedule(job);
  const editable = isEditable(job);
  const edit: Action = {
    label: t('common.edit'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('CronJob', { id: job.id }),
  };
  const remove: Action = {
    label: t('common.delete'),
    icon: 'trash-outline',
    destructive: true,
    onPress: () => confirmDeleteJob(job),
  };

  const showMenu = () =>
    showActions({
      title,
      details: (
        <>
          <FactList facts={factsOf(job)} />
          {!editable && <Banner message={t('cron.notEditable')} />}
        </>
      ),
      actions: editable ? [edit, remove] : [remove],
    });

  return (
    <Row
      icon="time-outline"
      title={title}
      detail={job.command}
      mono="detail"
      lines={3}
      onPress={editable ? edit.onPress : showMenu}
      onMore={showMenu}
    />
  );
}

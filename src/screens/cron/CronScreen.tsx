import { Card } from '@/components/Card';
import { QueryList } from '@/components/QueryList';
import type { ScreenProps } from '@/components/screen/routes';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { lineText, type Crontab } from '@/domain/cron';
import { t } from '@/i18n';

import { CronRow } from './CronRow';
import { useCrontab } from './queries';

export function CronScreen({ navigation }: ScreenProps<'Cron'>) {
  const { jobs, variables } = useCrontab();
  return (
    <Screen title={t('dashboard.sections.Cron')}>
      <QueryList
        query={jobs}
        keyOf={({ id }, index) => `${index} ${id}`}
        renderRow={(job) => <CronRow job={job} />}
        searchText={lineText}
        searchPlaceholder={t('cron.search', { count: jobs.data?.length ?? 0 })}
        footer={<TableNotes variables={variables} />}
        empty={{
          icon: 'time-outline',
          title: t('cron.empty.title'),
          message: t('cron.empty.message'),
        }}
        add={{ label: t('cron.new'), onPress: () => navigation.navigate('CronJob') }}
      />
    </Screen>
  );
}

function TableNotes({ variables }: Pick<Crontab, 'variables'>) {
  return (
    <>
      <Text variant="detail" color="muted" centered>
        {t('cron.serverTime')}
      </Text>
      {variables.length > 0 && (
        <Section title={t('cron.variables')}>
          <Card>
            <Text variant="detail" mono selectable>
              {variables.map(({ name, value }) => `${name}=${value}`).join('\n')}
            </Text>
          </Card>
        </Section>
      )}
    </>
  );
}

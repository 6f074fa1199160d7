import type { Crontab } from '@/domain/cron';
import { useServerQuery } from '@/hooks/useServerQuery';
import type { PanelClient } from '@/services/panel/client';
import { readCrontab } from '@/services/panel/cron';
import { changeServer, patchServerData, serverQuery } from '@/stores/serverData';

const crontabQuery = serverQuery(['crontab'], ({ panel }) => readCrontab(panel));

export function useCrontab() {
  const { data, error, dataUpdatedAt, refetch } = useServerQuery(crontabQuery);
  return {
    jobs: { data: data?.jobs, error, dataUpdatedAt, refetch },
    variables: data?.variables ?? [],
  };
}

export async function changeCrontab(change: (panel: PanelClient) => Promise<Crontab>) {
  const changed = await changeServer(({ panel }) => change(panel), [crontabQuery]);
  patchServerData(crontabQuery, () => changed);
}

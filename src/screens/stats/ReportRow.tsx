import { useNavigation } from '@react-navigation/native';

import { showActions } from '@/components/overlay/showActions';
import { Row } from '@/components/Row';
import type { Domain } from '@/domain/domain';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import type { Report, ReportTool } from '@/services/panel/stats';
import { readServer } from '@/stores/serverData';
import { toast } from '@/stores/toasts';

import { reportsQuery, useVisitors } from './queries';

const LOOKS = {
  awstats: { title: 'AWStats', icon: 'stats-chart-outline', tone: 'info' },
  webalizer: { title: 'Webalizer', icon: 'pie-chart-outline', tone: 'success' },
} as const;

export function ReportRow({ tool, site }: { tool: ReportTool; site: Domain }) {
  const navigation = useNavigation();
  const { title } = LOOKS[tool];
  // The visitors get the open connections first.
  const enabled = !useVisitors(site).isPending;
  const known = useServerQuery(reportsQuery(tool, site), { enabled }).data;
  const show = ({ path }: Report) => navigation.navigate('Browser', { title, panel: path });

  const open = useTask(async () => {
    const reports = known ?? (await readServer(reportsQuery(tool, site)));
    const [first, second] = reports;
    if (!navigation.isFocused()) return;
    if (!first) return toast.note(t('stats.reports.notYet'));
    if (!second) return show(first);
    showActions({
      title,
      subtitle: site.name,
      actions: reports.map((report) => ({
        label: t(`stats.reports.${report.https ? 'https' : 'http'}`),
        icon: report.https ? 'lock-closed-outline' : 'lock-open-outline',
        onPress: () => show(report),
      })),
    });
  });

  return (
    <Row
      needsServer
      {...LOOKS[tool]}
      detail={t(`stats.reports.${known?.length === 0 ? 'none' : tool}`)}
      onPress={open.run}
    />
  );
}

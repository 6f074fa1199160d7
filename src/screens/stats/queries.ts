import type { Domain } from '@/domain/domain';
import { useServerQuery } from '@/hooks/useServerQuery';
import { readPhpErrors } from '@/services/files/phpLog';
import {
  listReports,
  listVisitors,
  readServerErrors,
  type ReportTool,
  type Site,
} from '@/services/panel/stats';
import { serverQuery } from '@/stores/serverData';

const visitorsQuery = (site: Site) =>
  serverQuery(['stats', site.name, 'visitors'], ({ panel }) => listVisitors(panel, site));

// Every row moves with each new visit, so comparing thousands of them would find nothing to keep.
export const useVisitors = (site: Site) =>
  useServerQuery(visitorsQuery(site), { structuralSharing: false, enabled: site.name !== '' });

export const reportsQuery = (tool: ReportTool, site: Domain) =>
  serverQuery(['stats', site.name, tool], ({ panel }) => listReports(panel, tool, site));

export const allStatsOf = (site: Domain) => ({ key: ['stats', site.name] });

export const serverErrorsQuery = ({ name }: Domain) =>
  serverQuery(['serverErrors', name], ({ panel }) => readServerErrors(panel, name));

export const phpErrorsQuery = ({ docRoot }: Domain) =>
  serverQuery(['phpErrors', docRoot], async ({ files }) =>
    readPhpErrors(await files.store(), docRoot),
  );

import { useMemo, useState } from 'react';

import { Pills } from '@/components/Pills';
import { QueryList } from '@/components/QueryList';
import type { ScreenProps } from '@/components/screen/routes';
import type { Domain } from '@/domain/domain';
import { addressOf, busiest, pageOf, type Tally, type Visitor } from '@/domain/visitor';
import { t } from '@/i18n';

import { useVisitors } from './queries';
import { SiteScreen } from './SiteScreen';
import { MissingVisits, noVisitors, Traffic } from './Traffic';
import { TallyRow, VisitorRow } from './VisitorRows';

const VIEWS = ['latest', 'addresses', 'pages'] as const;
const COUNTED_BY = { addresses: addressOf, pages: pageOf };

const wordsOf = (row: Visitor | Tally) =>
  'count' in row
    ? row.name
    : `${row.ip} ${row.method} ${row.url} ${row.status} ${row.referrer} ${row.agent}`;

export function VisitorsScreen({ route }: ScreenProps<'Visitors'>) {
  return (
    <SiteScreen title={t('stats.visitors.title')} domain={route.params.domain}>
      {(site) => <VisitorList site={site} />}
    </SiteScreen>
  );
}

function VisitorList({ site }: { site: Domain }) {
  const { data, error, dataUpdatedAt, refetch } = useVisitors(site);
  const [view, setView] = useState<(typeof VIEWS)[number]>('latest');
  const rows = useMemo(
    () => data && (view === 'latest' ? data.visitors : busiest(data.visitors, COUNTED_BY[view])),
    [data, view],
  );

  return (
    <QueryList<Visitor | Tally>
      query={{ data: rows, error, dataUpdatedAt, refetch }}
      keyOf={(_, index) => String(index)}
      renderRow={(row) =>
        'count' in row ? (
          <TallyRow {...row} isAddress={view === 'addresses'} />
        ) : (
          <VisitorRow visitor={row} />
        )
      }
      searchText={wordsOf}
      searchPlaceholder={t('stats.visitors.search')}
      viewKey={view}
      filters={
        <Pills
          scrolls
          label={t('stats.visitors.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`stats.visitors.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
      header={data?.missing && <MissingVisits missing={data.missing} />}
      overview={view === 'latest' && !!data?.visitors.length && <Traffic {...data} />}
      empty={noVisitors()}
    />
  );
}

import { Fragment, useState, type ReactNode } from 'react';

import { Select } from '@/components/form/Select';
import { AwaitData } from '@/components/screen/AwaitData';
import { Screen } from '@/components/screen/Screen';
import { readableName, type Domain } from '@/domain/domain';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { domainsQuery } from '@/stores/accountQueries';

interface Props {
  title: string;
  /** The one to start with; the main domain by default. */
  domain?: string;
  /** `picker` is null when the account has one site. */
  children: (site: Domain, picker: ReactNode) => ReactNode;
}

/** A screen about one of the account's sites. */
export function SiteScreen({ title, domain, children }: Props) {
  const [chosen, setChosen] = useState(domain);
  return (
    <AwaitData title={title} query={useServerQuery(domainsQuery)}>
      {(domains) => {
        // A parked domain shares the main one's logs.
        const sites = domains.filter(({ kind }) => kind !== 'parked');
        const site = sites.find(({ name }) => name === chosen) ?? sites[0];
        if (!site) return null;
        const options = sites.map(({ name }) => ({ value: name, label: readableName(name) }));
        const picker = (
          <Select
            label={t('common.domain')}
            options={options}
            value={site.name}
            onChange={setChosen}
          />
        );
        return (
          <Screen title={title} note={{ text: readableName(site.name) }}>
            <Fragment key={site.name}>{children(site, sites.length > 1 ? picker : null)}</Fragment>
          </Screen>
        );
      }}
    </AwaitData>
  );
}

import type { DomainKind } from '@/domain/domain';
import { BYTES_PER_MB } from '@/i18n/format';

import { call, defineModule } from '../module';
import { usageOf } from './account';
import { mailboxes } from './mailboxes';
import { sites } from './siteDomains';

/** Each month's traffic against this month's, going back. */
const TRAFFIC = [1, 1.9, 1.45, 1.2, 1.3, 0.95, 0.8, 0.85];

const counted = (id: string, usage: number, maximum: number | null) => ({
  id,
  description: id,
  usage: String(usage),
  maximum,
  formatter: null,
  error: null,
});

const sized = (id: string, usedMB: number, limitMB: number | null) => ({
  ...counted(id, Math.round(usedMB * BYTES_PER_MB), limitMB && limitMB * BYTES_PER_MB),
  formatter: 'format_bytes',
});

const service = (name: string, isUp = true, version?: string) => ({
  name,
  type: 'service',
  status: Number(isUp),
  value: isUp ? 'up' : 'down',
  version,
});

export default defineModule({
  uapi: {
    'ResourceUsage::get_usages': call({
      run(account) {
        const { usedMB, entries } = usageOf(account);
        const upTo = (count: number) => (account.diskLimitMB === null ? null : count);
        const domains = (kind: DomainKind) =>
          sites(account).filter((site) => site.kind === kind).length;
        return [
          sized('disk_usage', usedMB, account.diskLimitMB),
          counted('filesusage', entries, account.filesLimit),
          sized('bandwidth', account.bandwidthUsedMB, account.bandwidthLimitMB),
          counted('email_accounts', mailboxes(account).length, upTo(25)),
          counted('addon_domains', domains('addon'), upTo(3)),
          counted('subdomains', domains('sub'), null),
          counted('aliases', domains('parked'), upTo(5)),
          { ...counted('lveep', 2, 20), description: 'Entry Processes' },
        ];
      },
    }),

    'Stats::get_bandwidth': call({
      feature: 'bandwidth',
      optional: ['timezone'],
      run({ bandwidthUsedMB, domain }) {
        const now = new Date();
        return (bandwidthUsedMB ? TRAFFIC : []).flatMap((scale, back) => {
          const month_start = Date.UTC(now.getUTCFullYear(), now.getUTCMonth() - back) / 1000;
          const all = Math.round(bandwidthUsedMB * BYTES_PER_MB * scale);
          const mail = Math.round(all / 10);
          return [
            { month_start, protocol: 'http', domain, bytes: all - mail },
            { month_start, protocol: 'imap', bytes: String(mail) },
          ];
        });
      },
    }),

    'ServerInformation::get_information': call({
      feature: 'serverstatus',
      run: ({ hasFtp }, _params, { ftp }) => [
        service('httpd', true, '2.4.65'),
        service('exim', true, '4.98.2'),
        service('imap'),
        service('mysql', true, '10.11.14'),
        service('ftpd', hasFtp && ftp !== null),
        { ...service('spamd'), status: 'unknown' },
        { name: 'Server Load', type: 'metric', status: 1, value: 0.84 },
        { name: 'Memory Used', type: 'metric', status: 1, value: '41.2%' },
        { name: 'Disk /home', type: 'device', status: 1, value: '63%' },
      ],
    }),
  },
});

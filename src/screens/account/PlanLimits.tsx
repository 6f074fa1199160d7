import { Card } from '@/components/Card';
import { UsageMeter } from '@/components/Meter';
import { Section } from '@/components/Section';
import type { PlanLimit } from '@/domain/serverDetails';
import { formatNumber, t, type TextKey } from '@/i18n';
import { formatBytes } from '@/i18n/format';

/** Any other limit is shown under the server's own name for it. */
const NAMES: Record<string, TextKey> = {
  disk_usage: 'dashboard.disk',
  filesusage: 'dashboard.fileCount',
  bandwidth: 'dashboard.bandwidth',
  email_accounts: 'dashboard.places.mailboxes',
  forwarders: 'dashboard.places.forwarders',
  autoresponders: 'dashboard.places.autoResponders',
  ftp_accounts: 'dashboard.sections.FtpAccounts',
  mysql_databases: 'dashboard.places.databases',
  cachedmysqldiskusage: 'account.details.databaseSpace',
  addon_domains: 'dashboard.places.addon',
  subdomains: 'dashboard.places.subdomains',
  aliases: 'dashboard.places.parked',
};

const FORMATS = {
  count: formatNumber,
  bytes: formatBytes,
  bytesPerSecond: (bytes: number) => `${formatBytes(bytes)}/s`,
};

export function PlanLimits({ limits }: { limits: PlanLimit[] }) {
  return (
    <Section title={t('account.details.limits')}>
      <Card>
        {limits.map(({ id, description, unit, used, limit }) => (
          <UsageMeter
            key={id}
            label={NAMES[id] ? t(NAMES[id]) : description || id}
            unit={FORMATS[unit]}
            used={used}
            limit={limit}
          />
        ))}
      </Card>
    </Section>
  );
}

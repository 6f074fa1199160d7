import { confirm } from '@/components/overlay/confirm';
import type { RecordContent, Zone } from '@/domain/dns';
import { readableName } from '@/domain/domain';
import { routingFor, type MailRouting } from '@/domain/mailRouting';
import { useAccountInfo } from '@/hooks/useAccountInfo';
import { useServerQuery } from '@/hooks/useServerQuery';
import { t } from '@/i18n';
import { readMailRouting, setMailRouting } from '@/services/panel/mailRouting';
import { domainsQuery } from '@/stores/accountQueries';
import { changeServer, onServer } from '@/stores/serverData';
import { toast } from '@/stores/toasts';

async function offerRouting(domain: string, wanted: MailRouting) {
  const current = await onServer(({ panel }) => readMailRouting(panel, domain));
  if (current === null || current === wanted) return;
  const changed = await confirm({
    tone: 'accent',
    title: t(`dns.routing.${wanted}.title`),
    message: t(`dns.routing.${wanted}.message`, { name: readableName(domain) }),
    confirmLabel: t('dns.routing.confirm'),
    cancelLabel: t('dns.routing.keep'),
    action: () => changeServer(({ panel }) => setMailRouting(panel, domain, wanted), []),
  });
  if (changed) toast.done(t('dns.routing.changed'));
}

/** The server's mail routing does not follow its MX records, so a change that moves mail asks. */
export function useRoutingOffer() {
  const account = useAccountInfo().data;
  const domains = useServerQuery(domainsQuery).data ?? [];

  return (before: Zone, after: Zone, changed: (RecordContent | undefined)[]) => {
    if (!account) return;
    const server = {
      ip: account.ip,
      names: [account.serverName, ...domains.map(({ name }) => name)],
    };
    const mailDomains = changed.flatMap((record) => (record?.type === 'MX' ? record.name : []));
    for (const domain of new Set(mailDomains)) {
      const wanted = routingFor(domain, after, server);
      if (wanted && wanted !== routingFor(domain, before, server))
        offerRouting(domain, wanted).catch(toast.failed);
    }
  };
}

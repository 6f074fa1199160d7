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

  return ({ name, type }: RecordContent, before: Zone, after: Zone) => {
    if (type !== 'MX' || !account) return;
    const server = {
      ip: account.ip,
      names: [account.serverName, ...domains.map((each) => each.name)],
    };
    const wanted = routingFor(name, after, server);
    if (wanted && wanted !== routingFor(name, before, server))
      offerRouting(name, wanted).catch(toast.failed);
  };
}

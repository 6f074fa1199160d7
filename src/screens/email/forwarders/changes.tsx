import { confirmDelete } from '@/components/overlay/confirm';
import {
  forwardersOf,
  groupBySource,
  targetOf,
  type Forwarder,
  type Forwarding,
} from '@/domain/forwarder';
import { t } from '@/i18n';
import { createForwarder, deleteForwarder } from '@/services/panel/forwarders';
import { changeServer, patchServerData } from '@/stores/serverData';

import { forwardersFromQuery, forwardersQuery } from '../queries';
import { TargetLines } from '../TargetLines';

const patchForwarders = (patch: (all: Forwarder[]) => Forwarder[]) =>
  patchServerData(forwardersQuery, (groups) => groupBySource(patch(groups.flatMap(forwardersOf))));

/** Safe to repeat after a failure halfway, since the server ignores an exact duplicate. */
export async function addForwarding(forwarding: Forwarding) {
  const added = forwardersOf(forwarding);
  await changeServer(
    async ({ panel }) => {
      for (const forwarder of added) await createForwarder(panel, forwarder);
    },
    [forwardersQuery],
  );
  patchForwarders((all) => [...all, ...added]);
}

export function confirmForwarderDeletion(forwarder: Forwarder) {
  const { source, destination } = forwarder;
  const without = (all: Forwarder[]) =>
    all.filter((each) => each.source !== source || each.destination !== destination);
  return confirmDelete(t('email.forwarders.inSentence', { source }), {
    message: t('email.forwarders.deleteMessage'),
    details: <TargetLines targets={[targetOf(forwarder)]} />,
    async action() {
      await changeServer(({ panel }) => deleteForwarder(panel, forwarder), [forwardersQuery]);
      patchForwarders(without);
      patchServerData(forwardersFromQuery(source), without);
    },
  });
}

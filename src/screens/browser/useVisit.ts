import { useEffect, useEffectEvent, useState } from 'react';

import type { Loadable } from '@/components/state/QueryState';
import type { BrowserTarget, Opening, Visit } from '@/domain/browser';
import type { Profile } from '@/domain/profile';
import { useOnline } from '@/hooks/useOnline';
import { useOpenProfile } from '@/hooks/useOpenProfile';
import { useTask } from '@/hooks/useTask';
import type { Connection } from '@/services/connection';
import { chooseOpening, prepareVisit } from '@/services/visit';
import { onServer } from '@/stores/serverData';
import { useSession } from '@/stores/session';
import { storage } from '@/stores/storage';

export interface PlannedVisit {
  opening: Opening;
  visit: Visit;
  onRefused: () => void;
}

// Failed logins get an address banned, so after one the owner gets the panel's own login page.
const refusedOn = new WeakSet<Connection>();

async function plan(connection: Connection, profile: Profile, target: BrowserTarget) {
  const trust = await storage.trust(profile.id).find({ ...profile, port: profile.panelPort });
  const opening = chooseOpening(target, {
    ...profile,
    pinned: trust?.trustedBy === 'owner',
    loginRefused: refusedOn.has(connection),
  });
  return {
    opening,
    visit: await prepareVisit(connection, opening),
    onRefused: () => void (opening.way === 'password' && refusedOn.add(connection)),
  };
}

/** Not a query: a visit can hold the password, which must go when the screen does. */
export function useVisit(target: BrowserTarget): Loadable<PlannedVisit> {
  const profile = useOpenProfile();
  const connected = useSession((session) => session.connection !== null);
  const reachable = useOnline() && connected;
  const [data, setData] = useState<PlannedVisit>();

  const { run, failure } = useTask(
    async () => {
      setData(undefined);
      if (profile) setData(await onServer((connection) => plan(connection, profile, target)));
    },
    { showsFailure: true },
  );
  const startOnce = useEffectEvent(() => data ?? run());
  useEffect(() => void (reachable && startOnce()), [reachable]);

  return { data, error: failure, refetch: run, dataUpdatedAt: 0 };
}

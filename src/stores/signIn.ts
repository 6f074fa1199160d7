import { toFailure, type Failure } from '@/domain/failure';
import type { Profile, Secrets } from '@/domain/profile';
import { network } from '@/platform/network';
import { randomBytes } from '@/platform/random';
import { openConnection, type Connection } from '@/services/connection';

import { accountQuery } from './accountQueries';
import { useKnownAccounts } from './knownAccounts';
import { closeOverlays } from './overlays';
import { changeProfile, findProfile, keepSecrets } from './profiles';
import { queryClient } from './queryClient';
import { optionsFor } from './serverData';
import { noSession, useSession } from './session';
import { storage } from './storage';
import { toast } from './toasts';

const isOpen = ({ id }: Profile) => useSession.getState().profileId === id;
const isCurrent = (connection: Connection) => useSession.getState().connection === connection;

function connect(profile: Profile, secrets: Secrets, twoFactorCode?: string): Connection {
  const connection = openConnection({
    // The route for files may have changed since the prompt opened.
    address: findProfile(profile.id) ?? profile,
    secrets,
    twoFactorCode,
    network,
    randomBytes,
    trust: storage.trust(profile.id),
    serverName: () => useKnownAccounts.getState()[profile.id]?.info.serverName || null,
    onStopped: (reason) =>
      void (isCurrent(connection) && askAgain(profile, reason).catch(toast.failed)),
    onSecretsChanged: (changed) => keepSecrets(profile, toSave(changed, twoFactorCode)),
    onFileRoute: (fileRoute) => void changeProfile(profile.id, { fileRoute }).catch(toast.failed),
  });
  return connection;
}

const toSave = (secrets: Secrets, twoFactorCode?: string) =>
  ({ ...secrets, askFirst: twoFactorCode ? 'twoFactor' : null }) as const;

async function askAgain(profile: Profile, reason: Failure) {
  const { connection, prompt, refusals } = useSession.getState();
  useSession.setState({
    connection: null,
    unproven: null,
    prompt: { reason, saved: prompt?.saved ?? null },
    refusals: refusals + Number(reason.kind === 'signInRefused'),
  });
  connection?.close();
  if (!profile.rememberSecret) return;
  const saved = await storage
    .secrets(profile.id)
    .update((kept) => kept && { ...kept, askFirst: kept.askFirst ?? 'refused' });
  if (isOpen(profile)) useSession.setState({ prompt: { reason, saved } });
}

export async function openServer(profile: Profile) {
  useSession.setState({ ...noSession, profileId: profile.id });
  changeProfile(profile.id, { lastUsedAt: new Date() }).catch(toast.failed);
  const prompt = await storage
    .secrets(profile.id)
    .read()
    .then(
      (saved) => ({ saved, reason: null }),
      (error) => ({ saved: null, reason: toFailure(error) }),
    );
  if (!isOpen(profile) || useSession.getState().connection) return;
  const { saved } = prompt;
  useSession.setState(
    saved && !saved.askFirst ? { connection: connect(profile, saved) } : { prompt },
  );
}

/**
 * Only a refusal keeps the prompt up. Any other failure shows on the dashboard, from where Files
 * can still be opened over FTP.
 */
export async function signIn(profile: Profile, secrets: Secrets, twoFactorCode?: string) {
  const connection = connect(profile, secrets, twoFactorCode);
  useSession.getState().connection?.close();
  useSession.setState({ connection, unproven: toSave(secrets, twoFactorCode) });
  await queryClient.prefetchQuery({ ...optionsFor(accountQuery), staleTime: 0 });
  if (isCurrent(connection)) useSession.setState({ prompt: null });
}

export function closeServer() {
  const { connection } = useSession.getState();
  useSession.setState(noSession);
  connection?.close();
  closeOverlays();
  queryClient.clear();
}

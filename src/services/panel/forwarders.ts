import { z } from 'zod';

import { Failure } from '@/domain/failure';
import { FORWARDER_FEATURES, type Forwarder } from '@/domain/forwarder';
import { domainOf } from '@/domain/mailAddress';

import { uapi } from './call';
import type { PanelClient } from './client';
import { addressParams } from './mailboxes';
import { readEach } from './readEach';
import { cleanServerText } from './serverText';
import { text } from './values';

// The server calls the source "dest".
const rowsOf = (kind: Forwarder['kind']) =>
  z.array(
    z
      .object({ dest: z.string(), forward: text })
      .transform(({ dest, forward }): Forwarder => ({ kind, source: dest, destination: forward })),
  );

async function listEmailForwarders(panel: PanelClient, domains: readonly string[]) {
  const calls = domains.map((domain) => uapi('Email::list_forwarders', { domain }));
  return (await readEach(panel, calls, rowsOf('email'))).flat();
}

const listDomainForwarders = (panel: PanelClient) =>
  panel.read(uapi('Email::list_domain_forwarders'), rowsOf('domain'));

/** Both kinds, except one that the host's `features` switch off. */
export async function listForwarders(
  panel: PanelClient,
  domains: readonly string[],
  features: Record<string, boolean>,
): Promise<Forwarder[]> {
  const lists = await Promise.all([
    features[FORWARDER_FEATURES.email] === false ? [] : listEmailForwarders(panel, domains),
    features[FORWARDER_FEATURES.domain] === false ? [] : listDomainForwarders(panel),
  ]);
  return lists.flat();
}

export async function listForwardersFrom(panel: PanelClient, email: string) {
  const all = await listEmailForwarders(panel, [domainOf(email)]);
  return all.filter(({ source }) => source.toLowerCase() === email.toLowerCase());
}

async function createDomainForwarder(panel: PanelClient, { source, destination }: Forwarder) {
  const stored = async () =>
    (await listDomainForwarders(panel)).find((forwarder) => forwarder.source === source);
  const earlier = await stored();
  if (earlier) {
    throw new Failure('alreadyExists', { values: { name: `${source} → ${earlier.destination}` } });
  }

  const call = uapi('Email::add_domain_forwarder', { domain: source, destdomain: destination });
  const sentence = await panel.write(call, z.unknown());
  // The call succeeds even when its sentence describes a failure.
  const created = await stored().catch(() => Promise.reject(new Failure('outcomeUnknown')));
  if (created?.destination !== destination)
    throw new Failure('refused', { serverText: cleanServerText([sentence]) });
}

export function createForwarder(panel: PanelClient, forwarder: Forwarder) {
  if (forwarder.kind === 'domain') return createDomainForwarder(panel, forwarder);
  const target = { fwdopt: 'fwd', fwdemail: forwarder.destination };
  return panel.write(
    uapi('Email::add_forwarder', { ...addressParams(forwarder.source), ...target }),
  );
}

export const deleteForwarder = (panel: PanelClient, { kind, source, destination }: Forwarder) =>
  panel.write(
    kind === 'domain'
      ? uapi('Email::delete_domain_forwarder', { domain: source })
      : uapi('Email::delete_forwarder', { address: source, forwarder: destination }),
  );

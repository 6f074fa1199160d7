import { z } from 'zod';

import { partBefore, readableName, type ExtraKind } from '@/domain/domain';
import type { NewDomain } from '@/domain/domainForm';
import { Failure } from '@/domain/failure';

import { api2, uapi } from './call';
import type { PanelClient } from './client';

// Leaves room for a number within a label's 63 characters.
const MAX_STEM_LENGTH = 56;

/** Includes the subdomain that the panel keeps for each addon. */
export async function listAllSubdomains(panel: PanelClient): Promise<string[]> {
  const schema = z.object({ sub_domains: z.array(z.string()).nullish() });
  return (await panel.read(uapi('DomainInfo::list_domains'), schema)).sub_domains ?? [];
}

export const listAddonKeys = (panel: PanelClient) =>
  panel.read(
    api2('AddonDomain::listaddondomains'),
    z.array(z.object({ domain: z.string(), domainkey: z.string() })),
  );

/** An addon needs a subdomain. One named after all of `shop.example` leaves `shop` to the owner. */
async function freeHelperLabel(panel: PanelClient, { name, parent }: NewDomain) {
  const taken = new Set(await listAllSubdomains(panel));
  const stem = name.slice(0, MAX_STEM_LENGTH).split(/[\W_]/).filter(Boolean).join('-');
  let label = stem;
  for (let number = 2; taken.has(`${label}.${parent}`); number++) label = `${stem}-${number}`;
  return label;
}

export async function addDomain(panel: PanelClient, domain: NewDomain) {
  const { kind, name, parent, docRoot } = domain;
  const dir = docRoot.slice(1);
  if (kind === 'parked') return panel.write(api2('Park::park', { domain: name }));
  if (kind === 'sub') {
    const params = { domain: partBefore(name, parent), rootdomain: parent, dir };
    return panel.write(api2('SubDomain::addsubdomain', params));
  }
  const subdomain = await freeHelperLabel(panel, domain);
  return panel.write(api2('AddonDomain::addaddondomain', { newdomain: name, subdomain, dir }));
}

/** The domain's files stay. */
export async function deleteDomain(panel: PanelClient, kind: ExtraKind, domain: string) {
  if (kind === 'parked') return panel.write(api2('Park::unpark', { domain }));
  if (kind === 'sub') return panel.write(api2('SubDomain::delsubdomain', { domain }));
  const addon = (await listAddonKeys(panel)).find((row) => row.domain === domain);
  if (!addon) throw new Failure('notFound', { values: { name: readableName(domain) } });
  return panel.write(api2('AddonDomain::deladdondomain', { domain, subdomain: addon.domainkey }));
}

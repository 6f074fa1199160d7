import { partBefore, zoneOf, type ExtraKind } from '@/domain/domain';

import type { SandboxAccount } from '../account';
import { realPath, writeTree } from '../disk';
import { call, defineModule, Refusal } from '../module';
import { entry, ownZone, zones } from '../zones';
import { ownSite, sites, type Site } from './siteDomains';

function requireFree(account: SandboxAccount, name: string) {
  if (!/^([a-z\d]([a-z\d-]{0,61}[a-z\d])?\.)+[a-z][a-z\d-]+$/.test(name))
    throw new Refusal(`“${name}” is not a valid domain name.`);
  if (sites(account).some((site) => site.name === name || site.helper === name))
    throw new Refusal(`${name} is already configured.\n`);
}

/** A subdomain's address record comes and goes with it, in its parent's zone. */
function setAddress(account: SandboxAccount, subdomain: string, ip: string | null) {
  const domains = sites(account).map((site) => ({ ...site, docRoot: null }));
  const zoneName = zoneOf(subdomain, domains) ?? account.domain;
  const [zone, dname] = [ownZone(account, zoneName), partBefore(subdomain, zoneName)];
  zone.entries = zone.entries.filter((each) => each.dname !== dname);
  if (ip) zone.entries.push(entry(dname, 'A', ip));
  zone.serial++;
}

function add(account: SandboxAccount, site: Site) {
  requireFree(account, site.name);
  if (site.helper) requireFree(account, site.helper);
  realPath(account, site.dir);
  writeTree(account, { [`${site.dir}/`]: {} });
  sites(account).push(site);
  if (site.kind === 'sub') setAddress(account, site.name, account.ip);
  return { result: 1, reason: `${site.name} has been added.` };
}

function remove(account: SandboxAccount, kind: ExtraKind, name: string) {
  const all = sites(account);
  const index = all.findIndex((site) => site.name === name && site.kind === kind);
  if (index < 0) throw new Refusal(`Sorry, you do not control the domain ${name}\n`);
  const child = all.find((site) => site.kind === 'sub' && site.name.endsWith(`.${name}`));
  if (child) throw new Refusal(`Remove the subdomain “${child.name}” first.`);
  if (kind === 'sub') setAddress(account, name, null);
  all.splice(index, 1);
  zones(account).delete(name);
  return { result: 1, reason: `${name} has been removed.` };
}

const addonRows = (account: SandboxAccount) =>
  sites(account).flatMap(({ name, dir, helper }) => {
    if (!helper) return [];
    const subdomain = partBefore(helper, account.domain);
    return {
      domain: name,
      domainkey: `${subdomain}_${account.domain}`,
      subdomain,
      rootdomain: account.domain,
      fullsubdomain: helper,
      dir: `${account.home}/${dir}`,
      basedir: dir,
      status: 'not redirected',
    };
  });

export default defineModule({
  api2: {
    'SubDomain::addsubdomain': call({
      feature: 'subdomains',
      required: ['domain', 'rootdomain'],
      optional: ['dir'],
      run: (account, { domain, rootdomain, dir = domain }) =>
        add(account, { name: `${domain}.${ownSite(account, rootdomain).name}`, kind: 'sub', dir }),
    }),

    'SubDomain::delsubdomain': call({
      feature: 'subdomains',
      required: ['domain'],
      run: (account, { domain }) => remove(account, 'sub', domain),
    }),

    'Park::park': call({
      feature: 'parkeddomains',
      required: ['domain'],
      run: (account, { domain }) =>
        add(account, { name: domain, kind: 'parked', dir: 'public_html' }),
    }),

    'Park::unpark': call({
      feature: 'parkeddomains',
      required: ['domain'],
      run: (account, { domain }) => remove(account, 'parked', domain),
    }),

    'AddonDomain::listaddondomains': call({ feature: 'addondomains', run: addonRows }),

    'AddonDomain::addaddondomain': call({
      feature: 'addondomains',
      required: ['newdomain', 'subdomain'],
      optional: ['dir'],
      run: (account, { newdomain: name, subdomain, dir = name }) =>
        add(account, { name, kind: 'addon', dir, helper: `${subdomain}.${account.domain}` }),
    }),

    'AddonDomain::deladdondomain': call({
      feature: 'addondomains',
      required: ['domain', 'subdomain'],
      run(account, { domain, subdomain }) {
        if (!addonRows(account).some((row) => row.domain === domain && row.domainkey === subdomain))
          throw new Refusal(`“${subdomain}” is not the subdomain of “${domain}”.`);
        return remove(account, 'addon', domain);
      },
    }),
  },
});

import { accountState } from '../account';
import type { AccountName } from '../logins';
import { call, defineModule, Refusal } from '../module';
import { addressOf } from './mailboxes';
import { ownSite, sites } from './siteDomains';

type Pair = [source: string, target: string];

const seeds: Partial<Record<AccountName, Pair[]>> = {
  bakery: [
    ['contact@example.com', 'info@example.com'],
    ['team@example.com', 'info@example.com'],
    ['team@example.com', 'maria@example.net'],
    ['orders@example.com', 'x9k2@freemail.example'],
    ['tickets@shop.example.com', '|/home/bakery/helpdesk/pipe.php'],
    ['noreply@example.com', ':blackhole:'],
    ['tom@example.com', '":fail: Tom has left the bakery"'],
    [
      'wedding-and-celebration-cake-tasting-appointments@cakes.example',
      'wholesale-enquiries-and-standing-orders-northern-region@example.com',
    ],
  ],
  agency: Array.from({ length: 500 }, (_, n) => [`lead-${n + 1}@example.net`, 'sales@example.org']),
  club: [['chair@club.example', 'secretary@club.example']],
};

export const forwarders = accountState(({ username }) => [...(seeds[username] ?? [])]);

export const domainForwarders = accountState(
  ({ username }) =>
    new Map<string, string>(username === 'bakery' ? [['bakery.example', 'example.com']] : []),
);

const row = ([dest, forward]: Pair) => ({ dest, forward });

export default defineModule({
  uapi: {
    'Email::list_forwarders': call({
      feature: 'forwarders',
      required: ['domain'],
      run: (account, { domain }) =>
        forwarders(account)
          .filter(([source]) => source.endsWith(`@${domain}`))
          .map(row),
    }),

    'Email::add_forwarder': call({
      feature: 'forwarders',
      required: ['domain', 'email', 'fwdopt', 'fwdemail'],
      run(account, { fwdopt, fwdemail, ...params }) {
        ownSite(account, params.domain);
        if (fwdopt !== 'fwd' || !fwdemail.includes('@'))
          throw new Refusal(`“${fwdemail}” is not a valid destination.`);
        const email = addressOf(account, params);
        if (!forwarders(account).some(([from, to]) => from === email && to === fwdemail))
          forwarders(account).push([email, fwdemail]);
        return [{ email, domain: params.domain, forward: fwdemail }];
      },
    }),

    'Email::delete_forwarder': call({
      feature: 'forwarders',
      required: ['address', 'forwarder'],
      run(account, { address, forwarder }) {
        const all = forwarders(account);
        const index = all.findIndex(([from, to]) => from === address && to === forwarder);
        if (index < 0) throw new Refusal(`Unable to locate the forwarder “${forwarder}”.`);
        all.splice(index, 1);
      },
    }),

    'Email::list_domain_forwarders': call({
      feature: 'emaildomainfwd',
      run: (account) => [...domainForwarders(account)].map(row),
    }),

    // A failure is only a different sentence.
    'Email::add_domain_forwarder': call({
      feature: 'emaildomainfwd',
      required: ['domain', 'destdomain'],
      run(account, { domain, destdomain }) {
        if (!sites(account).some(({ name }) => name === domain))
          return `You do not own the domain “${domain}”.`;
        domainForwarders(account).set(domain, destdomain);
        return `All mail for ${domain} will now be forwarded to ${destdomain}.`;
      },
    }),

    'Email::delete_domain_forwarder': call({
      feature: 'emaildomainfwd',
      required: ['domain'],
      run: (account, { domain }) => void domainForwarders(account).delete(domain),
    }),
  },
});

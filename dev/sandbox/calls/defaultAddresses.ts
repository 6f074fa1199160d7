import { accountState } from '../account';
import { call, defineModule, Refusal } from '../module';
import { ownSite, sites } from './siteDomains';

const feature = 'defaultaddress';

const bakery = {
  'example.com': '":fail: No Such User Here"',
  'bakery.example': ':blackhole:',
  'cakes.example': 'hello@cakes.example',
};

/** A domain without an entry delivers to the system account. */
export const defaultAddresses = accountState(
  ({ username }) => new Map(Object.entries<string>(username === 'bakery' ? bakery : {})),
);

export default defineModule({
  uapi: {
    'Email::list_default_address': call({
      feature,
      run: (account) =>
        sites(account).map(({ name }) => ({
          domain: name,
          defaultaddress: defaultAddresses(account).get(name) ?? account.username,
        })),
    }),

    'Email::set_default_address': call({
      feature,
      required: ['fwdopt'],
      optional: ['domain', 'fwdemail', 'failmsgs'],
      run(account, { domain = account.domain, fwdopt, fwdemail, failmsgs }) {
        ownSite(account, domain);
        const dest = {
          fwd: fwdemail,
          fail: `":fail: ${failmsgs ?? 'No such person at this address'}"`,
          blackhole: ':blackhole:',
        }[fwdopt];
        if (!dest) throw new Refusal('You must specify a destination.');
        defaultAddresses(account).set(domain, dest);
        return [{ domain, dest }];
      },
    }),
  },
});

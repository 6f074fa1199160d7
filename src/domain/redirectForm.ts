import { z } from 'zod';

import { says, t } from '@/i18n';

import { findLoop, parseUrl, WWW_OPTIONS, type NewRedirect, type Redirect } from './redirect';
import { cleanHostName, isHostName, isIpv4, requiredText } from './rules';

const MAX_ADDRESS_LENGTH = 2000;
const tooLong = says('rules.tooLong', { count: MAX_ADDRESS_LENGTH });

const sourcePath = z
  .string()
  .trim()
  .max(MAX_ADDRESS_LENGTH, tooLong)
  .refine((path) => !path.includes('*'), says('domains.redirects.errors.star'))
  .refine((path) => !/:\/\/|[\s"\\?#^$|()[\]{}]/.test(path), says('domains.redirects.errors.path'))
  .transform((path) => path.replace(/^\/*/, '/'));

/** HTTPS unless another scheme is typed, with the host in ASCII and the rest as typed. */
function cleanAddress(typed: string): string {
  const [, scheme = 'https', host = '', port = '', rest = ''] =
    /^(?:(\w+):\/\/)?([^/:?#]*)(:\d+)?([/?#].*)?$/.exec(typed) ?? [];
  return `${scheme.toLowerCase()}://${cleanHostName(host)}${port}${rest.replace(/^\/?/, '/')}`;
}

function isWebAddress(address: string): boolean {
  const [, host = ''] = /^https?:\/\/([^/:]+)/.exec(address) ?? [];
  return (isIpv4(host) || (isHostName(host) && host.includes('.'))) && parseUrl(address) !== null;
}

const targetAddress = requiredText
  .max(MAX_ADDRESS_LENGTH, tooLong)
  .refine((typed) => !/[\s"\\]|%\{|\$\d/.test(typed), says('domains.redirects.errors.characters'))
  .transform(cleanAddress)
  .refine(isWebAddress, says('domains.redirects.errors.target'));

/** Names the option that causes the loop, where changing that one alone would end it. */
function loopCause(redirect: NewRedirect, existing: readonly Redirect[]) {
  const loop = findLoop(redirect, existing);
  if (loop !== 'itself') return loop;
  if (!findLoop({ ...redirect, wildcard: false }, [])) return 'wildcard';
  return redirect.www === 'both' && !findLoop({ ...redirect, www: 'without' }, []) ? 'www' : loop;
}

export const redirectForm = (existing: readonly Redirect[]) =>
  z
    .object({
      domain: requiredText,
      path: sourcePath,
      target: targetAddress,
      type: z.literal([301, 302]),
      www: z.enum(WWW_OPTIONS),
      wildcard: z.boolean(),
    })
    .superRefine((redirect, context) => {
      const cause = loopCause(redirect, existing);
      if (!cause) return;
      const message = t(`domains.redirects.loops.${cause}`);
      context.addIssue({ code: 'custom', path: ['target'], message });
    });

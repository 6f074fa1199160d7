import { z } from 'zod';

import { says, t } from '@/i18n';

import type { AuthMode, Profile, Secrets } from './profile';
import { hostAddress, optional, portNumber, requiredText } from './rules';

const PANEL_PORT = 2083;
const FTP_PORT = 21;
// A link copied from the panel's plain-HTTP port means the same panel.
const PLAIN_PANEL_PORT = '2082';

const upTo = (count: number) =>
  requiredText.refine((text) => [...text].length <= count, says('rules.tooLong', { count }));

const secretText = z.string().regex(/^[^\r\n\0]*$/, says('rules.oneLine'));

export const profileForm = (otherLabels: string[]) =>
  z.object({
    label: upTo(40).refine(
      (label) => !otherLabels.some((other) => other.toLowerCase() === label.toLowerCase()),
      says('rules.labelTaken'),
    ),
    host: hostAddress,
    username: upTo(16)
      .regex(/^[^\s:\0]*$/, says('rules.noSpaces'))
      .toLowerCase(),
    secret: secretText,
    useToken: z.boolean(),
    rememberSecret: z.boolean(),
    panelPort: portNumber,
    ftpHost: optional(hostAddress),
    ftpPort: portNumber,
    ftpPassword: secretText,
    ftpPassive: z.boolean(),
    ftpTls: z.boolean(),
  });

export type TypedProfile = z.input<ReturnType<typeof profileForm>>;
export type CleanProfile = z.output<ReturnType<typeof profileForm>>;

export const typedProfile = (profile?: Profile): TypedProfile => ({
  label: profile?.label ?? '',
  host: profile?.host ?? '',
  username: profile?.username ?? '',
  secret: '',
  useToken: profile?.authMode === 'token',
  rememberSecret: profile?.rememberSecret ?? true,
  panelPort: String(profile?.panelPort ?? PANEL_PORT),
  ftpHost: profile?.ftpHost ?? '',
  ftpPort: String(profile?.ftpPort ?? FTP_PORT),
  ftpPassword: '',
  ftpPassive: profile?.ftpPassive ?? true,
  ftpTls: profile?.ftpTls ?? true,
});

export function profileFrom(values: CleanProfile, id: string, before?: Profile): Profile {
  const { secret: _secret, ftpPassword, useToken, ...fields } = values;
  const profile: Profile = {
    id,
    createdAt: new Date(),
    lastUsedAt: null,
    providerEmail: null,
    fileRoute: null,
    ...before,
    ...fields,
    authMode: useToken ? 'token' : 'password',
  };
  const ftpSettings = ['host', 'authMode', 'ftpHost', 'ftpPort', 'ftpPassive', 'ftpTls'] as const;
  const ftpChanged =
    ftpPassword !== '' || ftpSettings.some((key) => before?.[key] !== profile[key]);
  return ftpChanged ? { ...profile, fileRoute: null } : profile;
}

/** A saved secret goes only where it was typed for; anywhere else it must be typed again. */
export const sameLogin = (a: Profile, b: Profile) =>
  (['host', 'ftpHost', 'username', 'authMode'] as const).every((key) => a[key] === b[key]);

/** A blank field keeps what is saved. A pasted token loses its stray spaces; a password never does. */
export function secretsFrom(
  typed: { secret: string; ftpPassword: string },
  authMode: AuthMode,
  saved: Secrets | null,
): Secrets | null {
  const isToken = authMode === 'token';
  const secret = (isToken ? typed.secret.trim() : typed.secret) || saved?.secret;
  if (!secret) return null;
  return { secret, ftpPassword: (isToken && (typed.ftpPassword || saved?.ftpPassword)) || null };
}

/** The host and port inside a pasted link, or null when the text is no link. */
export function addressInLink(text: string): { host: string; panelPort: string | null } | null {
  if (hostAddress.safeParse(text).success) return null;
  const link = /^(?:[a-z]+:\/\/)?(?:[^/?#]*@)?(\[[^\]]+\]|[^/:?#]+)(?::(\d+))?(?:[/?#]|$)/i;
  const [, name = '', port = null] = link.exec(text.trim()) ?? [];
  const host = hostAddress.safeParse(name).data;
  if (!host || /^[a-z]+:\/*$/i.test(text.trim())) return null;
  return { host, panelPort: port === PLAIN_PANEL_PORT ? String(PANEL_PORT) : port };
}

const twoFactorCode = z
  .string()
  .transform((text) => text.replace(/[\s-]/g, ''))
  .refine((code) => /^\d{6}$/.test(code), says('signIn.codeInvalid'));

export const signInForm = (authMode: AuthMode, saved: Secrets | null) =>
  z
    .object({ secret: secretText, ftpPassword: secretText, code: optional(twoFactorCode) })
    .transform(({ code, ...typed }, context) => {
      const secrets = secretsFrom(typed, authMode, saved);
      if (secrets) return { secrets, code: code ?? undefined };
      context.addIssue({ code: 'custom', path: ['secret'], message: t('rules.required') });
      return z.NEVER;
    });

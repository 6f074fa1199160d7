import { z } from 'zod';

import type { TrustRecord } from '@/domain/certificate';
import type { Profile, SavedSecrets } from '@/domain/profile';
import type { KnownAccount } from '@/domain/usage';

const date = z.coerce.date();
const figure = z.number().nullable();

export const storedProfile: z.ZodType<Profile> = z.object({
  id: z.string(),
  label: z.string(),
  host: z.string(),
  panelPort: z.number(),
  username: z.string(),
  authMode: z.enum(['password', 'token']),
  ftpHost: z.string().nullable(),
  ftpPort: z.number(),
  ftpPassive: z.boolean(),
  ftpTls: z.boolean(),
  fileRoute: z.enum(['ftp', 'panel']).nullable(),
  rememberSecret: z.boolean(),
  providerEmail: z.string().nullable(),
  lastUsedAt: date.nullable(),
  createdAt: date,
});

export const storedSecrets: z.ZodType<SavedSecrets> = z.object({
  secret: z.string(),
  ftpPassword: z.string().nullable(),
  askFirst: z.enum(['refused', 'twoFactor']).nullable(),
});

export const storedTrust: z.ZodType<TrustRecord> = z.object({
  host: z.string(),
  port: z.number(),
  trustedBy: z.enum(['owner', 'system']),
  certificate: z.object({
    fingerprint: z.string(),
    names: z.array(z.string()),
    issuer: z.string(),
    expiresAt: date,
  }),
});

export const storedAccount: z.ZodType<KnownAccount> = z.object({
  info: z.object({
    diskUsedMB: figure,
    diskLimitMB: figure,
    bandwidthUsedMB: figure,
    bandwidthLimitMB: figure,
    filesUsed: figure,
    filesLimit: figure,
    ip: z.string(),
    serverName: z.string(),
    phpVersion: z.string(),
    plan: z.string(),
    contactEmail: z.string(),
    mainDomain: z.string(),
    home: z.string(),
    fetchedAt: date,
  }),
  freed: z.object({ bytes: z.number(), files: z.number(), at: date }).nullable(),
});

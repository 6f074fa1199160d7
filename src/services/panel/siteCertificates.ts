import { z } from 'zod';

import type { SiteCertificate } from '@/domain/siteCertificate';

import { uapi } from './call';
import type { PanelClient } from './client';
import { flag, text, unixTime } from './values';

const hostRow = z.object({
  servername: text,
  certificate: z
    .object({
      not_after: unixTime,
      domains: z.array(text).nullish(),
      is_self_signed: flag,
      'issuer.organizationName': text,
    })
    .nullish(),
});

/** The first to expire comes first. */
export async function listSiteCertificates(panel: PanelClient): Promise<SiteCertificate[]> {
  const hosts = await panel.read(uapi('SSL::installed_hosts'), z.array(hostRow));
  return hosts
    .flatMap(({ servername, certificate }) =>
      certificate
        ? {
            site: servername,
            names: certificate.domains ?? [],
            issuer: certificate['issuer.organizationName'],
            expiresAt: certificate.not_after,
            selfSigned: certificate.is_self_signed,
          }
        : [],
    )
    .sort((a, b) => a.expiresAt.getTime() - b.expiresAt.getTime());
}

/** AutoSSL then works in the background, on all of the account's domains. */
export const startRenewal = (panel: PanelClient) => panel.write(uapi('SSL::start_autossl_check'));

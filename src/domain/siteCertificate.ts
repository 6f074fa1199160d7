// AutoSSL renews at 15 days or earlier, so less than this means that nothing is renewing it.
const EXPIRING_MS = 14 * 24 * 3_600_000;

/** The certificate that a site shows to its visitors. */
export interface SiteCertificate {
  site: string;
  names: string[];
  issuer: string;
  expiresAt: Date;
  selfSigned: boolean;
}

export function expiryOf({ expiresAt }: SiteCertificate, now = new Date()) {
  const left = expiresAt.getTime() - now.getTime();
  if (left <= 0) return 'expired';
  return left <= EXPIRING_MS ? 'expiring' : 'valid';
}

export interface Endpoint {
  host: string;
  port: number;
}

export interface Certificate {
  /** SHA-256 of the DER bytes, as uppercase hex pairs joined by colons. */
  fingerprint: string;
  /** Who it is for: the alternative names, or else the common name. */
  names: string[];
  issuer: string;
  expiresAt: Date;
}

/** What a profile remembers of one host and port. */
export interface TrustRecord extends Endpoint {
  /** `owner` is a pin; `system` only notes that the certificate was valid when last seen. */
  trustedBy: 'owner' | 'system';
  certificate: Certificate;
}

/** A certificate that the owner must judge before any credential is sent. */
export interface CertificateQuestion extends Endpoint {
  certificate: Certificate;
  previous: Certificate | null;
}

export interface TrustRecords {
  find(endpoint: Endpoint): Promise<TrustRecord | undefined>;
  keep(record: TrustRecord): Promise<void>;
}

export const sameEndpoint = (a: Endpoint, b: Endpoint) => a.host === b.host && a.port === b.port;

export const pinFor = ({ host, port, certificate }: CertificateQuestion): TrustRecord => ({
  host,
  port,
  certificate,
  trustedBy: 'owner',
});

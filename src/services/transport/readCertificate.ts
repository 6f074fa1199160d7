import { sha256 } from '@noble/hashes/sha2.js';
import { AsnConvert } from '@peculiar/asn1-schema';
import {
  Certificate as X509,
  id_ce_subjectAltName,
  SubjectAlternativeName,
  type Name,
} from '@peculiar/asn1-x509';

import type { Certificate } from '@/domain/certificate';

const COMMON_NAME = '2.5.4.3';
const ORGANIZATION = '2.5.4.10';

export const fingerprintOf = (der: Uint8Array): string =>
  Array.from(sha256(der), (byte) => byte.toString(16).padStart(2, '0').toUpperCase()).join(':');

const partsOf = (name: Name, type: string): string[] =>
  [...name]
    .flatMap((parts) => [...parts])
    .filter((part) => part.type === type)
    .map((part) => part.value.toString());

/** Throws when the bytes are no certificate. */
export function readCertificate(der: Uint8Array): Certificate {
  const { subject, issuer, validity, extensions } = AsnConvert.parse(der, X509).tbsCertificate;
  const extension = extensions?.find(({ extnID }) => extnID === id_ce_subjectAltName);
  const names = [
    ...(extension ? AsnConvert.parse(extension.extnValue, SubjectAlternativeName) : []),
  ].flatMap((name) => name.dNSName ?? name.iPAddress ?? []);
  return {
    fingerprint: fingerprintOf(der),
    names: names.length > 0 ? names : partsOf(subject, COMMON_NAME),
    issuer: [...partsOf(issuer, ORGANIZATION), ...partsOf(issuer, COMMON_NAME)].join(', '),
    expiresAt: validity.notAfter.getTime(),
  };
}

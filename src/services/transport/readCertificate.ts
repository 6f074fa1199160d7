import { AsnConvert } from '@peculiar/asn1-schema';
import {
  Certificate as X509,
  id_ce_subjectAltName,
  SubjectAlternativeName,
  type Extension,
  type Name,
} from '@peculiar/asn1-x509';

import type { Certificate } from '@/domain/certificate';

const COMMON_NAME = '2.5.4.3';
const ORGANIZATION = '2.5.4.10';
const MAX_NAMES = 250;
const MAX_NAME_LENGTH = 253;
const INVISIBLE = /[\x00-\x1f\x7f-\x9f\u061c\u200b-\u200f\u2028-\u202e\u2060-\u2069\ufeff]/g;

/** A stranger may have written these words, so they must not rearrange the warning around them. */
const shown = (text: string) => text.slice(0, MAX_NAME_LENGTH).replace(INVISIBLE, '\ufffd');

const partsOf = (name: Name, type: string): string[] =>
  [...name]
    .flatMap((parts) => [...parts])
    .filter((part) => part.type === type)
    .map((part) => part.value.toString());

const alternativeNamesIn = (extensions: Extension[] = []): string[] =>
  [...extensions]
    .filter(({ extnID }) => extnID === id_ce_subjectAltName)
    .flatMap(({ extnValue }) => [...AsnConvert.parse(extnValue, SubjectAlternativeName)])
    .flatMap((name) => name.dNSName ?? name.iPAddress ?? []);

/** What the owner is shown; no verdict rests on it. Throws when the bytes are no certificate. */
export function readCertificate(der: Uint8Array): Omit<Certificate, 'fingerprint'> {
  const { subject, issuer, validity, extensions } = AsnConvert.parse(der, X509).tbsCertificate;
  const expiresAt = validity.notAfter.getTime();
  if (Number.isNaN(expiresAt.getTime())) throw new RangeError('The expiry is no date');
  const alternatives = alternativeNamesIn(extensions);
  const names = alternatives.length > 0 ? alternatives : partsOf(subject, COMMON_NAME);
  const issuerParts = new Set([...partsOf(issuer, ORGANIZATION), ...partsOf(issuer, COMMON_NAME)]);
  return {
    names: names.slice(0, MAX_NAMES).map(shown),
    issuer: shown([...issuerParts].join(', ')),
    expiresAt,
  };
}

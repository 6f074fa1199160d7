import 'reflect-metadata';

import { KeyObject, X509Certificate } from 'node:crypto';
import { isIP } from 'node:net';

import * as x509 from '@peculiar/x509';

export type CertificateKind = 'selfSigned' | 'valid' | 'expired' | 'wrongName';

export interface TestCertificate {
  cert: string;
  key: string;
  fingerprint: string;
}

interface CertificateOptions {
  keyType?: keyof typeof ALGORITHMS;
  /** Host names and addresses, in place of the loopback ones. */
  names?: string[];
}

const DAY_MS = 24 * 60 * 60 * 1000;
const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '127.0.0.2'];
const AUTHORITY_NAME = 'CN=Hostkeel Test Authority';
const ALGORITHMS = {
  rsa: {
    name: 'RSASSA-PKCS1-v1_5',
    hash: 'SHA-256',
    modulusLength: 2048,
    publicExponent: new Uint8Array([1, 0, 1]),
  },
  ec: { name: 'ECDSA', hash: 'SHA-256', namedCurve: 'P-256' },
};

const inDays = (days: number) => new Date(Date.now() + days * DAY_MS);

const generateKeys = (keyType: keyof typeof ALGORITHMS) =>
  crypto.subtle.generateKey(ALGORITHMS[keyType], true, ['sign', 'verify']);

async function createAuthority() {
  const keys = await generateKeys('ec');
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    name: AUTHORITY_NAME,
    keys,
    signingAlgorithm: ALGORITHMS.ec,
    notBefore: inDays(-365),
    notAfter: inDays(365),
    extensions: [
      new x509.BasicConstraintsExtension(true, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
    ],
  });
  return { keys, cert: `${certificate.toString('pem')}\n` };
}

let authority: ReturnType<typeof createAuthority> | undefined;
const theAuthority = () => (authority ??= createAuthority());

// RSA keys are slow to make, so every certificate of a process shares one.
const serverKeys: Partial<Record<keyof typeof ALGORITHMS, Promise<CryptoKeyPair>>> = {};

/** The authority that signs every kind but `selfSigned`. Its key never leaves this process. */
export async function testAuthority(): Promise<{ cert: string }> {
  return { cert: (await theAuthority()).cert };
}

/** Each call gives a new certificate, with a new fingerprint. */
export async function makeCertificate(
  kind: CertificateKind,
  options: CertificateOptions = {},
): Promise<TestCertificate> {
  const { keyType = 'rsa', names = kind === 'wrongName' ? ['other.localhost'] : LOOPBACK_NAMES } =
    options;
  const keys = await (serverKeys[keyType] ??= generateKeys(keyType));
  const subject = `CN=${names[0]}`;
  const signer =
    kind === 'selfSigned'
      ? { issuer: subject, signingKey: keys.privateKey, signingAlgorithm: ALGORITHMS[keyType] }
      : {
          issuer: AUTHORITY_NAME,
          signingKey: (await theAuthority()).keys.privateKey,
          signingAlgorithm: ALGORITHMS.ec,
        };
  const certificate = await x509.X509CertificateGenerator.create({
    ...signer,
    subject,
    publicKey: keys.publicKey,
    notBefore: inDays(kind === 'expired' ? -100 : -1),
    notAfter: inDays(kind === 'expired' ? -10 : 89),
    extensions: [
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
      new x509.SubjectAlternativeNameExtension(
        names.map((value) => ({ type: isIP(value) ? 'ip' : 'dns', value }) as const),
      ),
    ],
  });
  const cert = `${certificate.toString('pem')}\n`;
  return {
    cert,
    key: KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' }).toString(),
    fingerprint: new X509Certificate(cert).fingerprint256,
  };
}

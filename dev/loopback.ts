import { isIPv4 } from 'node:net';

/** The address of a loopback host, found without a look-up, so that no name can lead elsewhere. */
export function loopbackAddress(host: string): string | undefined {
  if (/(^|\.)localhost$/.test(host)) return '127.0.0.1';
  const address = host.replace(/^::ffff:|^\[|\]$/g, '');
  return address === '::1' || (isIPv4(address) && address.startsWith('127.')) ? address : undefined;
}

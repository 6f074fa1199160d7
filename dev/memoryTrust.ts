import {
  sameEndpoint,
  type Endpoint,
  type TrustRecord,
  type TrustRecords,
} from '@/domain/certificate';

/** Trust that lasts as long as the process, starting from the given fingerprints. */
export function memoryTrust(pins: (Endpoint & { fingerprint: string })[] = []): TrustRecords {
  let records = pins.map(({ host, port, fingerprint }): TrustRecord => ({
    host,
    port,
    trustedBy: 'owner',
    certificate: { fingerprint, names: [], issuer: '', expiresAt: new Date(0) },
  }));
  return {
    find: async (endpoint) => records.find((record) => sameEndpoint(record, endpoint)),
    async keep(record) {
      records = [record, ...records.filter((other) => !sameEndpoint(other, record))];
    },
  };
}

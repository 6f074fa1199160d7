import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import type { Endpoint } from '@/domain/certificate';
import { Failure } from '@/domain/failure';
import { BYTES_PER_MB, formatBytes } from '@/i18n/format';
import type { ByteSource } from '@/platform/bytes.types';
import type { Network } from '@/platform/network.types';

import { authorityOf, toResponse, type RequestBody } from './adapter';
import { readAll } from './body';

/** The system's HTTPS cannot stream an upload, so one must fit in memory. */
const MAX_BUFFERED_UPLOAD_BYTES = 32 * BYTES_PER_MB;

async function buffered(source: ByteSource) {
  if (source.size > MAX_BUFFERED_UPLOAD_BYTES) {
    const limit = formatBytes(MAX_BUFFERED_UPLOAD_BYTES);
    throw new Failure('uploadNeedsFullBuild', { values: { limit } });
  }
  const bytes = await readAll(source);
  if (bytes.length !== source.size) throw new Failure('sourceChanged');
  return bytes;
}

/** The system's HTTPS, without its cookie jar, cache or redirects. It takes valid certificates only. */
export function systemAdapter(network: Network, endpoint: Endpoint): AxiosAdapter {
  const lost = (): never => {
    throw new Failure('connectionLost', { values: { host: endpoint.host } });
  };
  return async (request: InternalAxiosRequestConfig<RequestBody>) => {
    const { data, method = 'get' } = request;
    const response = await network
      .fetch(`https://${authorityOf(endpoint)}${request.url}`, {
        method: method.toUpperCase(),
        headers: request.headers.toJSON(true),
        body: typeof data === 'object' ? await buffered(data) : data,
        signal: request.signal as AbortSignal,
        credentials: 'omit',
        redirect: 'manual',
        cache: 'no-store',
      })
      .catch(lost);
    const reader = response.body?.getReader();
    // A browser hides which redirect it was, and where to.
    const status = response.type === 'opaqueredirect' ? 302 : response.status;
    return toResponse(request, status, response.headers, {
      read: async () => (await reader?.read().catch(lost))?.value ?? null,
    });
  };
}

import type { ByteSink, ByteSource } from '@/platform/bytes.types';

export interface HttpsRequest {
  method: 'GET' | 'POST';
  path: string;
  headers?: Record<string, string>;
  body?: string | ByteSource;
  sink?: ByteSink;
  signal?: AbortSignal;
  repeatable?: boolean;
  usesCookies?: boolean;
}

export interface HttpsResponse {
  status: number;
  headers: Record<string, string>;
  setCookies: string[];
  text: string;
}

export interface Https {
  request(request: HttpsRequest): Promise<HttpsResponse>;
}

import type { Endpoint } from '@/domain/certificate';
import type { FailureDetail, FailureKind } from '@/domain/failure';

export const BRIDGE_PATH = '/socket-bridge';

export interface BridgedSocket {
  handle: number;
  localAddress: string;
  remoteAddress: string;
}

/** What a browser may ask of the socket bridge. Bytes travel as base64. */
export interface BridgeCalls {
  connect(endpoint: Endpoint, timeoutMs: number): Promise<BridgedSocket>;
  read(handle: number): Promise<string | null>;
  write(handle: number, bytes: string): Promise<void>;
  upgrade(handle: number, name: string): Promise<{ der: string; systemTrusted: boolean }>;
  end(handle: number): Promise<void>;
  listen(localAddress: string): Promise<{ handle: number; port: number }>;
  accept(handle: number): Promise<BridgedSocket>;
  /** Closes a socket or a listener. */
  release(handle: number): Promise<void>;
}

export interface BridgeRequest {
  id: number;
  call: keyof BridgeCalls;
  args: unknown[];
}

export interface BridgeReply {
  id: number;
  result?: unknown;
  failure?: { kind: FailureKind; detail?: FailureDetail };
}

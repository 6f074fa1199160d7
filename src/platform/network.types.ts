import type { Endpoint } from '@/domain/certificate';

export interface Handshake {
  /** The server's own certificate. */
  der: Uint8Array;
  /** The system's verdict on chain, dates and name. */
  systemTrusted: boolean;
}

/** A TCP connection that reads only when asked. Every rejection is a `Failure`. */
export interface Socket {
  readonly localAddress: string;
  readonly remoteAddress: string;
  /** The next chunk, or null once the peer has closed. One read at a time. */
  read(): Promise<Uint8Array | null>;
  /** Resolves when the system has taken the bytes. */
  write(bytes: Uint8Array): Promise<void>;
  /** Starts TLS as the client, with no read pending. Any certificate completes the handshake. */
  upgrade(name: string): Promise<Handshake>;
  /** Closes in good order, after every write has gone out. */
  end(): Promise<void>;
  /** Closes now and rejects whatever is pending. Safe to repeat. */
  destroy(): void;
}

export interface SocketListener {
  readonly port: number;
  accept(): Promise<Socket>;
  close(): void;
}

/** Where there are no sockets (Expo Go, a plain browser) both reject with `needsFullBuild`. */
export interface Sockets {
  connect(endpoint: Endpoint, timeoutMs: number): Promise<Socket>;
  listen(localAddress: string): Promise<SocketListener>;
}

export interface Network {
  sockets: Sockets;
  /** The system's HTTPS. */
  fetch: typeof fetch;
  /** When `fetch` sends a request a second time, unasked. Android does the first, iOS the second. */
  fetchResendsOn?: 'lostConnection' | 'refusedPassword';
}

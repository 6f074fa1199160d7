export type FtpServerKind = 'pure-ftpd' | 'proftpd';

export interface FtpUser {
  name: string;
  password: string;
  /** An existing folder. The folders above it must let others pass: see `handToFtpUser`. */
  home: string;
  /** Enforced by the server itself, counting what `home` holds at the start. */
  quotaBytes?: number;
}

export interface FtpServerOptions {
  kind: FtpServerKind;
  users: FtpUser[];
  /** PEM. Null gives a server that refuses TLS. */
  certificate: { cert: string; key: string } | null;
  port?: number;
  /** Refuses a login without TLS. */
  requireTls?: boolean;
  /** Entries per listing, the two dot entries included. Pure-FTPd only; cPanel sets 10,000. */
  listingLimit?: number;
  /** Connections from one address. */
  connectionLimit?: number;
  /** A POSIX TZ value, such as `EST5EDT,M3.2.0,M11.1.0`. */
  timeZone?: string;
  /** False leaves a login unconfined, as it always is without root. ProFTPD only. */
  chroot?: boolean;
}

export interface FtpServer {
  port: number;
  passivePorts: [number, number];
  setPassword(user: string, password: string): Promise<void>;
  /** Counts the quotas again, after files changed other than by FTP. */
  recountQuotas(): Promise<void>;
  stop(): Promise<void>;
}

export interface Instance extends FtpServerOptions {
  port: number;
  passivePorts: [number, number];
  /** Holds this instance's configuration and state. */
  folder: string;
  /** The file with the key and the certificate. */
  pem: string | null;
}

/** What differs between the servers. */
export interface Recipe {
  writeUsers(instance: Instance, hashes: Map<string, string>): Promise<void>;
  countQuotas(instance: Instance): Promise<void>;
  /** Writes the configuration, and gives the command that runs the server in the foreground. */
  configure(instance: Instance): Promise<string[]>;
}

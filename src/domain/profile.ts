export type AuthMode = 'password' | 'token';
export type FileRoute = 'ftp' | 'panel';

/** All that is needed to reach a server, secrets aside. */
export interface ServerAddress {
  host: string;
  panelPort: number;
  username: string;
  authMode: AuthMode;
  /** Null when FTP is on `host` too. */
  ftpHost: string | null;
  ftpPort: number;
  ftpPassive: boolean;
  /** False only by the owner's choice: plain FTP exposes the password. */
  ftpTls: boolean;
  /** Null until a route has worked or the owner has picked one. */
  fileRoute: FileRoute | null;
}

export interface Profile extends ServerAddress {
  id: string;
  label: string;
  rememberSecret: boolean;
  /** Saved by the owner, since no panel call gives it. */
  providerEmail: string | null;
  lastUsedAt: Date | null;
  createdAt: Date;
}

export interface Secrets {
  /** The password or the API token, as `authMode` says. */
  secret: string;
  /** A token is no FTP password, so a token profile may keep one beside it. */
  ftpPassword: string | null;
}

export interface SavedSecrets extends Secrets {
  /**
   * Why the secret is not sent unasked. A refused one is kept all the same: a lock-out looks just
   * like a wrong password, and a token cannot be looked up again.
   */
  askFirst: 'refused' | 'twoFactor' | null;
}

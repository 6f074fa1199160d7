/** A limit of null is unlimited. A fact that the server did not give is '' or null. */
export interface AccountInfo {
  diskUsedMB: number | null;
  diskLimitMB: number | null;
  bandwidthUsedMB: number | null;
  bandwidthLimitMB: number | null;
  filesUsed: number | null;
  filesLimit: number | null;
  ip: string;
  serverName: string;
  phpVersion: string;
  plan: string;
  contactEmail: string;
  mainDomain: string;
  /** The home folder's absolute path on the server. */
  home: string;
  fetchedAt: Date;
}

export interface Database {
  name: string;
  sizeBytes: number;
  users: string[];
}

export interface DbUser {
  name: string;
  databases: string[];
}

export interface DbGrant {
  user: string;
  database: string;
  privileges: string[];
}

/** The longest names include the prefix, which is '' on a server that uses none. */
export interface DbNaming {
  prefix: string;
  longest: { database: number; user: number };
}

export const ALL_PRIVILEGES = 'ALL PRIVILEGES';

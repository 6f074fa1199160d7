export const SOFTWARE = [
  'cpanelversion',
  'apacheversion',
  'phpversion',
  'mysqlversion',
  'perlversion',
  'operatingsystem',
  'kernelversion',
  'machinetype',
  'sendmailpath',
  'perlpath',
] as const;

export interface PlanLimit {
  id: string;
  /** The server's own name for it. */
  description: string;
  unit: 'count' | 'bytes' | 'bytesPerSecond';
  used: number;
  limit: number | null;
}

/** A service, or a measure such as the load. */
export interface HealthCheck {
  name: string;
  version: string;
  /** Blank for a service. */
  reading: string;
  state: 'up' | 'down' | 'unknown';
}

/** A part that the server does not give is empty. */
export interface ServerDetails {
  software: { name: (typeof SOFTWARE)[number]; value: string }[];
  limits: PlanLimit[];
  health: HealthCheck[];
  bandwidth: { month: Date; bytes: number }[];
}

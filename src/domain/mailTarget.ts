/** Where a forwarder, a default address or a filter sends mail. */
export interface MailTarget {
  kind: 'address' | 'system' | 'fail' | 'blackhole' | 'pipe' | 'file' | 'folder';
  /** The address, account, message, command, path or folder name. */
  text: string;
}

/** In the server's own terms, such as "subject", "contains", "invoice" and "or". */
export interface FilterCondition {
  part: string;
  comparison: string;
  value: string;
  /** Joins it to the next condition. */
  joiner: string;
}

export interface MailFilter {
  name: string;
  enabled: boolean;
  conditions: FilterCondition[];
  targets: MailTarget[];
}

/** Reads a target as the server's alias file spells it, where special ones may be quoted. */
export function readMailTarget(stored: string): MailTarget {
  const text = stored.trim().replace(/^"(.*)"$/s, '$1');
  const after = (prefix: string) => text.slice(prefix.length).trim();
  if (text.startsWith(':fail:')) return { kind: 'fail', text: after(':fail:') };
  if (text.startsWith(':blackhole:') || text === '/dev/null')
    return { kind: 'blackhole', text: '' };
  if (text.startsWith('|')) return { kind: 'pipe', text: after('|') };
  if (/^(\/|\$home)/.test(text)) return { kind: 'file', text };
  return { kind: text.includes('@') ? 'address' : 'system', text };
}

import { Credential } from '@/services/credential';
import { createPanelClient } from '@/services/panel/client';

import { hasEvidence, recording } from './evidence';

/** Reports as skipped without HOSTKEEL_EVIDENCE. */
export const testWithEvidence = hasEvidence ? test : test.skip;

const MISSING = { status: 0, errors: ['The system could not find the function.'] };

/**
 * A panel that answers from recordings: one for every call, or one for each `Module::func`, where
 * an object stands for a whole reply. `await listMailboxes(replay('Email.listpopswithdisk'))`.
 */
export function replay(replies: string | Record<string, string | object>) {
  async function request({ path, body }: { path: string; body?: unknown }) {
    const form = new URLSearchParams(String(body));
    const name = path.startsWith('/execute/')
      ? path.split('/').slice(2).join('::')
      : `${form.get('cpanel_jsonapi_module')}::${form.get('cpanel_jsonapi_func')}`;
    const reply = typeof replies === 'string' ? replies : (replies[name] ?? MISSING);
    const text = typeof reply === 'string' ? recording(reply) : JSON.stringify(reply);
    return { status: 200, headers: {}, setCookies: [], text };
  }

  return createPanelClient({
    https: { request },
    endpoint: { host: '127.0.0.1', port: 2083 },
    username: 'exampleu',
    authMode: 'password',
    credential: new Credential('never-sent'),
  }).panel;
}

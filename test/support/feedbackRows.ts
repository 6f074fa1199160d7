import type { LocalSupabase } from '@dev/localSupabase';

/** A call to the local Supabase's data API with the given key. */
export const callDatabase = (url: string, key: string, path: string, init?: RequestInit) =>
  fetch(`${url}/rest/v1/${path}`, {
    ...init,
    headers: { apikey: key, authorization: `Bearer ${key}`, 'content-type': 'application/json' },
  });

/** The stored rows whose message holds `marker`. */
export async function feedbackRows({ url, serviceKey }: LocalSupabase, marker: string) {
  const path = `feedback?message=like.*${encodeURIComponent(marker)}*`;
  return (await callDatabase(url, serviceKey, path)).json();
}

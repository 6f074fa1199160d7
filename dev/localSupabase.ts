import { setTimeout } from 'node:timers/promises';

import { atExit } from './commands/command';
import { findProgram, runQuietly } from './commands/programs';

export interface LocalSupabase {
  url: string;
  key: string;
  /** Lets a test read the rows back. Never given to the app. */
  serviceKey: string;
}

async function findRunning(): Promise<LocalSupabase | undefined> {
  try {
    const status = JSON.parse(await runQuietly('supabase', ['status', '-o', 'json']));
    await fetch(status.API_URL, { method: 'HEAD' });
    return { url: status.API_URL, key: status.ANON_KEY, serviceKey: status.SERVICE_ROLE_KEY };
  } catch {
    return undefined;
  }
}

/** `supabase start` returns while the function is still fetching its imports. */
async function functionLoaded({ url }: LocalSupabase) {
  for (const deadline = Date.now() + 120_000; Date.now() < deadline; await setTimeout(250)) {
    const { status } = await fetch(`${url}/functions/v1/submit-feedback`, { method: 'HEAD' });
    if (status < 500) return;
  }
}

async function start(): Promise<LocalSupabase | undefined> {
  if (!findProgram('supabase')) return undefined;
  try {
    await runQuietly('supabase', ['start']);
  } catch {
    console.warn('`supabase start` failed, so feedback cannot be sent. Run it to see why.');
    return undefined;
  }
  atExit(() => runQuietly('supabase', ['stop']));
  const started = await findRunning();
  if (started) await functionLoaded(started);
  return started;
}

/**
 * Starts the local Supabase where that is possible, and announces it to child processes. It is
 * stopped at exit only if it was started here.
 */
export async function ensureLocalSupabase(): Promise<LocalSupabase | undefined> {
  const supabase = (await findRunning()) ?? (await start());
  if (supabase) process.env.HOSTKEEL_SUPABASE = JSON.stringify(supabase);
  return supabase;
}

export function announcedSupabase(): LocalSupabase | undefined {
  const announcement = process.env.HOSTKEEL_SUPABASE;
  return announcement ? JSON.parse(announcement) : undefined;
}

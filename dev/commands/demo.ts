import { ensureLocalSupabase } from '../localSupabase';
import { buildPreview } from '../preview/build';
import { servePreview } from '../preview/server';
import { startSandbox } from '../sandbox';
import { logins } from '../sandbox/logins';
import { atExit, command } from './command';
import { meet, requirements } from './requirements';

const USUAL_PANEL_PORT = 2083;

const loginLines = Object.values(logins).map(({ username, authMode, secret, about }) =>
  [username.padEnd(8), authMode.padEnd(10), secret.padEnd(34), about].join(''),
);

command(async () => {
  const [supabase] = await Promise.all([ensureLocalSupabase(), meet(requirements.ftp)]);
  await buildPreview(supabase);

  const sandbox = await startSandbox({ ports: { panel: USUAL_PANEL_PORT } }).catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    return startSandbox();
  });
  atExit(sandbox.stop);
  // A new port is a new origin: no profile is left over to meet this run's new certificate.
  const preview = await servePreview(sandbox);
  atExit(preview.stop);

  console.log(`
Hostkeel is running at ${preview.url}

Open it in a narrow browser window, and add this server:

  Host         ${sandbox.host}
  Panel port   ${sandbox.panelPort}
  FTP port     ${sandbox.ftpPort ?? 'none: files go through the panel'}
  Certificate  ${sandbox.fingerprint}

Sign in as any of:

  ${loginLines.join('\n  ')}

Feedback ${supabase ? 'goes to the local Supabase' : 'cannot be sent: there is no local Supabase'}.
Ctrl+C stops the demo and discards the sandbox.`);
  return new Promise(() => {});
});

import { existsSync, readFileSync } from 'node:fs';

import { accountState, type SandboxAccount } from '../account';
import { realPath } from '../disk';
import { call, defineModule } from '../module';
import { ownSite, type Site } from './siteDomains';

const DIRECTIVES = new RegExp(
  `^(${[
    'Rewrite(Engine|Base|Cond|Rule|Options)|Redirect(Match|Permanent)?|ErrorDocument',
    'Options|DirectoryIndex|IndexIgnore|Add(Type|Handler|DefaultCharset|OutputFilterByType)',
    'Auth(Type|Name|UserFile)|Require|Order|Allow|Deny|Satisfy',
    'Header|Expires(Active|ByType|Default)|Set(Env|EnvIf|Handler)|php_(value|flag)',
    '</?(IfModule|Files|FilesMatch|Limit|RequireAll|RequireAny)>?|#.*|',
  ].join('|')})$`,
  'i',
);

function logged(domain: string, minutesAgo: number, level: string, message: string) {
  const time = new Date(Date.now() - minutesAgo * 60_000);
  const [weekday, day, month, year, clock] = time.toUTCString().split(/,? /);
  const client = `[pid ${4100 + minutesAgo}] [client 198.51.100.${minutesAgo % 250}:50412]`;
  const entry = `[${weekday} ${month} ${day} ${clock}.120533 ${year}] [${level}] ${client} ${message}`;
  return { domain, date: Math.floor(time.getTime() / 1000), entry };
}

export const serverLog = accountState(({ username, domain, home }) => {
  if (username === 'fresh') return [];
  const denied = `AH01630: client denied by server configuration: ${home}/public_html/xmlrpc.php`;
  const unlisted = `AH01276: Cannot serve directory ${home}/public_html/images/: No matching DirectoryIndex (index.html,index.php) found, referer: https://${domain}/menu`;
  return [
    ...[190, 197, 204].map((minutesAgo) => logged(domain, minutesAgo, 'authz_core:error', denied)),
    logged(domain, 1500, 'autoindex:error', unlisted),
  ];
});

/** What Apache logs for each visit while the site's .htaccess holds a word that it does not know. */
function visit(account: SandboxAccount, { name, dir }: Site) {
  const file = realPath(account, `${dir}/.htaccess`);
  const lines = existsSync(file) ? readFileSync(file, 'utf8').split('\n') : [];
  const words = lines.map((line) => line.trim().replace(/\s.*/, ''));
  const unknown = words.find((word) => !DIRECTIVES.test(word));
  if (!unknown) return;
  const complaint = `${account.home}/${dir}/.htaccess: Invalid command '${unknown}', perhaps misspelled or defined by a module not included in the server configuration`;
  serverLog(account).unshift(logged(name, 0, 'core:alert', complaint));
}

export default defineModule({
  uapi: {
    'Stats::get_site_errors': call({
      feature: 'errlog',
      required: ['domain'],
      optional: ['log'],
      run(account, params) {
        // Nobody visits the sandbox's sites, so each reading of the log stands for a visit.
        visit(account, ownSite(account, params.domain));
        return serverLog(account).flatMap(({ domain, ...row }) =>
          domain === params.domain ? row : [],
        );
      },
    }),
  },
});

import { crc32 } from 'node:zlib';

import { accountState, type SandboxAccount } from '../account';
import type { AccountName } from '../logins';
import { call, defineModule } from '../module';
import { escapeHtml } from '../replies';

const feature = 'cron';
const PARTS = ['minute', 'hour', 'day', 'month', 'weekday', 'command'] as const;
type Parts = Record<(typeof PARTS)[number], string>;

export const clientJobs = (count: number) =>
  Array.from(
    { length: count },
    (_, n) => `${n % 60} ${n % 24} * * * /usr/local/bin/php ~/clients/site-${n + 1}/cron.php`,
  );

const seeds: Partial<Record<AccountName, () => string[]>> = {
  bakery: () => [
    'MAILTO="webmaster@example.com"',
    'SHELL="/bin/bash"',
    '*/15 * * * * /usr/local/bin/php ~/public_html/wp-cron.php >/dev/null 2>&1',
    '30 3 * * * /usr/bin/mysqldump --single-transaction bakery_shop | gzip > "/home/bakery/dumps/shop-$(date +\\%F).sql.gz" && find /home/bakery/dumps -mtime +14 -delete',
    '0 7 * * MON /home/bakery/bin/weekly-orders.sh',
    '@reboot /home/bakery/bin/start-queue.sh --quiet',
  ],
  agency: () => clientJobs(300),
};

/** The lines of the account's crontab. */
export const crontab = accountState((account) => seeds[account.username]?.() ?? []);

const VARIABLE = /^(\w+)=(.*)$/;

const linesOf = (account: SandboxAccount) =>
  crontab(account).map((text, index) => ({ text, line: index + 1 }));

const variablesOf = (account: SandboxAccount) =>
  linesOf(account).flatMap(({ text, line }) => {
    const [, key, value] = VARIABLE.exec(text) ?? [];
    return key ? { type: 'variable', line, key, value } : [];
  });

const jobsOf = (account: SandboxAccount) =>
  linesOf(account)
    .filter(({ text }) => !VARIABLE.test(text))
    .map(({ text, line }, index) => {
      const [minute, hour, day, month, weekday, ...words] = text.split(' ');
      const parts = { minute, hour, day, month, weekday, command: words.join(' ') };
      return {
        type: 'command',
        line,
        commandnumber: index + 1,
        linekey: crc32(text),
        ...parts,
        command_htmlsafe: escapeHtml(parts.command),
      };
    });

// Cron's refusals come as a row's status, with no error beside it.
const refusal = (statusmsg: string) => ({ status: 0, statusmsg });
const installed = { status: 1, statusmsg: 'crontab installed' };
const missing = refusal('Cron job not found in the crontab.');

function writeLine(account: SandboxAccount, index: number, parts: Parts) {
  const text = PARTS.map((part) => parts[part]).join(' ');
  if (!/^([\w*,/-]+ ){5}.+$/.test(text)) return refusal('Errors in crontab file, cannot install.');
  if (crontab(account).includes(text)) return refusal('This cron job already exists.');
  crontab(account)[index] = text;
  return { ...installed, linekey: crc32(text) };
}

export default defineModule({
  api2: {
    'Cron::fetchcron': call({
      feature,
      run: (account) => [...variablesOf(account), ...jobsOf(account)],
    }),

    'Cron::listcron': call({
      feature,
      run: (account) => [
        ...jobsOf(account).map(({ type, line, commandnumber: count, ...job }) => ({
          ...job,
          count,
        })),
        { count: jobsOf(account).length + 1 },
      ],
    }),

    'Cron::add_line': call({
      feature,
      required: [...PARTS],
      run: (account, parts) => writeLine(account, crontab(account).length, parts),
    }),

    'Cron::edit_line': call({
      feature,
      required: ['linekey', ...PARTS],
      run(account, parts) {
        const row = jobsOf(account).find(({ linekey }) => `${linekey}` === parts.linekey);
        return row ? writeLine(account, row.line - 1, parts) : missing;
      },
    }),

    'Cron::remove_line': call({
      feature,
      optional: ['line', 'linekey'],
      run(account, { line, linekey }) {
        const row = jobsOf(account).find((each) =>
          line ? `${each.commandnumber}` === line : `${each.linekey}` === linekey,
        );
        if (!row) return missing;
        crontab(account).splice(row.line - 1, 1);
        return installed;
      },
    }),
  },
});

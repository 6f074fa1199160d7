import { writeTree } from '@dev/sandbox/disk';

import { test } from './support/fixtures';

test('visitors', async ({ app, shot, sandbox }) => {
  const held = sandbox.hold('Stats::lastapachehits');
  await app.open('bakery');
  await app.section('Stats');
  await held.arrived;
  await shot('01-loading');
  held.release();
  await app.text('1,240 requests').waitFor();
  await shot('02-stats');
  await app.press('AWStats');
  await shot('03-reports');
  await app.press('Close');
  await app.press('Latest visitors');
  await shot('04-visitors');
  await app.fill('Search', 'wholemeal 2001:db8');
  await app
    .row(/\/blog/)
    .first()
    .click();
  await shot('05-long-visit');
  await app.press('Close');
  await app.press('Clear search');
  await app.press('Top addresses');
  await shot('06-addresses');
  await app.press('Top pages');
  await app.setOffline(true);
  await shot('07-pages-offline');
});

test('site errors', async ({ app, shot, sandbox }) => {
  writeTree(sandbox.accounts.bakery, { 'public_html/.htaccess': 'RewriteEngin On\n' });
  await app.open('bakery');
  await app.section('Stats');
  await app.press('Site errors');
  await app.text(/PHP Fatal error/).waitFor();
  await app.text(/Invalid command/).waitFor();
  await shot('08-errors');
  await app.page.getByLabel(/PHP Fatal error/).click();
  await shot('09-entry');
});

test('nothing yet, and failed', async ({ app, shot, sandbox }) => {
  const allow = sandbox.refuse('Stats::get_site_errors', 'The log is locked.');
  const allowVisitors = sandbox.refuse('Stats::lastapachehits', 'The log is being archived.');
  await app.open('fresh');
  await app.section('Stats');
  await app.button('Try again').waitFor();
  await shot('10-failed');
  allowVisitors();
  await app.press('Try again');
  await app.heading('No recent visitors').waitFor();
  await shot('11-empty');
  await app.press('Site errors');
  await app.heading('Errors may be missing').waitFor();
  await shot('12-errors-failed');
  allow();
  await app.press('Could not read the web server’s log');
  await app.heading('No errors logged').waitFor();
  await shot('13-no-errors');
});

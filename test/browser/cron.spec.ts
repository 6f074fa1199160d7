import { crontab } from '@dev/sandbox/calls/cron';

import { expect, test } from './support/fixtures';

const lines = ({ accounts }) => crontab(accounts.bakery);

test.beforeEach(async ({ app }) => {
  await app.open('bakery');
  await app.section('Cron');
});

test('a job is added from a preset, read back in words, and checked', async ({ app, sandbox }) => {
  await app.press('New job');
  await app.fill('Command', 'echo "a+b" &>/dev/null');
  await app.press('Weekly');
  await expect(app.text('At 00:00, only on Sunday')).toBeVisible();
  await app.fill('Hour', '24');
  await app.press('Add job');
  await expect(app.role('alert')).toContainText('Use 0–23');

  await app.fill('Hour', '6, 18');
  await app.press('Add job');
  await expect(app.row('At 06:00 and 18:00, only on Sunday')).toBeVisible();
  expect(lines(sandbox).at(-1)).toBe('0 6,18 * * 0 echo "a+b" &>/dev/null');
});

test('a % and curly quotes are named, and changed only on request', async ({ app, sandbox }) => {
  await app.press('New job');
  await app.fill('Command', 'date “+%F”');
  await expect(app.text('Cron cuts the command at %')).toBeVisible();
  await app.press('Escape each %');
  await app.press('Add job');
  await app.press('At 00:00, every day');
  expect(lines(sandbox).at(-1)).toBe('0 0 * * * date “+\\%F”');

  await expect(app.text('Found curly quotes')).toBeVisible();
  await app.press('Use plain characters');
  await app.press('Save');
  await expect(app.text('Job saved')).toBeVisible();
  expect(lines(sandbox).at(-1)).toBe('0 0 * * * date "+\\%F"');
});

test('an edit keeps MON, and hits its job after the table shifted', async ({ app, sandbox }) => {
  await app.press('At 07:00, only on Monday');
  lines(sandbox).unshift('1 1 * * * other');
  const expected = lines(sandbox).map((line) => line.replace(/MON .*/, 'MON report.sh'));
  await app.fill('Command', 'report.sh');
  await app.press('Save');
  await expect(app.row('At 07:00, only on Monday')).toContainText('report.sh');
  expect(lines(sandbox)).toEqual(expected);
});

test('a job that changed elsewhere is not overwritten, and the form stays', async ({
  app,
  sandbox,
}) => {
  await app.press('Every 15 minutes');
  await app.fill('Command', 'mine');
  lines(sandbox)[2] = '*/15 * * * * theirs';
  await app.press('Save');
  await expect(app.role('alert')).toContainText('This job was changed on the server');
  await expect
    .poll(() => sandbox.requests.filter(({ name }) => name === 'Cron::fetchcron').length)
    .toBeGreaterThanOrEqual(3);
  await expect(app.field('Command')).toHaveValue('mine');
  expect(lines(sandbox).join()).not.toContain('mine');
});

test('an @reboot job cannot be edited, and is deleted alone', async ({ app, sandbox }) => {
  await app.press('Run once, at startup');
  await expect(app.text('cannot be edited here')).toBeVisible();
  await expect(app.button('Edit')).toBeHidden();
  await app.press('Delete');
  await expect(app.page.getByRole('alertdialog')).toContainText('start-queue.sh --quiet');
  lines(sandbox).unshift('1 1 * * * other');
  const others = lines(sandbox).slice(0, -1);
  await app.press('Delete');
  await expect(app.text('Job deleted')).toBeVisible();
  await expect(app.row('Run once, at startup')).toBeHidden();
  expect(lines(sandbox)).toEqual(others);
});

import { mailboxes } from '@dev/sandbox/calls/mailboxes';

/** From launch to the Email section, then on through these tabs, rows and buttons. */
export async function openEmail(app, account, ...presses) {
  await app.open(account);
  await app.section('Email');
  for (const name of presses) await app.press(name);
}

export const storedMailbox = ({ accounts }, address, account = 'bakery') =>
  mailboxes(accounts[account]).find(({ email }) => email === address);

export const clipboardOf = ({ page }) => page.evaluate(() => navigator.clipboard.readText());

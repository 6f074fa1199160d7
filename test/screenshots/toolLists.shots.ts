import { test } from './support/fixtures';

const LISTS = [
  ['ftp', 'FTP Accounts', 'Ftp::list_ftp_with_disk', 'ftpaccts', 'New FTP account'],
  ['backups', 'Backups', 'Backups::listfullbackups', 'backup', 'New backup'],
  ['security', 'Security', 'DenyIp::listdenyips', 'ipdeny', 'Block an address'],
  ['cron', 'Cron', 'Cron::fetchcron', 'cron', 'New job'],
];

for (const [name, section, call, feature, add] of LISTS) {
  test(`${section} without rows`, async ({ app, sandbox, shot }) => {
    await app.open('fresh');
    const held = sandbox.hold(call);
    await app.section(section);
    await held.arrived;
    await shot(`${name}-loading`);
    const switchOn = sandbox.switchOff(feature);
    held.release();
    await app.button('Try again').waitFor();
    await shot(`${name}-failed`);
    switchOn();
    await app.press('Try again');
    await app.button(add).waitFor();
    await shot(`${name}-empty`);
  });

  test(`${section} with many rows, offline`, async ({ app, shot }) => {
    await app.open('agency');
    await app.section(section);
    await app.button(add).waitFor();
    await app.setOffline(true);
    await shot(`${name}-offline`);
  });
}

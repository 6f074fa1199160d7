import type { App } from './app';

/** Restarts as on a phone whose code was removed after the lock was turned on. */
export async function turnAppLockOn(app: App) {
  const key = 'hostkeel.preferences';
  await app.start();
  await app.press('Settings');
  await app.role('radio', 'System').first().click();
  await app.page.waitForFunction((name) => localStorage.getItem(name), key);
  await app.page.evaluate((name) => {
    localStorage[name] = localStorage[name].replace('"appLock":false', '"appLock":true');
  }, key);
  await app.start();
}

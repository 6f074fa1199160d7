import type { Page, Route } from '@playwright/test';

import type { Profile } from '@/domain/profile';
import type { Language } from '@/i18n';
import { createStorage } from '@/services/storage';
import type { Preview } from '@dev/preview/server';
import type { Sandbox } from '@dev/sandbox';
import { logins, type AccountName } from '@dev/sandbox/logins';
import { profileFor } from '@test/support/profileFor';

import { createLocators } from './locators';
import { pinSandbox, secretFor } from './profiles';

export interface Seed extends Partial<Profile> {
  /** Uses the panel port whose certificate is valid, and so the system's HTTPS. */
  trustedPort?: boolean;
  /** False leaves the self-signed certificate for the owner to judge. */
  pinned?: boolean;
  language?: Language;
}

const abortRequest = (route: Route) => route.abort('internetdisconnected');

/** NetInfo reads `navigator.onLine` on each `change` event of `navigator.connection`. */
const reportConnectivity = (page: Page, isOnline: boolean) =>
  page.evaluate((value) => {
    Object.defineProperty(navigator, 'onLine', { value, configurable: true });
    navigator.connection.dispatchEvent(new Event('change'));
  }, isOnline);

export type App = ReturnType<typeof createApp>;

/** Drives the app as its owner would. `language` is the device's. */
export function createApp(page: Page, sandbox: Sandbox, preview: Preview, language: Language) {
  const locators = createLocators(page, () => language);
  const { press, fill, heading, button } = locators;

  const plain = {
    getItem: (key: string) => page.evaluate((name) => localStorage.getItem(name), key),
    setItem: (...item: [string, string]) =>
      page.evaluate((pair) => localStorage.setItem(...pair), item),
    removeItem: (key: string) => page.evaluate((name) => localStorage.removeItem(name), key),
  };
  const storage = createStorage({ plain, secure: plain });

  /** Launches the app. With nothing seeded before, this is a fresh install. */
  const start = async () => void (await page.goto(preview.url));

  /** Saves a profile without its secret, while the app is closed. */
  async function seed(name: AccountName, options: Seed = {}): Promise<Profile> {
    const { trustedPort, pinned = true, language: chosen, ...changes } = options;
    const panelPort = trustedPort ? sandbox.trustedPort : sandbox.panelPort;
    const profile = profileFor(sandbox, logins[name], { panelPort, ...changes });

    // Any page of the app's origin gives its storage; this one runs none of its code.
    await page.goto(`${preview.url}/metadata.json`);
    await storage.profiles.update((all) => [...all, profile]);
    if (pinned) await pinSandbox(sandbox, profile, storage.trust(profile.id));
    if (chosen) {
      language = chosen;
      await storage.preferences.update((others) => ({ ...others, language }));
    }
    return profile;
  }

  /** From the list of servers to the dashboard. */
  async function signIn(profile: Profile) {
    await press(profile.label);
    await fill(
      profile.authMode === 'token' ? 'API token' : 'Password',
      secretFor(sandbox, profile),
    );
    await press('Sign in');
    await heading('Manage').waitFor();
  }

  return {
    ...locators,
    page,
    start,
    seed,
    signIn,
    section: (name: string) => button(name).click(),

    async open(name: AccountName, options?: Seed): Promise<Profile> {
      const profile = await seed(name, options);
      await start();
      await signIn(profile);
      return profile;
    },

    /** Airplane mode. The page cannot be reloaded while it is on. */
    async setOffline(offline: boolean) {
      // Chromium's offline emulation would stall the bridge's WebSocket instead of closing it.
      if (offline) {
        await reportConnectivity(page, false);
        await page.context().route('**', abortRequest);
        preview.setOnline(false);
      } else {
        preview.setOnline(true);
        await page.context().unroute('**', abortRequest);
        await reportConnectivity(page, true);
      }
    },
  };
}

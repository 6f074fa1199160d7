import { existsSync } from 'node:fs';

import { findProgram } from '../commands/programs';

const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

export const findChromium = () =>
  process.env.HOSTKEEL_CHROMIUM ||
  findProgram('chromium', 'chromium-browser', 'google-chrome') ||
  [MAC_CHROME].find(existsSync);

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-gpu',
    '--disable-quic',
    '--disable-sync',
    // Whatever a page asks for, by name or by number, only loopback can be dialled.
    '--no-proxy-server',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE *.localhost, EXCLUDE 127.0.0.?',
  ],
});

export const phone = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  reducedMotion: 'reduce',
  // Chromium cannot be given the sandbox's authority. The app judges certificates itself first.
  ignoreHTTPSErrors: true,
} as const;

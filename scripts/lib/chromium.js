import { chromium } from '@playwright/test';
import { existsSync } from 'node:fs';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** CHROMIUM_PATH if set, else a browser on PATH, else the one that Playwright installed. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  [...NAMES.map((name) => which.sync(name, { nothrow: true })), chromium.executablePath()].find(
    (path) => path && existsSync(path),
  );

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
    '--disable-sync',
    // Made-up hosts stand for addresses on a home network.
    '--host-resolver-rules=MAP *.test 127.0.0.1',
    '--no-proxy-server',
  ],
});

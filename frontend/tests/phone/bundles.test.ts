import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { run, scratchFolder } from './expo';

const API_URL = 'https://kitchen.test';
const output = await scratchFolder();
const read = (path) => readFile(join(output, path), 'utf8');

// Without bytecode, since the Hermes compiler is not published for Linux on Arm.
beforeAll(() =>
  run('cli', ['export', '-p', 'ios', '-p', 'android', '--no-bytecode', '--output-dir', output], {
    env: { EXPO_PUBLIC_API_URL: API_URL },
  }),
);

test.each(['ios', 'android'])(
  "the %s bundle holds the phone's modules, and not the browser's",
  async (platform) => {
    const { bundle, assets } = JSON.parse(await read('metadata.json')).fileMetadata[platform];
    const code = await read(bundle);
    const missing = [API_URL, 'LiveTimer', 'timer-alerts', 'RNSentry'].filter((text) => !code.includes(text));
    expect(missing).toEqual([]);
    expect(code.includes('OscillatorNode')).toBe(false);
    expect(assets.map(({ ext }) => ext)).toContain('wav');
  },
);

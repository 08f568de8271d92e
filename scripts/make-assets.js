// Draws the app's icons and writes the timer's sound. The results are committed; run this after a change.
import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const asset = (path) => fileURLToPath(new URL(`../frontend/assets/${path}`, import.meta.url));

const COLOUR = { pot: '#499F44', lid: '#2E7D32', steam: '#F89D5D' };
const WHITE = { pot: '#FFF', lid: '#FFF', steam: '#FFF' };
const PALE_GREEN = '#E6F4EA';

/** A steaming pot with a tick cut out of it, in a 100 by 100 box. */
const pot = ({ pot, lid, steam }) => `
  <mask id="tick">
    <rect width="100" height="100" fill="#FFF"/>
    <path d="M37 67l9 9 17-18" fill="none" stroke="#000" stroke-width="7"/>
  </mask>
  <path d="M18 47h64v27a16 16 0 0 1-16 16H34a16 16 0 0 1-16-16z" fill="${pot}" mask="url(#tick)"/>
  <path d="M10 57h8M82 57h8" stroke="${pot}" stroke-width="8"/>
  <path d="M16 40h68" stroke="${lid}" stroke-width="7"/>
  <path d="M35 29c-7-7 6-9 0-16M50 29c-7-8 6-12 0-20M65 29c-7-7 6-9 0-16"
    fill="none" stroke="${steam}" stroke-width="5"/>`;

async function drawIcon(path, { pixels, share, palette = COLOUR, opaque = false }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${pixels}" height="${pixels}"
    stroke-linecap="round" stroke-linejoin="round">
    <g transform="translate(50 50) scale(${share}) translate(-50 -49)">${pot(palette)}</g></svg>`;
  const image = sharp(Buffer.from(svg));
  await (opaque ? image.flatten({ background: PALE_GREEN }) : image).toFile(asset(`${path}.png`));
}

/** The beeps that the web app synthesises, as an 8-bit mono WAV. */
async function writeSound() {
  const { hertz, volume, lengthSec, startsSec } = JSON.parse(await readFile(asset('sounds/timer-beep.json')));
  const rate = 16_000;
  const samples = Uint8Array.from(
    { length: Math.ceil((startsSec.at(-1) + lengthSec) * rate) },
    (_, index) => {
      const time = index / rate;
      const isBeeping = startsSec.some((start) => time >= start && time < start + lengthSec);
      return 128 + (isBeeping ? Math.round(127 * volume * Math.sin(2 * Math.PI * hertz * time)) : 0);
    },
  );
  const number = (bytes, value) => {
    const buffer = Buffer.alloc(bytes);
    buffer.writeUIntLE(value, 0, bytes);
    return buffer;
  };
  const chunk = (name, ...parts) => {
    const body = Buffer.concat(parts);
    return Buffer.concat([Buffer.from(name), number(4, body.length), body]);
  };
  // PCM, one channel, samples and bytes a second, bytes and bits a sample.
  const format = [number(2, 1), number(2, 1), number(4, rate), number(4, rate), number(2, 1), number(2, 8)];
  const wave = chunk('RIFF', Buffer.from('WAVE'), chunk('fmt ', ...format), chunk('data', samples));
  await writeFile(asset('sounds/timer.wav'), wave);
}

await drawIcon('images/icon', { pixels: 1024, share: 0.74, opaque: true });
// Launchers may cut away all but the middle 61% of an adaptive icon.
await drawIcon('images/adaptive-icon', { pixels: 1024, share: 0.56 });
await drawIcon('images/adaptive-icon-monochrome', { pixels: 1024, share: 0.56, palette: WHITE });
await drawIcon('images/notification-icon', { pixels: 96, share: 1, palette: WHITE });
await drawIcon('images/favicon', { pixels: 48, share: 1.08 });
await drawIcon('../public/icons/192', { pixels: 192, share: 0.74, opaque: true });
await drawIcon('../public/icons/512', { pixels: 512, share: 0.74, opaque: true });
await drawIcon('../public/icons/maskable', { pixels: 512, share: 0.62, opaque: true });
await writeSound();

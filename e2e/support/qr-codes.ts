import jsQR from 'jsqr';
import sharp from 'sharp';

async function decode(image) {
  const { data, info } = await image
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, { inversionAttempts: 'dontInvert' })
    ?.data;
}

/** What a camera reads from the QR code on the page. */
export const scanPage = async (page) =>
  decode(sharp(await page.getByRole('img', { name: /^QR code/ }).screenshot()));

/** What a camera reads from a terminal that draws light on dark. */
export function scanTerminal(output) {
  const rows = output
    .match(/^[█▀▄ ]{20,}$/gm)
    .flatMap((line) => ['█▀', '█▄'].map((lit) => [...line].map((block) => (lit.includes(block) ? 255 : 0))));
  const raw = { width: rows[0].length, height: rows.length, channels: 1 };
  return decode(sharp(Buffer.from(rows.flat()), { raw }).resize({ width: raw.width * 8, kernel: 'nearest' }));
}

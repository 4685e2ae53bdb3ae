/** `npm run screenshots` remakes the README's picture. Set `REUSE_BUNDLE=1` to skip the export. */
import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { exportWebBundle } from '../host/expo-cli.ts';
import type { StopName } from './stops.ts';
import { PHONE_VIEWPORT, startTourHost } from './tour-host.ts';
import { installTourBook } from './tour-phone.ts';
import { openStop } from './walk-tour.ts';

const OUTPUT_PATH = fileURLToPath(new URL('../../docs/images/screens.png', import.meta.url));
const SCALE = 1.5;
const SCREEN_WIDTH = PHONE_VIEWPORT.width * SCALE;
const SCREEN_HEIGHT = PHONE_VIEWPORT.height * SCALE;
const MARGIN = 24 * SCALE;
const CORNER_RADIUS = 32 * SCALE;
const BACKGROUND_COLOR = '#D9D2C7';
/** Room for a phone's status bar and home indicator. */
const SAFE_AREA_INSETS = { top: 24, bottom: 12 };
/** Long enough for thumbnails to load and fade in. */
const SETTLE_DELAY_MS = 1000;

const CORNER_MASK = Buffer.from(
  `<svg width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}"><rect width="100%" height="100%" rx="${CORNER_RADIUS}"/></svg>`,
);

/** Restarts the app, opens the stops of `path` in order and returns a PNG with rounded corners. */
async function captureScreen(page: Page, path: StopName[]): Promise<Buffer> {
  await page.reload();
  await page.getByText(/due to come back/).waitFor();
  for (const name of path) await openStop(page, name);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  return sharp(await page.screenshot())
    .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
    .toBuffer();
}

async function writeStrip(screens: Buffer[]): Promise<void> {
  const width = MARGIN + screens.length * (SCREEN_WIDTH + MARGIN);
  await sharp({ create: { width, height: SCREEN_HEIGHT + 2 * MARGIN, channels: 3, background: BACKGROUND_COLOR } })
    .composite(screens.map((input, index) => ({ input, top: MARGIN, left: MARGIN + index * (SCREEN_WIDTH + MARGIN) })))
    .png({ palette: true })
    .toFile(OUTPUT_PATH);
}

if (!process.env.REUSE_BUNDLE) await exportWebBundle();
await using host = await startTourHost(SCALE);
const { page } = host;
const session = await page.context().newCDPSession(page);
await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
await installTourBook(page, host.webHostUrl, 'studio');

const home = await captureScreen(page, []);
const clientDetail = await captureScreen(page, ['AppointmentDetail', 'ClientDetail']);
const calendar = await captureScreen(page, ['Calendar']);
await page.emulateMedia({ colorScheme: 'dark' });
const returnReminders = await captureScreen(page, ['ReturnReminders']);
await writeStrip([home, clientDetail, calendar, returnReminders]);
console.log(`Wrote ${OUTPUT_PATH}`);

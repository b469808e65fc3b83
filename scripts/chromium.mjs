// Playwright's launch options for the Chromium that is already installed, so none is downloaded.
import { statSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const COMMAND_SUFFIX = process.platform === 'win32' ? '.exe' : '';

function isFile(path) {
  try {
    return statSync(path).isFile();
  } catch {
    return false;
  }
}

function findChromium() {
  const chosen = process.env.CHROMIUM_PATH;
  if (chosen) {
    if (isFile(chosen)) return chosen;
    throw new Error(`CHROMIUM_PATH is set to ${chosen}, which is not a file.`);
  }

  const folders = (process.env.PATH ?? '').split(delimiter).filter(Boolean);
  const found = COMMAND_NAMES.flatMap((name) =>
    folders.map((folder) => join(folder, name + COMMAND_SUFFIX)),
  ).find(isFile);
  if (found) return found;
  throw new Error(
    `No Chromium on PATH (looked for ${COMMAND_NAMES.join(', ')}). ` +
      'Install one, or set CHROMIUM_PATH to the executable of Chromium or Chrome.',
  );
}

export const launchOptions = {
  executablePath: findChromium(),
  // These stop the browser's own background traffic.
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--no-first-run',
  ],
};

/** The touch screen that tests, screenshots and the benchmark all use. */
export const phone = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: 'America/New_York',
};

import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromiumPath() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    if (!existsSync(CHROMIUM_PATH)) {
      throw new Error(`CHROMIUM_PATH: ${CHROMIUM_PATH} does not exist.`);
    }
    return CHROMIUM_PATH;
  }
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(delimiter).map((directory) => join(directory, name)),
  ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

// This list replaces Playwright's own, so it repeats the entries that stop background traffic.
const DISABLED_FEATURES = [
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  'AimEnabled',
  'PaintHolding',
  // Each of these starts an unused renderer process for every browser context.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
];

export const CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
];

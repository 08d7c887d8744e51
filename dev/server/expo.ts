import { getErrorMessage, StartupError } from '@deskfolk/server/lib/errors';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

interface ExpoOptions {
  projectDirectory: string;
  metroUrl: string;
  publicUrl: string;
  gatewayPort: number;
}

/** Starts Expo's dev server on loopback. `npm run` puts the `expo` executable on PATH. */
export function startExpo({ projectDirectory, metroUrl, publicUrl, gatewayPort }: ExpoOptions) {
  const child = spawn('expo', ['start', '--localhost', '--port', new URL(metroUrl).port], {
    cwd: projectDirectory,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      // Under CI, Expo disables file watching and with it Fast Refresh.
      CI: undefined,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // Phones then load their bundle through the gateway.
      EXPO_PACKAGER_PROXY_URL: publicUrl,
      DEV_SERVER_PORT: String(gatewayPort),
    },
  });
  process.once('exit', () => child.kill());
  // Expo announces Metro's own URL, where the app would find no API.
  createInterface(child.stdout).on('line', (line) => {
    if (line.trim() && !line.includes(metroUrl)) console.log(line);
  });
  const exited = once(child, 'exit').catch((error: unknown) => {
    throw new StartupError(`Cannot start Expo (${getErrorMessage(error)}). Use "npm run dev".`);
  });

  const isResponding = () =>
    fetch(`${metroUrl}/status`).then(
      (response) => response.ok,
      () => false,
    );

  return {
    async waitUntilReady(): Promise<void> {
      while (!(await isResponding())) await sleep(POLL_INTERVAL_MS);
    },
    /** Resolves on a clean exit, which follows Ctrl-C, and rejects on a failure. */
    async waitForExit(): Promise<void> {
      await exited;
      if (child.exitCode) throw new StartupError(`Expo exited with code ${child.exitCode}.`);
    },
    async stop(): Promise<void> {
      child.kill();
      await exited;
    },
  };
}

import { createModel } from '@deskfolk/server/agent/model/create-model';
import { startServer } from '@deskfolk/server/app';
import { systemClock } from '@deskfolk/server/lib/clock';
import { createLogger } from '@deskfolk/server/lib/logger';
import { createIntegration } from '@deskfolk/server/modules/integrations/service';
import { exitWithError } from '@deskfolk/server/production';
import getPort from 'get-port';
import { join } from 'node:path';
import { formatBanner } from './banner';
import { openDataDirectory } from './data-directory';
import { DEMO_CALENDAR_PATH } from './demo-calendar';
import { createDemoModel } from './demo-model';
import { startExpo } from './expo';
import { startGateway } from './gateway';
import { createDatabaseIfMissing, getLocalDatabaseUrl } from './local-database';
import { parseLocalSettings } from './local-settings';
import { resolveUrls } from './public-url';
import { seedEmptyDatabase } from './seed';
import { waitForStopSignal } from './stop-signal';
import { terminalMailer } from './terminal-mailer';

const PROJECT_DIRECTORY = join(__dirname, '..');

async function serveUntilSignal(): Promise<void> {
  const settings = parseLocalSettings({
    ...process.env,
    ...openDataDirectory(join(PROJECT_DIRECTORY, '.data')),
    DATABASE_URL: getLocalDatabaseUrl(),
  });
  const { localUrl, publicUrl } = resolveUrls(settings.HOST, settings.PORT);
  await createDatabaseIfMissing(settings.DATABASE_URL);

  const server = await startServer({
    // The gateway takes HOST and PORT. `parseSettings` would refuse an http:// LAN address.
    settings: {
      ...settings,
      HOST: '127.0.0.1',
      PORT: 0,
      PUBLIC_URL: publicUrl,
      // The gateway serves the demo's calendar feed.
      INTEGRATION_PRIVATE_HOSTS: [
        ...settings.INTEGRATION_PRIVATE_HOSTS,
        new URL(localUrl).hostname,
      ],
    },
    mailer: terminalMailer,
    model: createModel(settings) ?? createDemoModel({ wordDelayMs: 20 }),
    clock: systemClock,
    logger: createLogger('warn'),
  });

  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const seededAdmin = await seedEmptyDatabase(server.app, timeZone);

  const metroUrl = `http://localhost:${await getPort()}`;
  const gateway = await startGateway({
    host: settings.HOST,
    port: settings.PORT,
    apiUrl: `http://127.0.0.1:${server.port}`,
    metroUrl,
  });
  if (seededAdmin) {
    await createIntegration(seededAdmin, {
      kind: 'calendar_feed',
      name: 'Company calendar',
      url: localUrl + DEMO_CALENDAR_PATH,
    });
  }

  const expo = startExpo({
    projectDirectory: PROJECT_DIRECTORY,
    metroUrl,
    publicUrl,
    gatewayPort: settings.PORT,
  });
  void expo.waitUntilReady().then(() => console.log(formatBanner(localUrl, server.app.settings)));

  await Promise.race([waitForStopSignal(), expo.waitForExit()]);
  gateway.close();
  await Promise.all([expo.stop(), server.stop()]);
  process.exit(0);
}

serveUntilSignal().catch(exitWithError);

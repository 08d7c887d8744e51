import { createHttpApp } from './http/http-app';
import { createListener } from './http/listener';
import { createMetricsApp, createRequestHistogram } from './http/metrics';
import { startSchedule } from './jobs/schedule';
import { startWorkers } from './jobs/workers';
import type { Dependencies } from './lib/context';
import { prepareFilesDirectory } from './modules/system/readiness';
import { openContext } from './open-context';

/** Assembles and starts a server from the dependencies that an entry point passes in. */
export async function startServer(dependencies: Dependencies) {
  const { FILES_DIR, HOST, PORT, METRICS_HOST, METRICS_PORT } = dependencies.settings;
  await prepareFilesDirectory(FILES_DIR);
  const { app, realtime, closeContext } = await openContext(dependencies);

  const requestHistogram = createRequestHistogram();
  const publicListener = createListener(createHttpApp(app, requestHistogram).fetch);
  const io = realtime.attachServer(publicListener.httpServer);
  const listeners = [publicListener];

  async function bindPorts() {
    const port = await publicListener.bindPort(HOST, PORT, 'HOST, PORT');
    if (METRICS_PORT === undefined) return { port };

    const metricsApp = createMetricsApp(app, requestHistogram, () => io.engine.clientsCount);
    const metricsListener = createListener(metricsApp.fetch);
    listeners.push(metricsListener);
    const settingNames = 'METRICS_HOST, METRICS_PORT';
    const metricsPort = await metricsListener.bindPort(METRICS_HOST, METRICS_PORT, settingNames);
    return { port, metricsPort };
  }

  async function closeListeners(): Promise<void> {
    const drains = listeners.map((listener) => listener.drainRequests());
    realtime.closeConnections();
    await Promise.all(drains);
  }

  const ports = await bindPorts().catch(async (error: unknown) => {
    await closeListeners();
    await closeContext();
    throw error;
  });
  const stopWorkers = await startWorkers(app);
  const schedule = startSchedule(app, realtime);

  return {
    app,
    ...ports,
    executePeriodicTasks: schedule.executeAllTasks,
    async stop(): Promise<void> {
      await Promise.all([closeListeners(), schedule.stop(), stopWorkers()]);
      await closeContext();
    },
  };
}

import { type SQL, sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { AppContext } from '../lib/context';

export type RequestHistogram = ReturnType<typeof createRequestHistogram>;

export function createRequestHistogram() {
  return new Histogram({
    name: 'deskfolk_http_request_duration_seconds',
    help: 'Duration of API requests, by route pattern.',
    labelNames: ['method', 'route', 'status'],
    registers: [],
  });
}

/** Returns NaN while the database is down, so that the other metrics are still reported. */
async function countJobs(app: AppContext, condition: SQL): Promise<number> {
  return app.database.db.$count(sql`graphile_worker.jobs`, condition).catch(() => NaN);
}

/** Serves `/metrics` in the Prometheus text format. It has no authentication. */
export function createMetricsApp(
  app: AppContext,
  requestHistogram: RequestHistogram,
  countSockets: () => number,
) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registry.registerMetric(requestHistogram);

  function registerGauge(name: string, help: string, getValue: () => number | Promise<number>) {
    new Gauge({
      name: `deskfolk_${name}`,
      help,
      registers: [registry],
      async collect() {
        this.set(await getValue());
      },
    });
  }
  registerGauge('connected_sockets', 'Sockets connected to this process.', countSockets);
  registerGauge('active_runs', 'Agent runs in this process.', () => app.runControllers.size);
  registerGauge(
    'database_pool_waiting',
    'Requests of this process that wait for a database connection.',
    () => app.database.pool.waitingCount,
  );
  registerGauge('queued_jobs', 'Due jobs that no process has started.', () =>
    countJobs(app, sql`locked_at is null and attempts < max_attempts and run_at <= now()`),
  );
  registerGauge('failing_jobs', 'Jobs whose latest attempt failed.', () =>
    countJobs(app, sql`last_error is not null`),
  );

  return new Hono().get('/metrics', async (http) =>
    http.body(await registry.metrics(), 200, { 'Content-Type': registry.contentType }),
  );
}

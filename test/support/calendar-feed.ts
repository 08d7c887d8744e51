import { startLoopbackServer } from './loopback-server';

/** Each event is a list of iCalendar property lines. */
export function buildCalendar(...events) {
  const lines = events.flatMap((properties) => ['BEGIN:VEVENT', ...properties, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...lines, 'END:VCALENDAR'].join('\r\n');
}

export function connectFeed(admin, url) {
  return admin.callRoute('createIntegration', {
    body: { kind: 'calendar_feed', name: 'Company', url },
  });
}

/** Serves `events` and connects the feed. Assigning to `reply` changes later responses. */
export async function publishFeed(admin, ...events) {
  const reply = { status: 200, body: buildCalendar(...events) };
  const { url, requests } = await startLoopbackServer((_request, response) =>
    response.writeHead(reply.status).end(reply.body),
  );
  return { integration: await connectFeed(admin, `${url}/secret-path.ics`), reply, requests };
}

import { serializeJson } from './wrong-values';

// These functions bypass the typed clients, which cannot encode most wrong values.

const ENCODED_REPLACEMENT_CHARACTER = '%EF%BF%BD';
const ENCODED_LONE_SURROGATE = '%ED%A0%80';

function encodeText(text) {
  return encodeURIComponent(text).replaceAll(ENCODED_REPLACEMENT_CHARACTER, ENCODED_LONE_SURROGATE);
}

function encodeFields(fields = {}) {
  return Object.entries(fields)
    .map(([name, value]) => `${name}=${encodeText(value)}`)
    .join('&');
}

function encodeBody({ bodyFormat }, body) {
  if (bodyFormat === 'form') return encodeFields(body);
  if (bodyFormat !== 'multipart') return serializeJson(body);
  const form = new FormData();
  Object.entries(body).forEach(([name, value]) => form.append(name, value));
  return form;
}

/** Resolves to the problem, or to the status alone for a success. */
export async function sendRawRequest(serverUrl, route, { params, query, body, rawBody, headers }) {
  const path = route.path.replace(/:(\w+)/g, (_match, name) => encodeText(params[name]));
  const response = await fetch(`${serverUrl}/api${path}?${encodeFields(query)}`, {
    method: route.method.toUpperCase(),
    headers,
    body: rawBody ?? encodeBody(route, body),
  });
  const text = await response.text();
  const isProblem = response.headers.get('content-type') === 'application/problem+json';
  return { detail: text, ...(isProblem && JSON.parse(text)), status: response.status };
}

/** Writes a Socket.IO EVENT packet with the id 0, and resolves like `sendRawRequest` on its ACK. */
export function emitRawEvent(socket, name, payload) {
  const { engine } = socket.io;
  return new Promise((resolve) => {
    engine.on('message', function readAcknowledgement(packet) {
      if (!packet.startsWith('30[')) return;
      engine.off('message', readAcknowledgement);
      const [{ error }] = JSON.parse(packet.slice('30'.length));
      resolve(error ?? { status: 200 });
    });
    engine.send(`20${serializeJson([name, payload])}`);
  });
}

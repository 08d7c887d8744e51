import { StreamableHTTPServerTransport } from '@modelcontextprotocol/sdk/server/streamableHttp.js';
import { createServer } from '@modelcontextprotocol/server-everything/dist/server/index.js';
import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { startLoopbackServer } from './loopback-server';

/**
 * The protocol's reference server. Its own command listens on every interface and has no host
 * option, so it is mounted on a loopback listener here. `calls` collects the tool calls.
 */
export async function startMcpServer({ token } = {}) {
  const calls = [];
  const transportsBySessionId = new Map();

  async function createTransport() {
    const { server, cleanup } = createServer();
    const transport = new StreamableHTTPServerTransport({
      sessionIdGenerator: randomUUID,
      onsessioninitialized: (sessionId) => transportsBySessionId.set(sessionId, transport),
      onsessionclosed: cleanup,
    });
    await server.connect(transport);
    return transport;
  }

  const listener = await startLoopbackServer(async (request, response) => {
    if (token && request.headers.authorization !== `Bearer ${token}`) {
      return response.writeHead(401).end();
    }
    const body = request.method === 'POST' ? await json(request) : undefined;
    if (body?.method === 'tools/call') calls.push(body.params);
    const transport =
      transportsBySessionId.get(request.headers['mcp-session-id']) ?? (await createTransport());
    await transport.handleRequest(request, response, body);
  });
  return { ...listener, calls };
}

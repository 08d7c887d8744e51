/** Collects page errors, console errors and requests to any host but that of `serverUrl`. */
export function createBrowserMonitor(serverUrl) {
  const problems = [];
  const allowedPatterns = [];

  function checkRequestUrl(url) {
    const { protocol, host } = new URL(url);
    const isNetworkRequest = /^(http|ws)s?:$/.test(protocol);
    if (isNetworkRequest && host !== new URL(serverUrl).host) {
      problems.push(`Request to another host: ${url}`);
    }
  }

  function checkConsoleMessage(message) {
    if (message.type() !== 'error') return;
    if (allowedPatterns.some((pattern) => pattern.test(message.text()))) return;
    problems.push(`Console error: ${message.text()} (${message.location().url})`);
  }

  return {
    problems,
    watchContext(context) {
      context.on('weberror', (event) => problems.push(`Page error: ${event.error().stack}`));
      context.on('console', checkConsoleMessage);
      context.on('request', (request) => checkRequestUrl(request.url()));
      context.on('page', (page) => page.on('websocket', (socket) => checkRequestUrl(socket.url())));
    },
    /** Chromium logs every response with an error status, also one that the app handles. */
    allowErrorStatus: (status) => allowedPatterns.push(new RegExp(`status of ${status}`)),
    allowNetworkErrors: () => allowedPatterns.push(/net::ERR_|WebSocket connection to .* failed/),
  };
}

/** From the next page load, the server refuses each socket handshake for its unknown transport. */
export function blockSockets(page) {
  return page.addInitScript(() => {
    window.WebSocket = class extends WebSocket {
      constructor(url) {
        super(url.replace('transport=websocket', 'transport=blocked'));
      }
    };
  });
}

export function blockApi(page) {
  return page.route('**/api/**', (route) => route.abort());
}

/** Takes the browser offline, and waits until the app has noticed. */
export async function disconnectApp(app) {
  await app.page.context().setOffline(true);
  await app.expectText(/^Offline/);
}

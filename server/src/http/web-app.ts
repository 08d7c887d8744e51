import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

// Expo puts a content hash in the name of every file under these paths.
const HASHED_ASSET_PATH = /^\/(_expo\/static|assets)\//;

const addSecurityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    // The QR decoder is WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // react-native-web and Tamagui insert their styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    connectSrc: ["'self'", 'blob:', 'data:'],
    frameSrc: ["'self'", 'blob:'],
    workerSrc: ["'self'", 'blob:'],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

/** Serves the exported single-page app. Unknown page paths get `index.html` for deep links. */
export function createWebApp(directory: string) {
  const webApp = new Hono();
  webApp.use(addSecurityHeaders);
  webApp.use(async (http, next) => {
    await next();
    const isImmutable = http.res.ok && HASHED_ASSET_PATH.test(http.req.path);
    http.header('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  webApp.get('*', serveStatic({ root: directory, precompressed: true }));
  webApp.get('*', async (http, next) =>
    HASHED_ASSET_PATH.test(http.req.path) ? http.notFound() : next(),
  );
  webApp.get('*', serveStatic({ root: directory, path: 'index.html' }));
  return webApp;
}

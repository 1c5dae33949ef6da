import { fileURLToPath } from 'node:url';
import { build, createLogger, createServer, preview } from 'vite';

const configFile = fileURLToPath(new URL('../../vite.config.mjs', import.meta.url));
const HOST = '127.0.0.1';
// Every path except `/preview/...` and `/`, which Vite redirects to `/preview/`.
const API_PATHS = '^/(?!preview/|\\?|$)';

// Vite would log a proxy error for each socket that a closing or offline page drops.
const defaultLogger = createLogger('warn');
const customLogger = {
  ...defaultLogger,
  error(message, options) {
    if (!message.includes('ws proxy')) defaultLogger.error(message, options);
  },
};

function createServerOptions({ port, apiUrl }) {
  return {
    host: HOST,
    port,
    strictPort: true,
    proxy: { [API_PATHS]: { target: apiUrl, ws: true } },
  };
}

function createHandle(server) {
  return { url: `http://${HOST}:${server.httpServer.address().port}`, close: () => server.close() };
}

/** Serves the preview from source, with hot reloading. Resolves to its origin `url` and `close`. */
export async function startPreview({ port, apiUrl }) {
  const server = await createServer({
    configFile,
    customLogger,
    server: createServerOptions({ port, apiUrl }),
  });
  return createHandle(await server.listen());
}

/** Builds the preview into build/preview. */
export async function buildPreview() {
  await build({ configFile });
}

// Gzipping 10 MB for each page load costs more than it saves on loopback.
const NO_COMPRESSION_PLUGIN = {
  name: 'no-compression',
  configurePreviewServer(server) {
    server.middlewares.use((request, response, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

/** Serves the output of `buildPreview`. Resolves to its origin `url` and `close`. */
export async function serveBuiltPreview({ port, apiUrl }) {
  return createHandle(
    await preview({
      configFile,
      customLogger,
      plugins: [NO_COMPRESSION_PLUGIN],
      preview: createServerOptions({ port, apiUrl }),
    }),
  );
}

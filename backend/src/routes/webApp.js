import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import { addPagePolicy } from './securityHeaders.js';

const WEB_BUILD = fileURLToPath(new URL('../../../frontend/dist', import.meta.url));

/** Serves the web build at `/`. */
export async function webAppRoutes(app) {
  addPagePolicy(app);
  await app.register(staticFiles, {
    root: WEB_BUILD,
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      const isNamedByContent = /[0-9a-f]{32}/.test(file.slice(WEB_BUILD.length));
      response.setHeader(
        'cache-control',
        isNamedByContent ? 'max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
}

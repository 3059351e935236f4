import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import { Refusal, messageOf } from '../../src/domain/refusal';
import type { Failure } from '../../src/platform/host/protocol';
import { FolderError } from '../../src/sync/folder';
import { type ApiOptions, apiRoutes } from './apiRoutes';
import { guard } from './guard';
import { pageRoutes } from './pageRoutes';
import { passes } from './passes';

interface AppOptions extends ApiOptions {
  secret: string;
  port: number;
  webRoot: string;
  sandboxStore: boolean;
}

const LOCAL = ["'self'", 'data:', 'blob:'];
const headers = secureHeaders({
  strictTransportSecurity: false,
  // With 'no-referrer', browsers may send "Origin: null" on our own requests.
  referrerPolicy: 'same-origin',
  contentSecurityPolicy: {
    defaultSrc: LOCAL,
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    objectSrc: ["'none'"],
    frameSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

export function createApp(options: AppOptions) {
  const { admit, requirePass } = passes(options.secret, options.port);

  function pageConfig(shown?: string) {
    const { workspaceId, folder } = options.served();
    const { sandboxStore } = options;
    return { workspaceId, folderId: folder.id, sandboxStore, admission: admit(shown) };
  }

  return new Hono()
    .use(headers)
    .use((c, next) => {
      c.header('Cache-Control', 'no-store');
      return next();
    })
    .use(guard(options.port))
    .use('/api/*', requirePass)
    .route('/api/:workspace/:folder', apiRoutes(options))
    .route('/', pageRoutes(options.webRoot, pageConfig))
    .onError((error, c) => {
      const fault = error instanceof FolderError ? error.fault : 'failed';
      const failure: Failure = { fault, message: messageOf(error) };
      return c.json(failure, error instanceof FolderError || error instanceof Refusal ? 409 : 400);
    });
}

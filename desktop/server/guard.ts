import type { MiddlewareHandler } from 'hono';

/** Turns away other sites' pages, and names other than ours that lead to this address. */
export function guard(port: number): MiddlewareHandler {
  // URL drops port 80, as browsers do.
  const { host, origin } = new URL(`http://127.0.0.1:${port}`);

  return async (c, next) => {
    if (c.req.header('host') !== host) return c.text(`Use ${origin}.`, 403);

    const site = c.req.header('sec-fetch-site') ?? 'same-origin';
    const from = c.req.header('origin');
    const isVisit = c.req.method === 'GET' && !c.req.path.startsWith('/api/');
    const isNavigation = isVisit && c.req.header('sec-fetch-dest') === 'document';
    const ownOrigin = from === origin || (from === undefined && c.req.method === 'GET');
    if (!ownOrigin || !(site === 'same-origin' || site === 'none' || isNavigation)) {
      return c.text('Only the app itself may ask.', 403);
    }
    await next();
  };
}

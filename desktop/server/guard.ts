import type { MiddlewareHandler } from 'hono';
import { getCookie, setCookie } from 'hono/cookie';
import { createHash, timingSafeEqual } from 'node:crypto';
import { SECRET_PARAMETER } from '../../src/platform/host/protocol';
import { redeemTicket } from '../launch/tickets';
import { noticePage } from './noticePage';

const COOKIE_LIFE_S = 365 * 24 * 60 * 60;

const digest = (text: string) => createHash('sha256').update(text).digest();
const matches = (given: string | undefined, expected: string) =>
  given !== undefined && timingSafeEqual(digest(given), digest(expected));

/** Lets through only our own page, in a browser that has shown the secret. */
export function guard(secret: string, port: number): MiddlewareHandler {
  // URL drops port 80, as browsers do.
  const { host, origin } = new URL(`http://127.0.0.1:${port}`);
  // Cookies ignore ports, so each program has its own name and value.
  const cookie = `notes-habit-tracker-${port}`;
  const pass = digest(`${secret}:${port}`).toString('hex');

  return async (c, next) => {
    if (c.req.header('host') !== host) return c.text(`Use ${origin}.`, 403);

    // A page on another port counts as the same site, and its requests carry our cookie.
    const site = c.req.header('sec-fetch-site') ?? 'same-origin';
    const from = c.req.header('origin');
    const isVisit = c.req.method === 'GET' && !c.req.path.startsWith('/api/');
    const isNavigation = isVisit && c.req.header('sec-fetch-dest') === 'document';
    const ownOrigin = from === origin || (from === undefined && c.req.method === 'GET');
    if (!ownOrigin || !(site === 'same-origin' || site === 'none' || isNavigation)) {
      return c.text('Only the app itself may ask.', 403);
    }

    const shown = isVisit ? c.req.query(SECRET_PARAMETER) : undefined;
    if (shown && (matches(shown, secret) || redeemTicket(shown))) {
      setCookie(c, cookie, pass, { httpOnly: true, sameSite: 'Strict', maxAge: COOKIE_LIFE_S });
    } else if (!matches(getCookie(c, cookie), pass)) {
      const advice = 'Start Notes Habit Tracker again, or open the address after “Ready:”.';
      return c.html(noticePage('This browser is not let in yet', advice), 401);
    }
    await next();
  };
}

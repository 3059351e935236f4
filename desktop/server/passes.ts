import type { MiddlewareHandler } from 'hono';
import { createHash, timingSafeEqual } from 'node:crypto';
import { type Admission, PASS_PARAMETER } from '../../src/platform/host/protocol';
import { redeemTicket } from '../launch/tickets';

const digest = (text: string) => createHash('sha256').update(text).digest();
const matches = (given: string, expected: string) =>
  timingSafeEqual(digest(given), digest(expected));

/** Trades the secret or a ticket for a pass, which is good for this port alone. */
export function passes(secret: string, port: number) {
  const pass = digest(`${secret}:${port}`).toString('hex');

  function admit(shown = ''): Admission | undefined {
    if (matches(shown, secret)) return { pass, appWindow: false };
    return redeemTicket(shown) ? { pass, appWindow: true } : undefined;
  }

  const requirePass: MiddlewareHandler = async (c, next) => {
    const authorization = c.req.header('authorization') ?? `Bearer ${c.req.query(PASS_PARAMETER)}`;
    if (!matches(authorization, `Bearer ${pass}`)) return c.text('This needs a pass.', 401);
    await next();
  };

  return { admit, requirePass };
}

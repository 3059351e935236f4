import { randomBytes } from 'node:crypto';
import { forget, recall, remember } from '../appData';

// Other users can read a browser's command line, so it gets a one-time ticket, never the secret.

const LIFE_MS = 5 * 60_000;

export async function issueTicket(): Promise<string> {
  const ticket = randomBytes(16).toString('hex');
  await remember(`tickets/${ticket}`, String(Date.now() + LIFE_MS));
  return ticket;
}

export function redeemTicket(ticket: string): boolean {
  if (!/^[0-9a-f]{32}$/.test(ticket)) return false;
  const expiry = recall(`tickets/${ticket}`);
  forget(`tickets/${ticket}`);
  return Date.now() < Number(expiry);
}

import type { Day } from '../dates/day';

/** Also registered with both systems, in app.config.ts. */
export const LINK_SCHEME = 'noteshabits';

/** What a link may ask for. Any web page can call one, so these only open and add. */
export type Shortcut =
  | { action: 'today' | 'board' }
  | { action: 'search'; query: string }
  | { action: 'new-note'; title: string | null; text: string }
  | { action: 'add-task'; text: string; due: Day | null; note: string | null }
  | { action: 'check-habit'; name: string }
  | { action: 'open-task' | 'open-habit'; id: string };

export const TODAY_LINK = `${LINK_SCHEME}://today`;

export function linkToOpen(kind: 'task' | 'habit', id: string): string {
  return `${LINK_SCHEME}://open-${kind}?id=${encodeURIComponent(id)}`;
}

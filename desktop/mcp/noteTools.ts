import type { McpServer } from '@modelcontextprotocol/server';
import { z } from 'zod';
import { isPairStart } from '../../src/domain/editor/textEdit';
import { Refusal } from '../../src/domain/refusal';
import { searchNotes } from '../../src/domain/search/searchNotes';
import type { Marked } from '../../src/domain/search/snippet';
import { READ_ONLY, answer, nextOffset, paging } from './answers';
import type { Library } from './library';
import type { StoredNote } from './storedNotes';

const BODY_PAGE = 40_000;

const summary = ({ id, title, folder, updatedAt }: StoredNote) => ({
  id,
  title,
  folder: folder || undefined,
  updatedAt: new Date(updatedAt).toISOString(),
});

const plain = ({ before, match, after }: Marked) => before + match + after;

export function addNoteTools(server: McpServer, library: Library) {
  server.registerTool(
    'list_notes',
    {
      description: "Lists the user's notes, newest first, and any files that could not be read.",
      inputSchema: z.object(paging),
      annotations: READ_ONLY,
    },
    async (page) => {
      const { notes, skipped } = await library.notes();
      return answer({
        total: notes.length,
        nextOffset: nextOffset(notes.length, page),
        notes: notes.slice(page.offset, page.offset + page.limit).map(summary),
        skipped: skipped.length ? skipped.slice(0, page.limit) : undefined,
      });
    },
  );

  server.registerTool(
    'search_notes',
    {
      description:
        'Finds the notes whose title or body holds every word, ignoring case and accents.',
      inputSchema: z.object({ query: z.string().trim().min(1).max(500), ...paging }),
      annotations: READ_ONLY,
    },
    async ({ query, ...page }) => {
      const { total, hits } = searchNotes((await library.notes()).notes, query, page);
      const notes = hits.map(({ id, title, snippet }) => ({
        id,
        title: plain(title),
        snippet: snippet && plain(snippet),
      }));
      return answer({ total, nextOffset: nextOffset(total, page), notes });
    },
  );

  server.registerTool(
    'read_note',
    {
      description: `Gives a note's Markdown, ${BODY_PAGE} characters at a time. [[Title]] links to another note.`,
      inputSchema: z.object({
        id: z.string().describe('An id from one of the other tools'),
        offset: paging.offset,
      }),
      annotations: READ_ONLY,
    },
    async ({ id, offset }) => {
      const note = (await library.notes()).notes.find((candidate) => candidate.id === id);
      if (!note) throw new Refusal('No note has that id. Use list_notes or search_notes for one.');
      const limit = BODY_PAGE + Number(isPairStart(note.body, offset + BODY_PAGE - 1));
      return answer({
        ...summary(note),
        nextOffset: nextOffset(note.body.length, { offset, limit }),
        body: note.body.slice(offset, offset + limit),
      });
    },
  );
}

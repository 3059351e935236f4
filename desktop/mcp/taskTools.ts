import type { McpServer } from '@modelcontextprotocol/server';
import { z } from 'zod';
import { daySchema } from '../../src/domain/dates/daySchema';
import { Refusal } from '../../src/domain/refusal';
import { READ_ONLY, answer, nextOffset, paging } from './answers';
import type { Library } from './library';

const MAX_TEXT = 1000;

const clip = (text: string) => (text.length > MAX_TEXT ? `${text.slice(0, MAX_TEXT)}…` : text);

export function addTaskTools(server: McpServer, library: Library) {
  server.registerTool(
    'list_tasks',
    {
      description:
        'Lists the checkbox lines of all notes, by board stage. The last stage completes tasks. ' +
        'Long text ends in "…"; read_note has the whole.',
      inputSchema: z.object({
        status: z.enum(['all', 'open', 'done']).default('all'),
        stage: z.string().optional().describe("A stage's name"),
        noteId: z.string().optional(),
        dueBy: daySchema.optional().describe('Only tasks due on or before this YYYY-MM-DD'),
        ...paging,
      }),
      annotations: READ_ONLY,
    },
    async ({ status, stage: stageName, noteId, dueBy, ...page }) => {
      const { stages, tasks } = await library.board();
      const names = stages.map(({ name }) => name);
      const wanted = stages.find(({ name }) => name.toLowerCase() === stageName?.toLowerCase());
      if (stageName && !wanted) throw new Refusal(`The stages are: ${names.join(', ')}.`);

      const found = tasks.filter(
        ({ line, note, stage }) =>
          (status === 'all' || line.done === (status === 'done')) &&
          (!wanted || stage === wanted) &&
          (!noteId || note.id === noteId) &&
          (!dueBy || (line.dueDate !== null && line.dueDate <= dueBy)),
      );
      return answer({
        stages: names,
        total: found.length,
        nextOffset: nextOffset(found.length, page),
        tasks: found.slice(page.offset, page.offset + page.limit).map(({ line, note, stage }) => ({
          text: clip(line.text),
          done: line.done,
          dueDate: line.dueDate,
          stage: stage.name,
          nestedLines: clip(line.childText) || undefined,
          noteId: note.id,
          noteTitle: note.title,
        })),
      });
    },
  );
}

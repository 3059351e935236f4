import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import which from 'which';
import { ASSISTANTS, type AssistantId } from '../../src/domain/handOff/assistants';
import { Refusal } from '../../src/domain/refusal';
import { PROMPT_FILE, openTerminal } from './openTerminal';

/** Each starts an ordinary interactive session, which asks before it acts. */
const COMMANDS: Record<AssistantId, [program: string, ...flags: string[]]> = {
  claude: ['claude'],
  chatgpt: ['codex'],
  gemini: ['gemini', '-i'],
};

/** The prompt travels as a file in a fresh private folder, and never on a command line. */
export async function runInTerminal(assistant: AssistantId, prompt: string): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'notes-hand-off-'));
  const file = join(folder, PROMPT_FILE);
  await writeFile(file, prompt, { mode: 0o600 });

  const command = COMMANDS[assistant];
  const refuse = (cause: string) => new Refusal(`${cause} The prompt is saved in ${file}`);
  if (!(await which(command[0], { nothrow: true }))) {
    throw refuse(`${ASSISTANTS[assistant].name}’s “${command[0]}” command is not installed.`);
  }
  if (!(await openTerminal(folder, command.join(' '))))
    throw refuse('No terminal could be opened.');
  return file;
}

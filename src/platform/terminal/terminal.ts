import type { AssistantId } from '../../domain/handOff/assistants';

export interface Terminal {
  /**
   * Writes the prompt to a file and opens a terminal that starts the assistant on it. Resolves to
   * the file's path; rejects with a message that says what is missing and where the file is.
   */
  run(assistant: AssistantId, prompt: string): Promise<string>;
}

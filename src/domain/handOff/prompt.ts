export interface HandOff {
  text: string;
  /** The lines nested under the task. */
  childText: string;
  noteTitle: string;
  instructions: string;
}

export function composePrompt({ text, childText, noteTitle, instructions }: HandOff): string {
  const context = [childText, `Source note: ${noteTitle}`].filter(Boolean).join('\n');
  return `Task: ${text}\n\nContext:\n${context}\n\nInstructions: ${instructions.trim()}`.trimEnd();
}

/** An action that was declined. Nothing changed, and the message is written for the user. */
export class Refusal extends Error {
  override name = 'Refusal';
}

/** The sentence to show for anything that was thrown. */
export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

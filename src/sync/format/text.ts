import { Refusal } from '../../domain/refusal';

const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
const encoder = new TextEncoder();

export const toBytes = (text: string): Uint8Array => encoder.encode(text);

/** The text of a UTF-8 file, with its byte order mark if it has one. */
export function toText(bytes: Uint8Array): string {
  try {
    return decoder.decode(bytes);
  } catch {
    throw new Refusal('It is not UTF-8 text. Save it as UTF-8 to open it here.');
  }
}

/** Undefined for anything that is not JSON, such as half a line. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

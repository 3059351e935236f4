import { Refusal } from '../../domain/refusal';

const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
const lenientDecoder = new TextDecoder();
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

/** For bytes that may stop in the middle of a character, or be damaged in one place. */
export const toRoughText = (bytes: Uint8Array): string => lenientDecoder.decode(bytes);

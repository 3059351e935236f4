import { fingerprint } from '../../domain/fingerprint';
import { MAX_NOTE_BYTES } from '../../domain/limits';
import { Refusal } from '../../domain/refusal';
import { frontMatterEnd } from '../../domain/tasks/frontMatter';
import { dayOfNote, idFromPath, isNamedFor, titleFromPath } from './fileNames';
import { hasHeader, HEADER_KEY, headerLine, takeHeader } from './header';
import type { Header } from './headerSchema';
import { toBytes, toRoughText, toText } from './text';

/** What a file has around its body that is not ours, and must survive a write. */
export interface Frame {
  bom?: true;
  /** Given when it is not LF. */
  lineEnd?: string;
  /** The rest of the front matter, with its closing line. */
  frontMatter?: string;
}

export interface NoteFile {
  /** Null for a file that this app has never written. */
  header: Header | null;
  body: string;
  hash: string;
  /** The body is the one that the header describes: neither edited elsewhere nor half arrived. */
  whole: boolean;
  frame: Frame;
}

/** Past this a file cannot hold a note within the limit, even with CRLF, so it is not read. */
export const MAX_FILE_BYTES = 2 * MAX_NOTE_BYTES + 64 * 1024;
export const TOO_LARGE = `It is larger than ${MAX_NOTE_BYTES / 1024 / 1024} MB, the most that a note holds.`;

const BOM = '\ufeff';
const FENCE = '---\n';
const START = `${FENCE}${HEADER_KEY}: {`;

function splitFrontMatter(text: string): { frontMatter: string; body: string } {
  const opener = /^---[ \t]*\r?\n/.exec(text);
  const closer = opener && /\n(?:---|\.\.\.)[ \t]*\r?(?:\n|$)/.exec(text);
  if (opener && closer) {
    const end = closer.index + closer[0].length;
    const block = text.slice(opener[0].length, end);
    if (hasHeader(block) || frontMatterEnd(text.slice(0, end)) > 0) {
      return { frontMatter: block.endsWith('\n') ? block : `${block}\n`, body: text.slice(end) };
    }
  }
  if (text.startsWith(START)) {
    throw new Refusal('It has not fully arrived, or its front matter has no closing “---” line.');
  }
  return { frontMatter: FENCE, body: text };
}

/** Throws a Refusal that names the cause when the bytes are not a note. */
export function readNoteFile(bytes: Uint8Array): NoteFile {
  let text = toText(bytes);
  const frame: Frame = {};
  if (text.startsWith(BOM)) {
    frame.bom = true;
    text = text.slice(1);
  }
  // Mixed line ends stay as they are, since they could not be put back.
  if (text.includes('\r') && !/(?:^|[^\r])\n/.test(text)) {
    frame.lineEnd = text.includes('\n') ? '\r\n' : '\r';
    text = text.replaceAll(frame.lineEnd, '\n');
  }
  const { frontMatter, body } = splitFrontMatter(text);
  if (bytes.length > MAX_NOTE_BYTES && toBytes(body).length > MAX_NOTE_BYTES) {
    throw new Refusal(TOO_LARGE);
  }
  const { header, rest } = takeHeader(frontMatter);
  if (rest !== FENCE) frame.frontMatter = rest;
  const hash = fingerprint(body);
  const whole = header?.hash === hash;
  // UTF-16, or a download's unfilled space, unless the app itself saved them from a paste.
  if (!whole && text.includes('\0')) {
    throw new Refusal('It holds NUL characters, so it is not plain UTF-8 text.');
  }
  return { header, body, hash, whole, frame };
}

type HeaderFields = Omit<Header, 'length' | 'hash'>;

export function writeNoteFile(fields: HeaderFields, text: string, frame: Frame = {}): Uint8Array {
  // UTF-8 cannot hold half a surrogate pair, and the hash must be of what is read back.
  const body = text.replace(/[\ud800-\udfff]/gu, '\ufffd');
  const line = headerLine({ ...fields, length: body.length, hash: fingerprint(body) });
  const file = FENCE + line + (frame.frontMatter ?? FENCE) + body;
  // In a file of CR line ends, a CR in the text itself would read back as a line end.
  const lineEnd = frame.lineEnd === '\r' && file.includes('\r') ? undefined : frame.lineEnd;
  return toBytes((frame.bom ? BOM : '') + (lineEnd ? file.replaceAll('\n', lineEnd) : file));
}

/** True for a file that stops before our header has ended, and so holds no one's writing. */
export function isStub(bytes: Uint8Array): boolean {
  if (bytes.length > 4096) return false;
  const text = toRoughText(bytes).replaceAll('\r', '');
  if (START.startsWith(text)) return true;
  return text.startsWith(START) && /^[^\n]*(?:\n-{0,2})?$/.test(text.slice(START.length));
}

/** The note that a file stands for, unless another file has a better claim to it. */
export function identify(path: string, { header }: NoteFile): { id: string; title: string } {
  const id = header?.id ?? idFromPath(path);
  const named = header && isNamedFor(path, header.title, id) ? header.title : titleFromPath(path);
  return { id, title: dayOfNote(id) ?? named };
}

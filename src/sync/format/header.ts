import { parse as parseYaml } from 'yaml';
import { parseJson } from '../../domain/parseJson';
import { Refusal } from '../../domain/refusal';
import { headerSchema, type Header } from './headerSchema';

export const HEADER_KEY = 'notes-habit-tracker';

const KEY_LINE = new RegExp(`(?<=^|\\n)(["']?)${HEADER_KEY}\\1:([^\\n]*)\\n`);
const CONTINUATION = /^(?:[ \t}][^\n]*\n)*/;
/** A real header is a few hundred characters, and the YAML parser is slow on long nonsense. */
const MAX_YAML_LENGTH = 20_000;
/** JSON leaves these as they are, but YAML does not allow them or reads them as line breaks. */
const UNPRINTABLE = /[\u007f-\u009f\u2028\u2029\ufeff\ufffe\uffff]/g;

export const hasHeader = (frontMatter: string) => KEY_LINE.test(frontMatter);

/** One line of JSON, which is also YAML and reads many times faster. */
export function headerLine(header: Header): string {
  const json = JSON.stringify({
    ...header,
    created: new Date(header.created).toISOString(),
    updated: new Date(header.updated).toISOString(),
    font: header.font ?? undefined,
    deleted: header.deleted || undefined,
    // Sorted, so that two devices that settle a conflict alike write the same bytes.
    seen: Object.fromEntries(Object.entries(header.seen).sort()),
  });
  const escape = (char: string) => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return `${HEADER_KEY}: ${json.replace(UNPRINTABLE, escape)}\n`;
}

/** An editor with a properties panel writes the same fields back as a YAML block. */
function parseBlock(value: string): unknown {
  try {
    return value.length > MAX_YAML_LENGTH ? undefined : parseYaml(value, { logLevel: 'error' });
  } catch {
    return undefined;
  }
}

/** Takes the app's fields out of front matter, and leaves the rest as it was written. */
export function takeHeader(frontMatter: string): { header: Header | null; rest: string } {
  const line = KEY_LINE.exec(frontMatter);
  if (!line) return { header: null, rest: frontMatter };
  const value = line[2] ?? '';
  let end = line.index + line[0].length;
  let fields = parseJson(value);
  if (fields === undefined) {
    const more = CONTINUATION.exec(frontMatter.slice(end))?.[0] ?? '';
    fields = parseBlock(`${value}\n${more}`);
    end += more.length;
  }
  const { data, error } = headerSchema.safeParse(fields);
  if (error) {
    const field = error.issues[0]?.path[0];
    throw new Refusal(
      `The “${HEADER_KEY}” entry in its front matter is damaged${field ? ` at “${String(field)}”` : ''}. Remove that entry to open it here.`,
    );
  }
  return { header: data, rest: frontMatter.slice(0, line.index) + frontMatter.slice(end) };
}
